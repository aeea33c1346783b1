import { newObjectTypeSchema, type ObjectType } from '@muster/domain/objectTypes/objectType';
import { starterTypes, type StarterKey } from '@muster/domain/objectTypes/starterTypes';
import type { Transaction } from '@muster/server/database/transaction';
import { createObjectType } from '@muster/server/modules/objectTypes/service';
import type { AccountKey } from './accounts';
import type { People } from './people';

/** The starter types that the town uses, and the admin who added each. */
const demoTypes = {
  hydrant: 'fireAdmin',
  preplan: 'fireAdmin',
  gasLeak: 'fireAdmin',
  unsafeBuilding: 'fireAdmin',
  roadblock: 'policeAdmin',
  gathering: 'policeAdmin',
  threat: 'policeAdmin',
  signal: 'worksAdmin',
  drain: 'worksAdmin',
  pothole: 'worksAdmin',
  fallenTree: 'worksAdmin',
  flooding: 'worksAdmin',
  valve: 'utilitiesAdmin',
  gasMain: 'utilitiesAdmin',
  downedWire: 'utilitiesAdmin',
} satisfies Partial<Record<StarterKey, AccountKey>>;

export type TypeKey = keyof typeof demoTypes;
export type Types = Record<TypeKey, ObjectType>;

export async function seedObjectTypes(tx: Transaction, people: People): Promise<Types> {
  const types: Partial<Types> = {};
  for (const key of Object.keys(demoTypes) as TypeKey[]) {
    const type = newObjectTypeSchema.parse(starterTypes[key]);
    types[key] = await createObjectType(tx, people[demoTypes[key]], type);
  }
  return types as Types;
}
