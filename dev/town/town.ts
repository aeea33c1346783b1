import type { Transaction } from '@muster/server/database/transaction';
import { seedObjectTypes, type Types } from './objectTypes';
import { seedPeople, type People } from './people';

export interface Town {
  people: People;
  types: Types;
}

/** Departments, members and types, with nothing on the map. Tests start from here. */
export async function seedEmptyTown(tx: Transaction): Promise<Town> {
  const people = await seedPeople(tx);
  return { people, types: await seedObjectTypes(tx, people) };
}
