import type { LinkService } from "@spindrift/mobile/src/services/links";

export type FakeLinks = LinkService & { openUrl: (url: string) => void };

/** A URL that is opened before the app has subscribed stands for the launch URL. */
export function createFakeLinks(): FakeLinks {
  const listeners = new Set<(url: string) => void>();
  let launchUrl: string | null = null;
  return {
    createUrl: (path) => `spindrift://${path}`,
    subscribe: (listener) => {
      listeners.add(listener);
      if (launchUrl) listener(launchUrl);
      launchUrl = null;
      return () => void listeners.delete(listener);
    },
    openUrl: (url) => {
      if (listeners.size === 0) launchUrl = url;
      for (const listener of listeners) listener(url);
    },
  };
}
