export const briefingStrings = {} as const;
