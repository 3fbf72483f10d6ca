export const sessionsStrings = {} as const;
