import type { SecretsAdapter } from '@/device/secrets/types';

export interface TestSecrets extends SecretsAdapter {
  values: Map<string, string>;
  isLocked: boolean;
}

export function createTestSecrets(): TestSecrets {
  const values = new Map<string, string>();
  const secrets: TestSecrets = {
    values,
    isLocked: false,
    async read(key) {
      if (secrets.isLocked) throw new Error('The keychain is locked');
      return values.get(key) ?? null;
    },
    write: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
  return secrets;
}
