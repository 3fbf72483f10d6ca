export type LinkService = {
  /** The URL that opens the app at `path`. */
  createUrl: (path: string) => string;
  /** Opens `url` in the system browser. Rejects if no installed app handles it. */
  openInBrowser: (url: string) => Promise<void>;
  /** Calls `listener` with the launch URL, if any, and each later one. Returns the unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
};
