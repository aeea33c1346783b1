export type Tags = Partial<Record<string, string>>;

export interface Driving {
  name: string;
  /** Relative to the order of the way's nodes. */
  direction: 'both' | 'forward' | 'backward';
  speedKph: number;
}

/** `flow` is the share of the speed limit that is left after signals, junctions and traffic. */
const ROAD_CLASSES = new Map([
  ['motorway', { limitKph: 105, flow: 0.85 }],
  ['motorway_link', { limitKph: 60, flow: 0.7 }],
  ['trunk', { limitKph: 80, flow: 0.75 }],
  ['trunk_link', { limitKph: 50, flow: 0.7 }],
  ['primary', { limitKph: 55, flow: 0.7 }],
  ['primary_link', { limitKph: 40, flow: 0.65 }],
  ['secondary', { limitKph: 50, flow: 0.68 }],
  ['secondary_link', { limitKph: 40, flow: 0.6 }],
  ['tertiary', { limitKph: 45, flow: 0.62 }],
  ['tertiary_link', { limitKph: 40, flow: 0.55 }],
  ['unclassified', { limitKph: 40, flow: 0.6 }],
  ['residential', { limitKph: 40, flow: 0.55 }],
  ['road', { limitKph: 30, flow: 0.55 }],
  ['living_street', { limitKph: 15, flow: 0.6 }],
  ['service', { limitKph: 20, flow: 0.55 }],
]);

const OPEN_ACCESS = ['yes', 'permissive', 'designated', 'destination', 'customers', 'unknown'];
const KPH_PER_MPH = 1.609;

// The most specific tag decides.
function isOpenToCars(tags: Tags): boolean {
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? 'yes';
  return access.split(';').some((value) => OPEN_ACCESS.includes(value.trim()));
}

function directionOf({ oneway, junction, highway }: Tags): Driving['direction'] {
  if (oneway === '-1' || oneway === 'reverse') return 'backward';
  if (oneway) return ['yes', 'true', '1'].includes(oneway) ? 'forward' : 'both';
  const isImplied = junction === 'roundabout' || junction === 'circular' || highway === 'motorway';
  return isImplied ? 'forward' : 'both';
}

function postedLimitKph({ maxspeed = '' }: Tags): number | undefined {
  const limit = parseFloat(maxspeed) * (maxspeed.includes('mph') ? KPH_PER_MPH : 1);
  return limit > 0 ? limit : undefined;
}

/** How a car may use an OpenStreetMap way, or null when it may not. */
export function drivingOn(tags: Tags): Driving | null {
  const roadClass = ROAD_CLASSES.get(tags.highway ?? '');
  // A reversible road runs each way at hours that the map does not tell.
  const isUsable = tags.area !== 'yes' && tags.oneway !== 'reversible' && isOpenToCars(tags);
  if (!roadClass || !isUsable) return null;
  return {
    name: tags.name ?? tags.ref ?? '',
    direction: directionOf(tags),
    speedKph: (postedLimitKph(tags) ?? roadClass.limitKph) * roadClass.flow,
  };
}
