import type { Geometry, Position } from './schema';

export const sketchKinds = ['point', 'line', 'polygon'] as const;
export type SketchKind = (typeof sketchKinds)[number];

/** A shape while it is being drawn. It is plain JSON, so a draft can save it half done. */
export interface Sketch {
  kind: SketchKind;
  corners: Position[];
}

/** Null until the sketch has enough corners for its kind. */
export function geometryOf({ kind, corners }: Sketch): Geometry | null {
  const [first] = corners;
  if (!first) return null;
  switch (kind) {
    case 'point':
      return { type: 'Point', coordinates: first };
    case 'line':
      return corners.length < 2 ? null : { type: 'LineString', coordinates: corners };
    case 'polygon':
      return corners.length < 3 ? null : { type: 'Polygon', coordinates: [[...corners, first]] };
  }
}

/** Null for a shape with several parts or with holes, which a sketch cannot hold. */
export function sketchOf(geometry: Geometry): Sketch | null {
  if (geometry.type === 'Point') return { kind: 'point', corners: [geometry.coordinates] };
  if (geometry.type === 'LineString') return { kind: 'line', corners: geometry.coordinates };
  if (geometry.type !== 'Polygon') return null;
  const [outline = [], ...holes] = geometry.coordinates;
  return holes.length > 0 ? null : { kind: 'polygon', corners: outline.slice(0, -1) };
}

export function withCorner({ kind, corners }: Sketch, corner: Position): Sketch {
  return { kind, corners: kind === 'point' ? [corner] : [...corners, corner] };
}

export function withCornerMoved({ kind, corners }: Sketch, index: number, to: Position): Sketch {
  return { kind, corners: corners.map((corner, each) => (each === index ? to : corner)) };
}

export function withoutCorner({ kind, corners }: Sketch, index: number): Sketch {
  return { kind, corners: corners.filter((_, each) => each !== index) };
}

export function withKind({ corners }: Sketch, kind: SketchKind): Sketch {
  return { kind, corners: kind === 'point' ? corners.slice(0, 1) : corners };
}
