export const plannerStrings = {} as const;
