import { accountRows } from './accounts';
import { callRows } from './calls';
import { conversationRows } from './conversations';
import { incidentRows } from './incidents';
import { objectRows } from './objects';
import { residentRows } from './residents';
import { safetyRows } from './safety';
import { sourceRows } from './sources';
import { syncRows } from './sync';

/**
 * One row for each route and socket event:
 *
 *   [call, what anonymous gets, what a resident gets, what another organization's admin gets, example]
 *
 * The example makes records of Fire's, and returns the `params`, `query` and `body` of a call about
 * them that Fire's admin, or the caller in `by`, may make. Where the body holds a code that
 * an outsider would not have, they send `guess` instead.
 */
export const table = [
  ...accountRows,
  ...objectRows,
  ...safetyRows,
  ...incidentRows,
  ...conversationRows,
  ...callRows,
  ...sourceRows,
  ...residentRows,
  // Last, so that there are records of every kind to leak.
  ...syncRows,
].map(([call, anonymous, resident, otherAdmin, makeExample = () => ({})]) => ({
  call,
  expected: { anonymous, resident, otherAdmin },
  makeExample,
}));
