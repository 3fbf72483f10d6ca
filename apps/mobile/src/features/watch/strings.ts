export const watchStrings = {} as const;
