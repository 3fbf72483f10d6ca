export type Credentials = { userId: string; token: string };

/** An account that has signed out. Its token is kept to revoke it, and to learn of a deletion. */
export type FormerAccount = Credentials & { hasDatabase: boolean };

export type CredentialStore = {
  /** Rejects when the store cannot be read, which is not the same as being signed out. */
  load: () => Promise<Credentials | null>;
  save: (credentials: Credentials) => Promise<void>;
  clear: () => Promise<void>;
  loadFormerAccounts: () => Promise<FormerAccount[]>;
  saveFormerAccounts: (accounts: FormerAccount[]) => Promise<void>;
};
