import { chanceAt } from '../town/grid';
import { lensAt, PICTURE, type Lens, type Viewpoint } from './lens';
import { building, car, cone, fireEngine, flat, tree, type Plot, type Solid } from './solids';

export interface Shot {
  /** From the south-west, where a park leaves the view open. */
  viewpoint: Viewpoint;
  /** Each seed has its own buildings and cars. */
  seed: number;
  /** From 0 up to 1, after which the traffic repeats. */
  phase: number;
  hasIncident?: boolean;
}

const WALLS = ['#B4654A', '#D9C7A5', '#9A5B45', '#C8CDD0', '#E3D9C6', '#7F909C', '#C08A5B'];
const PAINTS = ['#F1F3F4', '#2F5D9B', '#B8BEC4', '#A8322B', '#2B2F33', '#E5B53A', '#4F7D6B'];
const LOOP_M = 60;

const steps = (from: number, count: number, step: number): number[] =>
  Array.from({ length: count }, (_, index) => from + index * step);

const pick = (colors: string[], chance: number): string =>
  colors[Math.floor(chance * colors.length)] ?? '#FFFFFF';

function drawGround(lens: Lens): string {
  const onBothStreets = ([along, across, length, width]: Plot, fill: string): string =>
    flat(lens, [along, across, length, width], fill) +
    flat(lens, [across, along, width, length], fill);
  const markings = [-1, 1].flatMap((side) => [
    ...steps(-4.8, 9, 1.2).map((across) => onBothStreets([side * 8, across, 2.8, 0.6], '#E9EAE6')),
    ...steps(14, 11, 6).map((along) => onBothStreets([side * along, 0, 3.5, 0.22], '#E6C85A')),
  ]);
  return [
    flat(lens, [-45, -45, 71, 71], '#86A85C'),
    flat(lens, [-45, -21, 71, 2], '#D6CBAE'),
    onBothStreets([0, 0, 170, 12.7], '#E0DED6'),
    onBothStreets([0, 0, 170, 12], '#565B61'),
    ...markings,
  ].join('');
}

function buildings(lens: Lens, seed: number): Solid[] {
  const lots = steps(16.5, 4, 13).flatMap((metres) => [metres, -metres]);
  return lots.flatMap((east) =>
    lots
      .filter((north) => east > 0 || north > 0)
      .map((north) => {
        const tallest = east > 0 && north > 0 ? 4 : 2;
        const storeys = tallest - Math.round(chanceAt(east + seed, north));
        return building(
          lens,
          [east, north, 12.4, 12.4],
          storeys,
          pick(WALLS, chanceAt(north, east - seed)),
        );
      }),
  );
}

function trees(lens: Lens): Solid[] {
  return steps(-17, 5, -9).flatMap((along) => [tree(lens, along, -13), tree(lens, -13, along - 1)]);
}

function traffic(lens: Lens, { seed, phase }: Shot): Solid[] {
  return [-1, 1].flatMap((way) =>
    [0, 17, 38].flatMap((gap) =>
      steps(-1.5 * LOOP_M, 3, LOOP_M).map((start) => {
        const travelled = start + ((gap + seed * 7 + phase * LOOP_M) % LOOP_M);
        return car(
          lens,
          [way * 3, way * travelled + 6, 1.9, 4.5],
          pick(PAINTS, chanceAt(gap + way, seed)),
        );
      }),
    ),
  );
}

function queue(lens: Lens, seed: number): Solid[] {
  return [13.5, 19.5, -13.5, -20, -26]
    .slice(0, 3 + (seed % 3))
    .map((east) =>
      car(lens, [east, Math.sign(east) * 3, 4.5, 1.9], pick(PAINTS, chanceAt(east, seed))),
    );
}

function incident(lens: Lens, phase: number): Solid[] {
  const isFlashing = Math.floor(phase * 16) % 2 === 0;
  return [
    fireEngine(lens, 18, -2.5, isFlashing),
    fireEngine(lens, -18, 2, !isFlashing),
    ...steps(-5, 6, 2).flatMap((north) => [cone(lens, 11, north), cone(lens, -11, north)]),
  ];
}

/** One frame of a crossroads in the demo town, as SVG. */
export function drawCrossroads(shot: Shot): Buffer {
  const lens = lensAt(shot.viewpoint);
  const solids = [
    ...buildings(lens, shot.seed),
    ...trees(lens),
    ...traffic(lens, shot),
    ...(shot.hasIncident ? incident(lens, shot.phase) : queue(lens, shot.seed)),
  ].sort((a, b) => a.nearness - b.nearness);

  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE.width}" height="${PICTURE.height}">
      <linearGradient id="haze" x2="0" y2="1">
        <stop stop-color="#DCE8F2" stop-opacity=".3"/><stop offset=".6" stop-color="#DCE8F2" stop-opacity="0"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="#C2C0B8"/>
      ${drawGround(lens)}
      <g opacity=".22">${solids.map(({ shadow }) => shadow).join('')}</g>
      ${solids.map(({ body }) => body).join('')}
      <rect width="100%" height="100%" fill="url(#haze)"/>
    </svg>`);
}
