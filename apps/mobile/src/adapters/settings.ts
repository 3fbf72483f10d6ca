import Constants from "expo-constants";
import { Platform } from "react-native";

export type Settings = {
  apiUrl: string;
  appVersion: string;
  googleClientId: string | undefined;
  mapboxToken: string | undefined;
  sentryDsn: string | undefined;
  termsUrl: string | undefined;
};

/** Expo inlines each `EXPO_PUBLIC_` variable when it bundles. */
export function readSettings(): Settings {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built.");
  return {
    apiUrl: apiUrl.replace(/\/+$/, ""),
    appVersion: Constants.expoConfig?.version ?? "",
    googleClientId: Platform.select({
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    }),
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
  };
}
