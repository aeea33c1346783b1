import { createStore, type StoreApi } from 'zustand';
import type { Device } from '@/device/device';
import { keysUnder, readJson, removeUnder } from './storageKeys';

export interface StoreDefinition<State extends object> {
  name: string;
  /**
   * `memory` lasts until the app closes or the user signs out, `user` is saved until they sign
   * out, and `phone` is saved for good.
   */
  keep: 'memory' | 'user' | 'phone';
  initial: State;
}

const PREFIX = 'saved/1/';

function keyOf({ keep, name }: StoreDefinition<object>): string {
  return `${PREFIX}${keep}/${name}`;
}

/** Makes each feature's zustand store on first use, saves it, and clears it at sign-out. */
export class Stores {
  private saved = new Map<string, object>();
  private readonly open = new Map<StoreDefinition<object>, StoreApi<object>>();

  constructor(private readonly device: Pick<Device, 'storage' | 'reportError'>) {}

  /** Screens and tasks wait for this. A store that a service opened earlier is filled now. */
  async load(): Promise<void> {
    const { storage } = this.device;
    this.saved = await readJson(storage, await keysUnder(storage, PREFIX));
    for (const [definition, store] of this.open) {
      const saved = this.saved.get(keyOf(definition));
      if (saved) store.setState(saved);
    }
  }

  get<State extends object>(definition: StoreDefinition<State>): StoreApi<State> {
    const store = this.open.get(definition) ?? this.create(definition);
    return store as StoreApi<State>;
  }

  async forgetUser(): Promise<void> {
    const userPrefix = `${PREFIX}user/`;
    this.saved = new Map([...this.saved].filter(([key]) => !key.startsWith(userPrefix)));
    for (const [{ keep, initial }, store] of this.open) {
      if (keep !== 'phone') store.setState(initial, true);
    }
    await removeUnder(this.device.storage, userPrefix);
  }

  private create(definition: StoreDefinition<object>): StoreApi<object> {
    const { storage, reportError } = this.device;
    const key = keyOf(definition);
    const store = createStore<object>(() => ({ ...definition.initial, ...this.saved.get(key) }));
    if (definition.keep !== 'memory') {
      store.subscribe((state) => storage.setItem(key, JSON.stringify(state)).catch(reportError));
    }
    this.open.set(definition, store);
    return store;
  }
}
