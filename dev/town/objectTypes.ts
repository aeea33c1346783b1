import { newObjectTypeSchema, type ObjectType } from '@muster/domain/objectTypes/objectType';
import type { Transaction } from '@muster/server/database/transaction';
import { createObjectType } from '@muster/server/modules/objectTypes/service';
import type { z } from 'zod';
import type { AccountKey } from './accounts';
import type { People } from './people';

type DemoType = z.input<typeof newObjectTypeSchema> & { admin: AccountKey };

const HAZARD = { category: 'hazard', color: '#B3261E' } as const;

const demoTypes = {
  hydrant: {
    admin: 'fireAdmin',
    name: 'Hydrant',
    iconKey: 'drop',
    color: '#0B6E8A',
    fields: {
      properties: {
        inService: { type: 'boolean', title: 'In service' },
        flow: { type: 'number', title: 'Flow', unit: 'gpm', minimum: 0 },
        main: { type: 'number', title: 'Main', unit: 'in', minimum: 0 },
        flushedOn: { type: 'string', format: 'date', title: 'Last flushed' },
      },
    },
  },
  preplan: {
    admin: 'fireAdmin',
    name: 'Building preplan',
    iconKey: 'buildings',
    color: '#6B3FA0',
    category: 'preplan',
    fields: {
      properties: {
        occupancy: {
          type: 'string',
          title: 'Occupancy',
          enum: ['Assembly', 'School', 'Care', 'Industrial', 'Residential'],
        },
        floors: { type: 'integer', title: 'Floors', minimum: 1 },
        sprinklers: { type: 'boolean', title: 'Sprinklers' },
        keyBox: { type: 'string', title: 'Key box' },
      },
    },
  },
  gasLeak: {
    ...HAZARD,
    admin: 'fireAdmin',
    name: 'Gas leak',
    iconKey: 'flame',
    hazardRadiusM: 300,
    hazardAdvice: 'No ignition sources. Stay upwind.',
  },
  unsafeBuilding: {
    ...HAZARD,
    admin: 'fireAdmin',
    name: 'Unsafe building',
    iconKey: 'house',
    hazardRadiusM: 40,
    hazardAdvice: 'Do not enter. Keep clear of the walls.',
  },
  roadblock: {
    admin: 'policeAdmin',
    name: 'Roadblock',
    iconKey: 'barricade',
    color: '#1B5FA8',
    category: 'event',
  },
  gathering: {
    admin: 'policeAdmin',
    name: 'Public event',
    iconKey: 'calendar-star',
    color: '#A23B72',
    category: 'event',
  },
  threat: {
    ...HAZARD,
    admin: 'policeAdmin',
    name: 'Active threat',
    iconKey: 'siren',
    hazardRadiusM: 250,
    hazardAdvice: 'Stage outside the zone until Police clear it.',
  },
  signal: {
    admin: 'worksAdmin',
    name: 'Traffic signal',
    iconKey: 'traffic-signal',
    color: '#4F6E2C',
  },
  drain: { admin: 'worksAdmin', name: 'Storm drain', iconKey: 'waves', color: '#44617B' },
  pothole: {
    admin: 'worksAdmin',
    name: 'Pothole',
    iconKey: 'traffic-cone',
    color: '#B5470F',
    category: 'event',
    residentsMayReport: true,
  },
  fallenTree: {
    admin: 'worksAdmin',
    name: 'Fallen tree',
    iconKey: 'tree',
    color: '#2F6B45',
    category: 'event',
    residentsMayReport: true,
  },
  flooding: {
    ...HAZARD,
    admin: 'worksAdmin',
    name: 'Flooded road',
    iconKey: 'waves',
    hazardRadiusM: 30,
    hazardAdvice: 'Turn around. Do not drive through the water.',
  },
  valve: {
    admin: 'utilitiesAdmin',
    name: 'Gas valve',
    iconKey: 'wrench',
    color: '#8A5A00',
    fields: {
      properties: {
        position: { type: 'string', title: 'Position', enum: ['Open', 'Closed'] },
        turns: { type: 'integer', title: 'Turns to close', minimum: 1 },
      },
    },
  },
  gasMain: { admin: 'utilitiesAdmin', name: 'Gas main', iconKey: 'pipe', color: '#8A5A00' },
  downedWire: {
    ...HAZARD,
    admin: 'utilitiesAdmin',
    name: 'Downed wire',
    iconKey: 'lightning',
    hazardRadiusM: 50,
    hazardAdvice: 'Treat the wire as live. Stay at least 10 m away.',
    residentsMayReport: true,
  },
} satisfies Record<string, DemoType>;

export type TypeKey = keyof typeof demoTypes;
export type Types = Record<TypeKey, ObjectType>;

export async function seedObjectTypes(tx: Transaction, people: People): Promise<Types> {
  const types: Record<string, ObjectType> = {};
  for (const [key, type] of Object.entries(demoTypes)) {
    types[key] = await createObjectType(tx, people[type.admin], newObjectTypeSchema.parse(type));
  }
  return types as Types;
}
