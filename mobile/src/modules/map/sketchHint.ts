import { geometryOf } from '@muster/domain/geometry/sketch';
import { t } from '@/configs/translations';
import type { Sketching } from './hooks/useSketching';

/** What the next tap on the map will do. */
export function sketchHint({ sketch, heldIndex }: Sketching): string {
  if (heldIndex !== null) return t('map.sketch.held');
  if (!geometryOf(sketch)) return t(`map.sketch.start.${sketch.kind}`);
  return t(sketch.kind === 'point' ? 'map.sketch.movePoint' : 'map.sketch.goOn');
}
