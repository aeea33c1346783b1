export type KeepAwakeAdapter = object;
