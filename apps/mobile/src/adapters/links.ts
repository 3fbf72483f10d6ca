import * as Linking from "expo-linking";

import type { LinkService } from "../services/links";

export const linkService: LinkService = {
  createUrl: (path) => Linking.createURL(path),
  openInBrowser: async (url) => {
    await Linking.openURL(url);
  },
  subscribe: (listener) => {
    const launchUrl = Linking.getLinkingURL();
    // Android keeps it when it recreates the screen, which would open the link again.
    Linking.clearInitialURL();
    if (launchUrl) listener(launchUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
