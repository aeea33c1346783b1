import { useStored } from '@/hooks/useStored';
import { layersStore, type LayerGroup } from '../stores';

export function useIsLayerShown(group: LayerGroup): boolean {
  return useStored(layersStore, ({ hidden }) => !hidden.includes(group));
}
