import { oncePerApp } from '@/services/services';
import { IndexedObjects } from './indexedObjects';

export const objectIndex = oncePerApp((services) => new IndexedObjects(services).store);
