// Fire owns the object, and "shared" means with Police. Utilities is a third department of the city.
// prettier-ignore
const TABLE = [
  // viewer             role          department   department  shared   public    may change
  ['engine4',           'responder',  'fire',      'whole',    'whole', 'whole',  false],
  ['fireDispatch',      'dispatcher', 'fire',      'whole',    'whole', 'whole',  true],
  ['fireAdmin',         'admin',      'fire',      'whole',    'whole', 'whole',  true],
  ['patrol12',          'responder',  'police',    'none',     'whole', 'public', false],
  ['policeDispatch',    'dispatcher', 'police',    'none',     'whole', 'public', false],
  ['policeAdmin',       'admin',      'police',    'none',     'whole', 'public', false],
  ['gasCrew2',          'responder',  'utilities', 'none',     'none',  'public', false],
  ['utilitiesDispatch', 'dispatcher', 'utilities', 'none',     'none',  'public', false],
  ['utilitiesAdmin',    'admin',      'utilities', 'none',     'none',  'public', false],
  ['deputy3',           'responder',  'sheriff',   'none',     'none',  'public', false],
  ['sheriffAdmin',      'admin',      'sheriff',   'none',     'none',  'public', false],
  ['resident',          'resident',   null,        'none',     'none',  'public', false],
];

export const visibilityCases = TABLE.flatMap(([viewer, role, department, ...outcomes]) =>
  ['department', 'shared', 'public'].map((visibility, column) => ({
    viewer,
    role,
    department,
    visibility,
    sees: outcomes[column],
    mayChange: outcomes[3],
  })),
);

/** Which view of an object someone was given. */
export function viewOf(object) {
  if (!object) return 'none';
  return 'createdBy' in object ? 'whole' : 'public';
}
