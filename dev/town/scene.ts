import type { Context } from '@muster/server/context';
import type { Landmarks } from './landmarks';
import type { Town } from './town';

/** What each feature's demo data builds on. */
export interface Scene extends Town {
  landmarks: Landmarks;
  context: Context;
}
