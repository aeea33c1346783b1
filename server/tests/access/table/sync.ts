import { sending } from '../support/scene';
import { OK } from '../support/send';

export const syncRows = [
  ['GET /alerts', 401, OK, OK],
  ['GET /changes', 401, OK, OK],
  ['EMIT feed:follow', 401, OK, OK, sending({})],
];
