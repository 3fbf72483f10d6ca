export const recordingStrings = {} as const;
