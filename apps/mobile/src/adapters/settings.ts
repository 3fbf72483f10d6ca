export type Settings = {
  apiUrl: string;
  mapboxToken: string | undefined;
  sentryDsn: string | undefined;
};

/** Expo inlines each `EXPO_PUBLIC_` variable when it bundles. */
export function readSettings(): Settings {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built.");
  return {
    apiUrl: apiUrl.replace(/\/+$/, ""),
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
}
