import type { Role } from '@muster/domain/accounts/roles';

const CITY = { organization: 'Cedar Bend', kind: 'city' } as const;

export const demoDepartments = {
  fire: { ...CITY, name: 'Fire', discipline: 'fire' },
  police: { ...CITY, name: 'Police', discipline: 'police' },
  works: { ...CITY, name: 'Public Works', discipline: 'public_works' },
  utilities: { ...CITY, name: 'Utilities', discipline: 'utilities' },
  sheriff: {
    organization: 'Prairie County',
    kind: 'county',
    name: 'Sheriff',
    discipline: 'police',
  },
} as const;

export type DepartmentKey = keyof typeof demoDepartments;

export interface DemoAccount {
  name: string;
  email: string;
  role: Role;
  department?: DepartmentKey;
}

function account(name: string, role: Role, department?: DepartmentKey): DemoAccount {
  const domain = department === 'sheriff' ? 'prairiecounty.test' : 'cedarbend.test';
  return { name, role, department, email: `${name.toLowerCase().replaceAll(' ', '-')}@${domain}` };
}

/** Each department's admin comes before its other members. */
export const demoAccounts = {
  fireAdmin: account('Fire admin', 'admin', 'fire'),
  fireDispatch: account('Fire dispatch', 'dispatcher', 'fire'),
  engine4: account('Engine 4', 'responder', 'fire'),
  ladder2: account('Ladder 2', 'responder', 'fire'),
  policeAdmin: account('Police admin', 'admin', 'police'),
  policeDispatch: account('Police dispatch', 'dispatcher', 'police'),
  patrol12: account('Patrol 12', 'responder', 'police'),
  patrol7: account('Patrol 7', 'responder', 'police'),
  worksAdmin: account('Works admin', 'admin', 'works'),
  worksDispatch: account('Works dispatch', 'dispatcher', 'works'),
  streetCrew1: account('Street crew 1', 'responder', 'works'),
  utilitiesAdmin: account('Utilities admin', 'admin', 'utilities'),
  utilitiesDispatch: account('Utilities dispatch', 'dispatcher', 'utilities'),
  gasCrew2: account('Gas crew 2', 'responder', 'utilities'),
  sheriffAdmin: account('Sheriff admin', 'admin', 'sheriff'),
  deputy3: account('Deputy 3', 'responder', 'sheriff'),
  resident: account('Resident', 'resident'),
};

export type AccountKey = keyof typeof demoAccounts;
