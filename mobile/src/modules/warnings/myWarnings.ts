import { ALERT_LIFE_MS } from '@muster/domain/alerts/alert';
import { nearestTo } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { stands, type Warning } from '@muster/domain/warnings/warning';
import type { Core } from '@/services/core';
import { warningsStore } from './stores';

export interface HazardWarning {
  hazard: MapObject;
  warning: Warning;
}

export function myWarnings({ stores }: Core): Warning[] {
  return stores.get(warningsStore).getState().warnings;
}

export function myWarningOf(core: Core, hazardId: string): Warning | undefined {
  return myWarnings(core).find((warning) => warning.hazardId === hazardId);
}

function isWorthKeeping(warning: Warning): boolean {
  return stands(warning, Date.now()) || Date.now() - Date.parse(warning.soundedAt) < ALERT_LIFE_MS;
}

export function saveWarnings(core: Core, changed: Warning[]): void {
  if (changed.length === 0) return;
  const all = [...myWarnings(core).filter(isWorthKeeping), ...changed];
  const latest = new Map(all.map((warning) => [warning.hazardId, warning]));
  core.stores.get(warningsStore).setState({ warnings: [...latest.values()] });
}

export function dropWarnings(core: Core, hazardIds: ReadonlySet<string>): void {
  const before = myWarnings(core);
  const warnings = before.filter(({ hazardId }) => !hazardIds.has(hazardId));
  if (warnings.length < before.length) core.stores.get(warningsStore).setState({ warnings });
}

/** What to do: the hazard's own notes, or else its type's advice. */
export function adviceFor({ records }: Core, { notes, typeId }: MapObject): string {
  return notes || (records.get(objectTypeRecords, typeId)?.hazardAdvice ?? '');
}

/** Nearest first, though a danger zone that the user is in comes before all else. */
export function mostPressingFirst(items: HazardWarning[], from: LatLng | null): HazardWarning[] {
  return items
    .map((item) => ({
      item,
      outside: Number(item.warning.whereabouts !== 'zone'),
      distanceM: from ? nearestTo(from, item.hazard.geometry).distanceM : 0,
    }))
    .sort((a, b) => a.outside - b.outside || a.distanceM - b.distanceM)
    .map(({ item }) => item);
}
