import type { Fix } from '@muster/domain/geometry/fix';
import { isStale } from '@muster/domain/positions/position';
import { isApproximate } from '@muster/domain/warnings/move';
import type { LocationAccess } from '@/device/location/types';
import type { Permission } from '@/device/permission';
import type { PushState } from '@/modules/alerts/push';

export interface Facts {
  access: LocationAccess;
  inBackground: boolean;
  isTracking: boolean | null;
  tracking: Permission;
  notifications: Permission;
  fix: Fix | null;
  hazards: 'fresh' | 'old' | 'missing';
  push: PushState;
  now: number;
}

/** A `note` is worth knowing, and costs no warning. */
export type Verdict = 'ok' | 'note' | 'limited' | 'blocked';
export type Topic = 'location' | 'background' | 'notifications' | 'fix' | 'hazards' | 'push';
export type Remedy =
  'allowLocation' | 'allowTracking' | 'allowNotifications' | 'settings' | 'restart' | 'sync';

const FINDINGS = {
  precise: { verdict: 'ok' },
  coarse: { verdict: 'limited', remedy: 'settings' },
  noLocation: { verdict: 'blocked', remedy: 'allowLocation' },
  tracking: { verdict: 'ok' },
  switchedOff: { verdict: 'limited' },
  needsLocation: { verdict: 'limited' },
  notStarted: { verdict: 'limited', remedy: 'restart' },
  notAlways: { verdict: 'limited', remedy: 'allowTracking' },
  notifying: { verdict: 'ok' },
  silent: { verdict: 'limited', remedy: 'allowNotifications' },
  goodFix: { verdict: 'ok' },
  roughFix: { verdict: 'limited' },
  oldFix: { verdict: 'blocked', remedy: 'settings' },
  noFix: { verdict: 'limited' },
  freshHazards: { verdict: 'ok' },
  oldHazards: { verdict: 'limited', remedy: 'sync' },
  missingHazards: { verdict: 'limited', remedy: 'sync' },
  onPush: { verdict: 'ok' },
  noGatewayPush: { verdict: 'note' },
  unavailablePush: { verdict: 'note' },
  unknownPush: { verdict: 'note' },
} satisfies Record<string, { verdict: Verdict; remedy?: Remedy }>;
type Finding = keyof typeof FINDINGS;

export interface ReadinessCheck {
  topic: Topic;
  finding: Finding;
  verdict: Verdict;
  remedy?: Remedy;
}

function ofLocation({ access }: Facts): Finding {
  if (access.permission !== 'granted') return 'noLocation';
  return access.isPrecise ? 'precise' : 'coarse';
}

function ofBackground({ access, inBackground, isTracking, tracking }: Facts): Finding {
  if (!inBackground) return 'switchedOff';
  if (access.permission !== 'granted') return 'needsLocation';
  if (isTracking === false) return 'notStarted';
  return tracking === 'granted' ? 'tracking' : 'notAlways';
}

function ofFix({ access, fix, now }: Facts): Finding {
  if (access.permission !== 'granted') return 'needsLocation';
  if (!fix) return 'noFix';
  if (isStale(fix.recordedAt, now)) return 'oldFix';
  return isApproximate(fix) ? 'roughFix' : 'goodFix';
}

function check(topic: Topic, finding: Finding): ReadinessCheck {
  return { topic, finding, ...FINDINGS[finding] };
}

/** Each link in the chain between a hazard and the user's ear. */
export function checkReadiness(facts: Facts): ReadinessCheck[] {
  return [
    check('location', ofLocation(facts)),
    check('background', ofBackground(facts)),
    check('notifications', facts.notifications === 'granted' ? 'notifying' : 'silent'),
    check('fix', ofFix(facts)),
    check('hazards', `${facts.hazards}Hazards`),
    check('push', `${facts.push}Push`),
  ];
}

export type Summary = 'on' | 'lapsed' | 'openOnly' | 'limited' | 'off';

export function summarize(checks: ReadinessCheck[], hasLapsed: boolean): Summary {
  if (checks.some(({ verdict }) => verdict === 'blocked')) return 'off';
  if (checks.some(({ finding }) => finding === 'switchedOff')) return 'openOnly';
  if (checks.some(({ verdict }) => verdict === 'limited')) return 'limited';
  return hasLapsed ? 'lapsed' : 'on';
}
