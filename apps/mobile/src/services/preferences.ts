/** Device settings that belong to no account. The shape is a subset of AsyncStorage's. */
export type PreferenceStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};
