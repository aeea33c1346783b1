import type { Fix } from '@muster/domain/geometry/fix';
import type { Warning } from '@muster/domain/warnings/warning';
import type { Permission } from '@/device/permission';
import type { StoreDefinition } from '@/store/stores';

interface WarningsState {
  /** The latest warning of each hazard. */
  warnings: Warning[];
  /** The hazards whose warning the server is still to be told of. */
  unreportedIds: string[];
}

export const warningsStore: StoreDefinition<WarningsState> = {
  name: 'warnings',
  keep: 'user',
  initial: { warnings: [], unreportedIds: [] },
};

interface Choices {
  inBackground: boolean;
  aloud: boolean;
  /** The end of the shift stopped location sharing, and the next shift resumes it. */
  isSharingPaused: boolean;
}

export const warningChoicesStore: StoreDefinition<Choices> = {
  name: 'warningChoices',
  keep: 'user',
  initial: { inBackground: true, aloud: false, isSharingPaused: false },
};

interface TrailState {
  /** A recent fix, for when the app is started anew. */
  savedFix: Fix | null;
  /** The latest time that background warnings were on and got no fix, until the user has seen it. */
  lapse: { from: number; to: number } | null;
  /** When background warnings were switched on. Null while they are off. */
  trackedSince: number | null;
}

export const trailStore: StoreDefinition<TrailState> = {
  name: 'trail',
  keep: 'user',
  initial: { savedFix: null, lapse: null, trackedSince: null },
};

interface RefreshState {
  /** Where the background task has read the feed to, and the copy's cursor that it started from. */
  cursor?: string;
  startedFrom?: string;
  triedAt: number;
  refreshedAt: number;
}

export const refreshStore: StoreDefinition<RefreshState> = {
  name: 'hazardRefresh',
  keep: 'user',
  initial: { triedAt: 0, refreshedAt: 0 },
};

/** Each is null until the system has answered. */
interface SystemState {
  tracking: Permission | null;
  notifications: Permission | null;
  isTracking: boolean | null;
}

export const systemStore: StoreDefinition<SystemState> = {
  name: 'warningSystem',
  keep: 'memory',
  initial: { tracking: null, notifications: null, isTracking: null },
};
