export type CrashReporter = {
  /** Never throws. */
  reportError: (error: unknown) => void;
};
