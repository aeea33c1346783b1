import { sketchCordon, type Cordon } from '@muster/domain/geometry/cordon';
import type { CompassPoint } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import { limits } from '@muster/domain/limits';
import { formatCoordinates } from '@muster/domain/map/coordinates';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { t } from '@/configs/translations';
import { newDraft, type Draft } from '@/modules/objectForm/draft';
import type { Problems } from '@/modules/objectForm/problems';
import type { Units } from '@/store/preferences';
import { formatDistance, METRES_PER_UNIT } from '@/utils/formatDistance';

/** What the user has entered, with distances in their own unit. */
export interface Entries {
  isolation: number | null;
  downwind: number | null;
  windFrom: CompassPoint | null;
  typeId: string | null;
}

// No distance is suggested: the right one depends on the substance, and a wrong one looks official.
export const NO_ENTRIES: Entries = {
  isolation: null,
  downwind: null,
  windFrom: null,
  typeId: null,
};

const LEAST_M = 5;
const MOST_M = limits.hazardRadiusM;

/** The cordon is null while the entries have a problem. */
export function readEntries(
  { isolation, downwind, windFrom }: Entries,
  source: LatLng,
  units: Units,
): { cordon: Cordon | null; problems: Problems } {
  const isolationM = (isolation ?? NaN) * METRES_PER_UNIT[units];
  const downwindM = (downwind ?? NaN) * METRES_PER_UNIT[units];
  const range = { least: formatDistance(LEAST_M, units), most: formatDistance(MOST_M, units) };
  const problems: Problems = {};

  const isIsolationSound = Math.round(isolationM) >= LEAST_M && isolationM <= MOST_M;
  if (!isIsolationSound) problems.isolation = t('applets.cordon.badIsolation', range);
  if (downwind !== null || windFrom) {
    const isDownwindSound = downwindM >= isolationM && downwindM <= MOST_M;
    if (!isDownwindSound) problems.downwind = t('applets.cordon.badDownwind', range);
    if (!windFrom) problems.windFrom = t('applets.cordon.noWind');
  }

  const cordon = { source, isolationM, plume: windFrom && { windFrom, downwindM } };
  return { cordon: Object.keys(problems).length === 0 ? cordon : null, problems };
}

/** The hazard that a cordon becomes. Its outline is the whole danger zone, so it has no radius. */
export function draftOfCordon(id: string, cordon: Cordon, type: ObjectType, units: Units): Draft {
  const { source, isolationM, plume } = cordon;
  const sentences = [
    type.hazardAdvice,
    plume &&
      t('applets.cordon.downwindNote', {
        direction: t(`compass.${plume.windFrom}`),
        distance: formatDistance(plume.downwindM, units),
      }),
    t('applets.cordon.isolateNote', {
      distance: formatDistance(isolationM, units),
      coordinates: formatCoordinates(source),
    }),
  ];
  return {
    ...newDraft(id, source),
    step: 'details',
    typeId: type.id,
    title: t('applets.cordon.objectTitle', { name: type.name }),
    notes: sentences.filter(Boolean).join(' '),
    sketch: sketchCordon(cordon),
    hazardRadiusM: 0,
  };
}
