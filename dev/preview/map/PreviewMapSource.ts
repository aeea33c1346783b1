import type { GeoJSONSource, LayerSpecification } from 'maplibre-gl';
import { use, useEffect } from 'react';
import type { MapLayer, MapSourceProps } from '@/device/map/types';
import { fonts } from '@/styles/theme';
import { StageContext } from './stage';

/** The preview has no font server, so text is drawn in a font that the page has loaded. */
function withLocalFont(layer: MapLayer): MapLayer {
  if (layer.type !== 'symbol') return layer;
  return { ...layer, layout: { ...layer.layout, 'text-font': [fonts.semibold] } };
}

export function PreviewMapSource({ id, level, data, layers, onPress }: MapSourceProps): null {
  const stage = use(StageContext);

  useEffect(() => {
    if (!stage) return;
    const { map } = stage;
    const bound = layers.map(
      (layer, index) =>
        ({ ...withLocalFont(layer), id: `${id}/${index}`, source: id }) as LayerSpecification,
    );
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    for (const layer of bound) map.addLayer(layer, level);
    return () => {
      if (stage.isRemoved) return;
      for (const layer of bound) map.removeLayer(layer.id);
      map.removeSource(id);
    };
  }, [stage, id, level, layers]);

  useEffect(() => {
    stage?.map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [stage, id, level, layers, data]);

  useEffect(() => {
    stage?.pressListeners.set(id, onPress);
    return () => void stage?.pressListeners.delete(id);
  }, [stage, id, onPress]);

  return null;
}
