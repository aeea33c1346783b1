import { describeBatch } from '../support/batches';

describeBatch(1);
