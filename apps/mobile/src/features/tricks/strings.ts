export const tricksStrings = {} as const;
