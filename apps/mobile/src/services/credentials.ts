export type Credentials = { userId: string; token: string };

export type CredentialStore = {
  /** Rejects when the store cannot be read, which is not the same as being signed out. */
  load: () => Promise<Credentials | null>;
  save: (credentials: Credentials) => Promise<void>;
  clear: () => Promise<void>;
};
