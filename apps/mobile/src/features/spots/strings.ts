export const spotsStrings = {} as const;
