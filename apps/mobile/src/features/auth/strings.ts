export const authStrings = {} as const;
