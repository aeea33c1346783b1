/** The built-in marker glyphs, by their Phosphor names. */
export const builtInIconKeys = [
  'ambulance',
  'barricade',
  'biohazard',
  'bridge',
  'broadcast',
  'buildings',
  'calendar-star',
  'car',
  'chat-circle-text',
  'crosshair',
  'dog',
  'drone',
  'drop',
  'factory',
  'fire',
  'fire-extinguisher',
  'fire-truck',
  'first-aid-kit',
  'flag',
  'flame',
  'gas-can',
  'gauge',
  'graduation-cap',
  'heartbeat',
  'hospital',
  'house',
  'key',
  'lightbulb',
  'lightning',
  'map-pin',
  'paint-brush',
  'pipe',
  'plug',
  'police-car',
  'radioactive',
  'road-horizon',
  'security-camera',
  'shield',
  'siren',
  'snowflake',
  'tent',
  'traffic-cone',
  'traffic-signal',
  'trash',
  'tree',
  'truck',
  'users-three',
  'warning',
  'waves',
  'wind',
  'wrench',
] as const;

export type BuiltInIconKey = (typeof builtInIconKeys)[number];

export function isBuiltInIcon(key: string): key is BuiltInIconKey {
  return builtInIconKeys.some((builtIn) => builtIn === key);
}

/** Any other name draws as the built-in icon that one of its words names, or else as a pin. */
export function nearestBuiltInIcon(key: string): BuiltInIconKey {
  return [key, ...key.split('-')].find(isBuiltInIcon) ?? 'map-pin';
}
