import { DEGREES_PER_RADIAN, turnBetween, type Pose } from './pose';
import type { Sighting } from './sightings';

/** The camera's picture on the screen, in points. */
export interface Frame {
  width: number;
  height: number;
  /** Room that is kept free of labels. */
  clearTop: number;
  clearBottom: number;
  labelWidth: number;
  labelHeight: number;
}

/** Each labelled object's row, counted up from the horizon. */
export type Rows = ReadonlyMap<string, number>;

interface Label {
  sighting: Sighting;
  left: number;
  top: number;
}

export interface Layout {
  labels: Label[];
  /** Where the labels' stems end: the horizon, as far as the frame allows. */
  baseline: number;
  /** How many objects in view found no room. */
  crowdedOut: number;
  hazardsLeft: Sighting[];
  hazardsRight: Sighting[];
}

/** A phone's usual main lens, along the longer side of its 4:3 picture. Phones do not report theirs. */
const LENS_DEGREES = 66;
const MOST_ROWS = 5;
const GAP = 8;
const SHORTEST_STEM = 12;

const tan = (degrees: number): number => Math.tan(degrees / DEGREES_PER_RADIAN);

function focalLengthOf({ width, height }: Frame): number {
  const pictureLength = Math.max(width, height, (Math.min(width, height) * 4) / 3);
  return pictureLength / 2 / tan(LENS_DEGREES / 2);
}

function rowCountOf({ height, clearTop, clearBottom, labelHeight }: Frame): number {
  const room = height - clearTop - clearBottom - SHORTEST_STEM;
  return Math.min(MOST_ROWS, Math.max(1, Math.floor(room / (labelHeight + GAP))));
}

function baselineOf(frame: Frame, pitch: number): number {
  const horizon = frame.height / 2 + focalLengthOf(frame) * tan(pitch);
  const highest = frame.clearTop + rowCountOf(frame) * (frame.labelHeight + GAP) + SHORTEST_STEM;
  return Math.min(Math.max(horizon, highest), frame.height - frame.clearBottom);
}

/**
 * Gives out rows all round the compass, in the order given, so that turning never rearranges them.
 * An object keeps its earlier row while that is free, so that walking seldom does.
 */
export function assignRows(sightings: readonly Sighting[], frame: Frame, earlier?: Rows): Rows {
  // Two bearings are drawn closest together in the middle of the picture.
  const halfLabel = Math.atan((frame.labelWidth + GAP) / 2 / focalLengthOf(frame));
  const labelDegrees = 2 * halfLabel * DEGREES_PER_RADIAN;
  const bearingsByRow = Array.from({ length: rowCountOf(frame) }, (): number[] => []);
  const rows = new Map<string, number>();

  for (const { id, bearing } of sightings) {
    const isFree = bearingsByRow.map((taken) =>
      taken.every((other) => Math.abs(turnBetween(other, bearing)) >= labelDegrees),
    );
    const kept = earlier?.get(id);
    const row = kept !== undefined && isFree[kept] ? kept : isFree.indexOf(true);
    if (row === -1) continue;
    bearingsByRow[row]?.push(bearing);
    rows.set(id, row);
  }
  return rows;
}

export function layOut(
  sightings: readonly Sighting[],
  rows: Rows,
  frame: Frame,
  pose: Pose,
): Layout {
  const { width, labelWidth, labelHeight } = frame;
  const focalLength = focalLengthOf(frame);
  const baseline = baselineOf(frame, pose.pitch);
  const layout: Layout = { labels: [], baseline, crowdedOut: 0, hazardsLeft: [], hazardsRight: [] };

  for (const sighting of sightings) {
    const turn = turnBetween(pose.bearing, sighting.bearing);
    const offCentre = Math.abs(turn) < 90 ? focalLength * tan(turn) : Infinity;
    const pastEdge = Math.abs(offCentre) - width / 2;
    const isInView = pastEdge <= 0;
    const row = rows.get(sighting.id);

    if (row !== undefined && pastEdge < labelWidth / 2) {
      const top = baseline - SHORTEST_STEM - (row + 1) * (labelHeight + GAP);
      layout.labels.push({ sighting, left: (width - labelWidth) / 2 + offCentre, top });
    }
    if (row === undefined && isInView) layout.crowdedOut += 1;
    if (sighting.isHazard && !isInView) {
      (turn < 0 ? layout.hazardsLeft : layout.hazardsRight).push(sighting);
    }
  }
  return layout;
}
