import type { MapObject, NewObject } from '@muster/domain/objects/mapObject';
import type { Transaction } from '@muster/server/database/transaction';
import { createObject } from '@muster/server/modules/objects/service';
import type { AccountKey } from './accounts';
import type { TypeKey } from './objectTypes';
import { area, line, point } from './shapes';
import { sharedWith } from './sharing';
import type { Town } from './town';

type Landmark = Omit<NewObject, 'typeId'> & { type: TypeKey; by: AccountKey; isCitywide?: boolean };

const landmarks = {
  gasMainStrike: {
    type: 'gasLeak',
    by: 'engine4',
    isCitywide: true,
    title: 'Gas main strike',
    notes: 'No ignition sources. Approach from the west on Mill Street.',
    geometry: point(-0.5, 0),
  },
  millStreetMain: {
    type: 'gasMain',
    by: 'utilitiesDispatch',
    isCitywide: true,
    title: 'Mill Street gas main',
    notes: '6-inch steel, 60 psi.',
    geometry: line([-6, 0], [4, 0], [4, 5]),
  },
  valve17: {
    type: 'valve',
    by: 'utilitiesDispatch',
    isCitywide: true,
    title: 'Valve V-17',
    geometry: point(2.6, 0),
    props: { position: 'Open', turns: 14 },
  },
  school: {
    type: 'preplan',
    by: 'fireDispatch',
    title: 'Cedar Bend Elementary',
    notes: 'About 340 pupils on school days. They assemble on the north field.',
    geometry: area(1.15, 3.15, 1.85, 3.85),
    props: { occupancy: 'School', floors: 2, sprinklers: true, keyBox: 'Left of the main doors' },
  },
  careHome: {
    type: 'preplan',
    by: 'fireDispatch',
    title: 'Linden Court care home',
    notes: 'Oxygen is stored in room 114. Many residents cannot use the stairs.',
    geometry: point(-3.5, 8.5),
    props: { occupancy: 'Care', floors: 3, sprinklers: true, keyBox: 'Ambulance entrance' },
  },
  theatre: {
    type: 'preplan',
    by: 'fireDispatch',
    title: 'Market Street Theatre',
    notes: 'Timber truss roof. Seats 620.',
    geometry: point(-2.5, 1.4),
    props: { occupancy: 'Assembly', floors: 2, sprinklers: false, keyBox: 'Stage door' },
  },
  grainElevator: {
    type: 'preplan',
    by: 'fireDispatch',
    title: 'Depot Street grain elevator',
    notes: 'Risk of a dust explosion. Do not use straight streams in the bins.',
    geometry: point(8.5, 4.5),
    props: { occupancy: 'Industrial', floors: 9, sprinklers: false },
  },
  warehouse: {
    type: 'unsafeBuilding',
    by: 'ladder2',
    isCitywide: true,
    title: 'Fire-damaged warehouse',
    geometry: area(9.2, -7.8, 9.8, -7.3),
  },
  underpass: {
    type: 'flooding',
    by: 'streetCrew1',
    isCitywide: true,
    visibility: 'public',
    title: 'Bridge Street underpass flooded',
    geometry: line([-11, -4], [-9, -4]),
  },
  wire: {
    type: 'downedWire',
    by: 'utilitiesDispatch',
    isCitywide: true,
    visibility: 'public',
    title: 'Wire down on Foundry Street',
    geometry: point(6.4, 11),
  },
  westRoadblock: {
    type: 'roadblock',
    by: 'patrol12',
    isCitywide: true,
    visibility: 'public',
    title: 'Mill Street closed',
    geometry: point(-3.2, 0),
  },
  checkpoint: {
    type: 'roadblock',
    by: 'policeDispatch',
    title: 'Evening sobriety checkpoint',
    geometry: point(5, -6),
  },
  market: {
    type: 'gathering',
    by: 'policeDispatch',
    visibility: 'public',
    title: 'Winter farmers’ market',
    notes: 'Saturdays from 8:00 to 13:00.',
    geometry: area(-5.9, 4.1, -5.1, 4.9),
  },
  pothole: {
    type: 'pothole',
    by: 'streetCrew1',
    visibility: 'public',
    title: 'Pothole on Walnut Street',
    geometry: point(-1.4, 3),
  },
  tree: {
    type: 'fallenTree',
    by: 'streetCrew1',
    visibility: 'public',
    title: 'Limb across the sidewalk',
    geometry: point(3.5, -5.1),
  },
} satisfies Record<string, Landmark>;

export type Landmarks = Record<keyof typeof landmarks, MapObject>;

/** The hazards, preplans and events that the demo's story is about. */
export async function seedLandmarks(tx: Transaction, { people, types }: Town): Promise<Landmarks> {
  const citywide = sharedWith(
    people.fireAdmin,
    people.policeAdmin,
    people.worksAdmin,
    people.utilitiesAdmin,
  );
  const seeded: Record<string, MapObject> = {};
  for (const [key, { type, by, isCitywide, ...object }] of Object.entries<Landmark>(landmarks)) {
    const sharing = isCitywide ? citywide : {};
    seeded[key] = await createObject(tx, people[by], {
      ...sharing,
      ...object,
      typeId: types[type].id,
    });
  }
  return seeded as Landmarks;
}
