import type { StoreDefinition } from './stores';

export type Units = 'metric' | 'imperial';

export interface Preferences {
  units: Units;
  appearance: 'system' | 'light' | 'dark';
}

export const preferencesStore: StoreDefinition<Preferences> = {
  name: 'preferences',
  keep: 'phone',
  initial: { units: 'metric', appearance: 'system' },
};
