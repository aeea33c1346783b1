import type { Lens, Spot } from './lens';

/** A rectangle on the ground, by its middle and its lengths in metres. */
export type Plot = [east: number, north: number, eastLength: number, northLength: number];

/** Something that stands on the ground, drawn as SVG. Nearer ones are drawn later. */
export interface Solid {
  nearness: number;
  shadow: string;
  body: string;
}

type Wall = [from: Spot, to: Spot];

const STOREY_M = 3.2;
const GLASS = '#34495A';

function polygon(lens: Lens, spots: Spot[], fill: string): string {
  const points = spots.map(lens).map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return `<polygon points="${points.join(' ')}" fill="${fill}"/>`;
}

function cornersOf(
  [east, north, eastLength, northLength]: Plot,
  up: number,
): [Spot, Spot, Spot, Spot] {
  const at = (x: number, y: number): Spot => [
    east + (x * eastLength) / 2,
    north + (y * northLength) / 2,
    up,
  ];
  return [at(-1, -1), at(1, -1), at(1, 1), at(-1, 1)];
}

export function flat(lens: Lens, plot: Plot, fill: string, up: number = 0): string {
  return polygon(lens, cornersOf(plot, up), fill);
}

function wallsInSight(lens: Lens, plot: Plot): Wall[] {
  const [a, b, c, d] = cornersOf(plot, 0);
  const walls: Wall[] = [
    [a, b],
    [b, c],
    [c, d],
    [d, a],
  ];
  return walls.filter(([from, to]) => lens(from).x < lens(to).x);
}

/** The part of a wall between two shares of its length and two heights. */
function panel(
  [from, to]: Wall,
  [start, end]: [number, number],
  bottom: number,
  top: number,
): Spot[] {
  const at = (share: number, up: number): Spot => [
    from[0] + (to[0] - from[0]) * share,
    from[1] + (to[1] - from[1]) * share,
    up,
  ];
  return [at(start, bottom), at(end, bottom), at(end, top), at(start, top)];
}

function box(lens: Lens, plot: Plot, bottom: number, top: number, fill: string): string {
  const walls = wallsInSight(lens, plot).map((wall) => {
    const face = panel(wall, [0, 1], bottom, top);
    const runsNorth = wall[0][0] === wall[1][0];
    return polygon(lens, face, fill) + polygon(lens, face, runsNorth ? '#10182848' : '#10182818');
  });
  return walls.join('') + flat(lens, plot, fill, top);
}

function standing(lens: Lens, plot: Plot, height: number, body: string): Solid {
  const [east, north, eastLength, northLength] = plot;
  const cast = height * 0.35;
  const shaded: Plot = [east + cast / 2, north - cast / 2, eastLength + cast, northLength + cast];
  return { nearness: lens([east, north, 0]).scale, shadow: flat(lens, shaded, '#000'), body };
}

function windowsOf(lens: Lens, wall: Wall, storeys: number): string[] {
  const bays = 4;
  return Array.from({ length: storeys * bays }, (_, index) => {
    const [floor, bay] = [Math.floor(index / bays) * STOREY_M, index % bays];
    const [pier, sill] = floor === 0 ? [0.1, 0.4] : [0.28, 1];
    const pane = panel(
      wall,
      [(bay + pier) / bays, (bay + 1 - pier) / bays],
      floor + sill,
      floor + 2.6,
    );
    return polygon(lens, pane, index % 3 === 0 ? '#5F7F96' : GLASS);
  });
}

export function building(lens: Lens, plot: Plot, storeys: number, fill: string): Solid {
  const [east, north, eastLength, northLength] = plot;
  const height = storeys * STOREY_M + 0.6;
  const parts = [
    box(lens, plot, 0, height, fill),
    ...wallsInSight(lens, plot).flatMap((wall) => windowsOf(lens, wall, storeys)),
    flat(lens, [east, north, eastLength - 1, northLength - 1], '#8D9092', height),
    box(lens, [east + 2, north - 1, 2.4, 1.8], height, height + 1, '#C9CDD0'),
  ];
  return standing(lens, plot, height, parts.join(''));
}

export function car(lens: Lens, plot: Plot, fill: string): Solid {
  const [east, north, eastLength, northLength] = plot;
  const cabin: Plot = [
    east,
    north,
    Math.min(2.4, eastLength - 0.2),
    Math.min(2.4, northLength - 0.2),
  ];
  const parts = [
    box(lens, [east, north, eastLength - 0.3, northLength - 0.3], 0, 0.3, '#1B1D20'),
    box(lens, plot, 0.3, 0.95, fill),
    box(lens, cabin, 0.95, 1.5, GLASS),
    flat(lens, cabin, fill, 1.5),
  ];
  return standing(lens, plot, 1.5, parts.join(''));
}

export function fireEngine(lens: Lens, east: number, north: number, isFlashing: boolean): Solid {
  const plot: Plot = [east, north, 8.5, 2.5];
  const parts = [
    box(lens, plot, 0.3, 2.8, '#D02A20'),
    box(lens, [east - 1, north, 5.6, 0.9], 2.8, 3.1, '#E6E8EA'),
    box(lens, [east + 3.2, north, 0.6, 2], 2.8, 3.1, isFlashing ? '#4FA8FF' : '#FFFFFF'),
  ];
  return standing(lens, plot, 2.8, parts.join(''));
}

export function cone(lens: Lens, east: number, north: number): Solid {
  const { x, y, scale } = lens([east, north, 0]);
  const body = `<path transform="translate(${x} ${y}) scale(${scale})" d="M-.4 0H.4L0 -1Z" fill="#FF7A1A"/>`;
  return standing(lens, [east, north, 0.5, 0.5], 1, body);
}

export function tree(lens: Lens, east: number, north: number): Solid {
  const foot = lens([east, north, 0]);
  const { x, y, scale } = lens([east, north, 4]);
  return {
    nearness: foot.scale,
    shadow: `<ellipse cx="${foot.x + scale}" cy="${foot.y}" rx="${2.2 * scale}" ry="${1.2 * scale}"/>`,
    body: `
      <path d="M${foot.x} ${foot.y}L${x} ${y}" stroke="#5A4632" stroke-width="${0.35 * scale}"/>
      <g transform="translate(${x} ${y}) scale(${scale})">
        <circle cx=".7" cy=".2" r="1.5" fill="#44692F"/><circle cx="-.8" cy=".2" r="1.4" fill="#527B37"/>
        <circle cy="-.7" r="1.5" fill="#618C40"/><circle cx="-.4" cy="-1" r=".8" fill="#77A24E"/>
      </g>`,
  };
}
