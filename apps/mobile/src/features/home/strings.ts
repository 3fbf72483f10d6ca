export const homeStrings = {} as const;
