import { worker } from 'workerpool';
import { runTask } from './modules/sources/readerTasks';

worker({ runTask });
