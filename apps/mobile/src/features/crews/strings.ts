export const crewsStrings = {} as const;
