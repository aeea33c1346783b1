import { describeBatch } from '../support/batches';

describeBatch(3);
