export const conditionsStrings = {} as const;
