export const analyticsStrings = {} as const;
