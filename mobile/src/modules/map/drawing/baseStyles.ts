import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { tileTemplateOf } from '@muster/domain/map/tiles';
import type { BaseMap } from '@muster/domain/organizations/organization';

export function plainStyle(ground: string): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'base-ground', type: 'background', paint: { 'background-color': ground } }],
  };
}

/** A style's attribution is read as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function tileServiceStyle(service: BaseMap, ground: string): StyleSpecification {
  return {
    version: 8,
    sources: {
      'base-tiles': {
        type: 'raster',
        tiles: [tileTemplateOf(service)],
        tileSize: service.tileSize,
        attribution: escapeHtml(service.attribution),
      },
    },
    layers: [
      ...plainStyle(ground).layers,
      { id: 'base-tiles', type: 'raster', source: 'base-tiles' },
    ],
  };
}
