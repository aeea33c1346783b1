import type { Fix } from '@muster/domain/geometry/fix';
import { SECOND_MS } from '@muster/domain/time';
import {
  ShieldCheckIcon,
  ShieldSlashIcon,
  ShieldWarningIcon,
  type Icon,
} from '@/components/ui/icons';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { pushStore } from '@/modules/alerts/push';
import { freshnessStore } from '@/store/connection';
import { myLocationStore } from '@/store/myLocation';
import type { Tone } from '@/styles/theme';
import { areHazardsFresh } from '../hazardRefresh';
import { checkReadiness, summarize, type ReadinessCheck, type Summary } from '../readiness';
import { systemStore, trailStore, warningChoicesStore } from '../stores';

interface Look {
  icon: Icon;
  tone: Tone;
}

const LOOKS: Record<Summary, Look> = {
  on: { icon: ShieldCheckIcon, tone: 'action' },
  lapsed: { icon: ShieldWarningIcon, tone: 'pending' },
  openOnly: { icon: ShieldWarningIcon, tone: 'pending' },
  limited: { icon: ShieldWarningIcon, tone: 'pending' },
  off: { icon: ShieldSlashIcon, tone: 'danger' },
};

export interface Readiness extends Look {
  summary: Summary;
  checks: ReadinessCheck[];
  fix: Fix | null;
  now: number;
}

/** Null until the system has said what is allowed. */
export function useReadiness(): Readiness | null {
  const services = useServices();
  const now = useNow(10 * SECOND_MS);
  const access = useStored(myLocationStore, (state) => state.access);
  const { tracking, notifications, isTracking } = useStored(systemStore, (state) => state);
  const { savedFix: fix, lapse } = useStored(trailStore, (state) => state);
  const inBackground = useStored(warningChoicesStore, (state) => state.inBackground);
  const push = useStored(pushStore, (state) => state.push);
  const syncedAt = useStored(freshnessStore, (state) => state.syncedAt);
  if (!access || !tracking || !notifications) return null;

  const age = areHazardsFresh(services, now) ? 'fresh' : 'old';
  const hazards = syncedAt ? age : 'missing';
  const permissions = { access, tracking, notifications };
  const checks = checkReadiness({
    ...permissions,
    inBackground,
    isTracking,
    fix,
    hazards,
    push,
    now,
  });
  const summary = summarize(checks, lapse !== null);
  return { ...LOOKS[summary], summary, checks, fix, now };
}
