import type { Transaction } from '@muster/server/database/transaction';
import { createObject } from '@muster/server/modules/objects/service';
import { avenueName, chanceAt, REACH, riverAt, streetName } from './grid';
import { point } from './shapes';
import { sharedWith } from './sharing';
import type { Town } from './town';

interface Crossroads {
  east: number;
  north: number;
  number: number;
}

const NEIGHBOURHOODS = [
  { east: -12, north: 11, radius: 9 },
  { east: 14, north: 9, radius: 8 },
  { east: 2, north: 17, radius: 7 },
  { east: -15, north: -7, radius: 8 },
  { east: 12, north: -8, radius: 6 },
  { east: 3, north: -21, radius: 5 },
];
const THINNEST_SPREAD = 0.06;

function densityAt(east: number, north: number): number {
  const densities = NEIGHBOURHOODS.map(
    (area) => 1 - (Math.hypot(east - area.east, north - area.north) / area.radius) ** 2,
  );
  return Math.max(THINNEST_SPREAD, ...densities);
}

/** Some crossroads: this `share` of those in the heart of a neighbourhood, and fewer elsewhere. */
function crossroads(share: number): Crossroads[] {
  const found: Crossroads[] = [];
  for (let north = 1 - REACH; north < REACH; north += 1) {
    for (let east = 1 - REACH; east < REACH; east += 1) {
      const isDry = Math.abs(north - riverAt(east)) > 1.2;
      const isChosen = chanceAt(east + share, north) < share * densityAt(east, north);
      if (isDry && isChosen) found.push({ east, north, number: found.length + 1 });
    }
  }
  return found;
}

/** The hundreds of everyday things that line the streets. */
export async function seedStreetFurniture(tx: Transaction, { people, types }: Town): Promise<void> {
  const { fireDispatch, policeDispatch, worksDispatch, utilitiesDispatch } = people;

  for (const { east, north, number } of crossroads(0.65)) {
    await createObject(tx, fireDispatch, {
      typeId: types.hydrant.id,
      title: `Hydrant H-${String(number).padStart(4, '0')}`,
      geometry: point(east + 0.12 + (number % 5) * 0.08, north + 0.1),
      ...sharedWith(policeDispatch, utilitiesDispatch),
      props: {
        inService: number % 23 !== 0,
        flow: 700 + ((number * 37) % 80) * 10,
        main: 6 + (number % 3) * 2,
        flushedOn: `2026-0${4 + (number % 6)}-${10 + (number % 19)}`,
      },
    });
  }

  for (const { east, north, number } of crossroads(0.22)) {
    await createObject(tx, utilitiesDispatch, {
      typeId: types.valve.id,
      title: `Valve V-${100 + number}`,
      geometry: point(east - 0.08, north - 0.45),
      ...sharedWith(fireDispatch),
      props: { position: number % 17 === 0 ? 'Closed' : 'Open', turns: 8 + (number % 12) },
    });
  }

  for (const { east, north, number } of crossroads(0.14)) {
    await createObject(tx, worksDispatch, {
      typeId: types.drain.id,
      title: `Storm drain D-${number}`,
      geometry: point(east - 0.4, north - 0.07),
    });
  }

  for (const { east, north } of crossroads(0.06)) {
    await createObject(tx, worksDispatch, {
      typeId: types.signal.id,
      title: `Signal at ${streetName(north)} and ${avenueName(east)}`,
      geometry: point(east - 0.05, north),
      ...sharedWith(policeDispatch),
    });
  }
}
