export const moderationStrings = {} as const;
