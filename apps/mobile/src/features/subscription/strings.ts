export const subscriptionStrings = {} as const;
