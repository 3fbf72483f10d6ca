// Expo transpiles only this file, so the app's configuration is loaded through tsx.
import "tsx/cjs";

import { createAppConfig } from "@spindrift/mobile/app.config";
import type { ExpoConfig } from "expo/config";

const appConfig = createAppConfig();

/** The app under another id, allowed to reach the development server over HTTP on the LAN. */
const config: ExpoConfig = {
  ...appConfig,
  name: "Spindrift Dev",
  slug: "spindrift-dev",
  ios: {
    ...appConfig.ios,
    bundleIdentifier: `${appConfig.ios?.bundleIdentifier}.dev`,
    infoPlist: {
      ...appConfig.ios?.infoPlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: { ...appConfig.android, package: `${appConfig.android?.package}.dev` },
};

export default config;
