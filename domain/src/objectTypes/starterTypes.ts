import type { z } from 'zod';
import { languageSchema, type Language } from '../language';
import type { Discipline } from '../organizations/department';
import { newObjectTypeSchema, type NewObjectType } from './objectType';
import { starterWording } from './starterWording';

const HAZARD = { category: 'hazard', color: '#B3261E' } as const;

export const starterTypes = {
  hydrant: {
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
    name: 'Gas leak',
    iconKey: 'flame',
    hazardRadiusM: 300,
    hazardAdvice: 'No ignition sources. Stay upwind.',
  },
  unsafeBuilding: {
    ...HAZARD,
    name: 'Unsafe building',
    iconKey: 'house',
    hazardRadiusM: 40,
    hazardAdvice: 'Do not enter. Keep clear of the walls.',
  },
  roadblock: {
    name: 'Roadblock',
    iconKey: 'barricade',
    color: '#1B5FA8',
    category: 'event',
  },
  gathering: {
    name: 'Public event',
    iconKey: 'calendar-star',
    color: '#A23B72',
    category: 'event',
  },
  threat: {
    ...HAZARD,
    name: 'Active threat',
    iconKey: 'siren',
    hazardRadiusM: 250,
    hazardAdvice: 'Stage outside the zone until Police clear it.',
  },
  signal: {
    name: 'Traffic signal',
    iconKey: 'traffic-signal',
    color: '#4F6E2C',
  },
  drain: { name: 'Storm drain', iconKey: 'waves', color: '#44617B' },
  pothole: {
    name: 'Pothole',
    iconKey: 'traffic-cone',
    color: '#B5470F',
    category: 'event',
    residentsMayReport: true,
  },
  fallenTree: {
    name: 'Fallen tree',
    iconKey: 'tree',
    color: '#2F6B45',
    category: 'event',
    residentsMayReport: true,
  },
  flooding: {
    ...HAZARD,
    name: 'Flooded road',
    iconKey: 'waves',
    hazardRadiusM: 30,
    hazardAdvice: 'Turn around. Do not drive through the water.',
  },
  valve: {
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
  gasMain: { name: 'Gas main', iconKey: 'pipe', color: '#8A5A00' },
  downedWire: {
    ...HAZARD,
    name: 'Downed wire',
    iconKey: 'lightning',
    hazardRadiusM: 50,
    hazardAdvice: 'Treat the wire as live. Stay at least 10 m away.',
    residentsMayReport: true,
  },
  stagingArea: { name: 'Staging area', iconKey: 'flag', color: '#4F6E2C', category: 'event' },
  shelter: {
    name: 'Shelter',
    iconKey: 'tent',
    color: '#6B3FA0',
    fields: {
      properties: {
        open: { type: 'boolean', title: 'Open' },
        beds: { type: 'integer', title: 'Beds', minimum: 0 },
      },
    },
  },
  defibrillator: {
    name: 'Defibrillator',
    iconKey: 'heartbeat',
    color: '#2F6B45',
    fields: {
      properties: {
        whereKept: { type: 'string', title: 'Where it is kept' },
        padsExpireOn: { type: 'string', format: 'date', title: 'Pads expire' },
      },
    },
  },
  hospital: {
    name: 'Hospital',
    iconKey: 'hospital',
    color: '#1B5FA8',
    fields: { properties: { diverting: { type: 'boolean', title: 'On diversion' } } },
  },
  spill: {
    ...HAZARD,
    name: 'Hazardous spill',
    iconKey: 'biohazard',
    hazardRadiusM: 100,
    hazardAdvice: 'Stay upwind and uphill. Do not touch the material.',
  },
} satisfies Record<string, z.input<typeof newObjectTypeSchema>>;

export type StarterKey = keyof typeof starterTypes;

const STARTER_SETS: Record<Discipline, StarterKey[]> = {
  fire: ['hydrant', 'preplan', 'gasLeak', 'unsafeBuilding', 'spill', 'stagingArea'],
  police: ['roadblock', 'gathering', 'threat', 'stagingArea'],
  ems: ['defibrillator', 'hospital', 'spill', 'stagingArea'],
  public_works: ['signal', 'drain', 'pothole', 'fallenTree', 'flooding'],
  utilities: ['valve', 'gasMain', 'downedWire', 'gasLeak'],
  other: ['shelter', 'stagingArea', 'gathering', 'unsafeBuilding'],
};

function starterTypeIn(language: Language, key: StarterKey): NewObjectType {
  const translate = (english: string): string => starterWording[language][english] ?? english;
  const type = newObjectTypeSchema.parse(starterTypes[key]);
  type.name = translate(type.name);
  type.hazardAdvice &&= translate(type.hazardAdvice);
  for (const field of Object.values(type.fields.properties)) {
    field.title &&= translate(field.title);
    field.enum &&= field.enum.map(translate);
  }
  return type;
}

/** The types of a discipline's starter set that a department lacks, by name in any language. */
export function missingStarterTypes(
  discipline: Discipline,
  names: string[],
  language: Language,
): NewObjectType[] {
  const taken = names.map((name) => name.toLowerCase());
  const isTaken = (key: StarterKey): boolean =>
    languageSchema.options.some((each) =>
      taken.includes(starterTypeIn(each, key).name.toLowerCase()),
    );
  return STARTER_SETS[discipline]
    .filter((key) => !isTaken(key))
    .map((key) => starterTypeIn(language, key));
}
