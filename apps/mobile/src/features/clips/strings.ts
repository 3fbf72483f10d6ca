export const clipsStrings = {} as const;
