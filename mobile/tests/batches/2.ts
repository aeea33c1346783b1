import { describeBatch } from '../support/batches';

describeBatch(2);
