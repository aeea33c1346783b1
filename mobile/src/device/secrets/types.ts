export interface SecretsAdapter {
  /** Rejects while the keychain is unavailable, which says nothing about the secret. */
  read: (key: string) => Promise<string | null>;
  write: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}
