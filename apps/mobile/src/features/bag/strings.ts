export const bagStrings = {} as const;
