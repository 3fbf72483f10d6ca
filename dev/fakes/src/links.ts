import type { LinkService } from "@spindrift/mobile/src/services/links";
import { createStore, type StoreApi } from "zustand/vanilla";

/** `browserUrl` is the last URL that the app opened in the system browser. */
type LinkState = { browserUrl: string | null };

export type FakeLinks = LinkService & {
  store: StoreApi<LinkState>;
  openUrl: (url: string) => void;
};

/** A URL that is opened before the app has subscribed stands for the launch URL. */
export function createFakeLinks(): FakeLinks {
  const store = createStore<LinkState>(() => ({ browserUrl: null }));
  const listeners = new Set<(url: string) => void>();
  let launchUrl: string | null = null;
  return {
    store,
    createUrl: (path) => `spindrift://${path}`,
    openInBrowser: async (url) => store.setState({ browserUrl: url }),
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
