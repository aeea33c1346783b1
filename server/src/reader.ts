import { worker } from 'workerpool';
import { readerTasks } from './modules/sources/readerTasks';

worker(readerTasks);
