import type { Transaction } from '@muster/server/database/transaction';
import { createObject } from '@muster/server/modules/objects/service';
import { avenueName, streetName } from './grid';
import { point } from './shapes';
import { sharedWith } from './sharing';
import type { Town } from './town';

interface Crossroads {
  east: number;
  north: number;
  number: number;
}

/** Every `step`th crossroads within `reach` blocks of the centre. */
function crossroads(reach: number, step: number): Crossroads[] {
  const found: Crossroads[] = [];
  for (let north = -reach; north <= reach; north += 1) {
    for (let east = -reach; east <= reach; east += 1) {
      if ((east + 3 * north) % step === 0) found.push({ east, north, number: found.length + 1 });
    }
  }
  return found;
}

/** The hundreds of everyday things that line the streets. */
export async function seedStreetFurniture(tx: Transaction, { people, types }: Town): Promise<void> {
  const { fireDispatch, policeDispatch, worksDispatch, utilitiesDispatch } = people;

  for (const { east, north, number } of crossroads(13, 2)) {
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

  for (const { east, north, number } of crossroads(12, 5)) {
    await createObject(tx, utilitiesDispatch, {
      typeId: types.valve.id,
      title: `Valve V-${100 + number}`,
      geometry: point(east - 0.08, north - 0.45),
      ...sharedWith(fireDispatch),
      props: { position: number % 17 === 0 ? 'Closed' : 'Open', turns: 8 + (number % 12) },
    });
  }

  for (const { east, north, number } of crossroads(11, 7)) {
    await createObject(tx, worksDispatch, {
      typeId: types.drain.id,
      title: `Storm drain D-${number}`,
      geometry: point(east - 0.4, north - 0.07),
    });
  }

  for (const { east, north } of crossroads(7, 8)) {
    await createObject(tx, worksDispatch, {
      typeId: types.signal.id,
      title: `Signal at ${streetName(north)} and ${avenueName(east)}`,
      geometry: point(east - 0.05, north),
      ...sharedWith(policeDispatch),
    });
  }
}
