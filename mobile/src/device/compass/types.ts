export type CompassAdapter = object;
