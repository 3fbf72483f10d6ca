import path from "node:path";

import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withAndroidManifest,
  withInfoPlist,
} from "expo/config-plugins";

const APPLICATION_ID = "app.spindrift";
const NAVY = "#07202E";
const TEAL = "#12B5A5";

const LOCATION_REASON =
  "Spindrift uses your location to record your route, pin your tricks and show conditions where you are.";
const BACKGROUND_LOCATION_REASON =
  "Spindrift keeps recording your session while your phone is locked or in a pouch.";

// Absolute, because dev/device extends this configuration from another directory.
function getAssetPath(fileName: string): string {
  return path.join(__dirname, "assets", fileName);
}

const config: ExpoConfig = {
  name: "Spindrift",
  slug: "spindrift",
  scheme: "spindrift",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: getAssetPath("icon.png"),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: getAssetPath("adaptive-icon.png"), backgroundColor: NAVY },
    // Push tokens need it. Without it, chat works while the app is open.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Google's sign-in redirects to the application id. Expo registers that scheme only on iOS.
    intentFilters: [
      { action: "VIEW", category: ["BROWSABLE", "DEFAULT"], data: { scheme: APPLICATION_ID } },
    ],
    // Tracks are private, and the server restores them on a new phone.
    allowBackup: false,
    // expo-task-manager persists its job across reboots and crashes without this permission.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    // The system photo picker needs no storage permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: getAssetPath("splash-icon.png"), imageWidth: 180, backgroundColor: NAVY },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_REASON,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: getAssetPath("notification-icon.png"),
      },
    ],
    [
      "react-native-ble-plx",
      {
        modes: ["central"],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          "Spindrift uses Bluetooth to sync your watch and read your heart-rate sensor.",
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Spindrift opens your library so you can pick a clip or a profile photo.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-notifications", { icon: getAssetPath("notification-icon.png"), color: TEAL }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    "@react-native-community/datetimepicker",
    "@rnmapbox/maps",
    "expo-apple-authentication",
    "expo-localization",
    "expo-sqlite",
    "expo-video",
    "expo-web-browser",
    "react-native-compressor",
  ],
};

// The Bluetooth plugin declares the location permissions again with a maximum SDK version, and
// Google Play rejects conflicting declarations.
const withoutDuplicatePermissions: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (modConfig) => {
    delete modConfig.modResults.manifest["uses-permission-sdk-23"];
    return modConfig;
  });

// expo-task-manager adds the `fetch` mode, but the app's only background task is for location.
const withoutBackgroundFetch: ConfigPlugin = (expoConfig) =>
  withInfoPlist(expoConfig, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return modConfig;
  });

// Prebuild applies expo-dev-client's plugin whenever a workspace has installed it.
const withoutDevelopmentClient: ConfigPlugin = (expoConfig) => {
  const scheme = `exp+${expoConfig.slug}`;
  const configWithAndroidMod = withAndroidManifest(expoConfig, (modConfig) => {
    modConfig.modResults = AndroidConfig.Scheme.removeScheme(scheme, modConfig.modResults);
    return modConfig;
  });
  return withInfoPlist(configWithAndroidMod, (modConfig) => {
    modConfig.modResults = IOSConfig.Scheme.removeScheme(scheme, modConfig.modResults);
    delete modConfig.modResults.NSBonjourServices;
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    return modConfig;
  });
};

/** Config plugins mutate their argument, so each entry point gets its own copy. */
export function createAppConfig(): ExpoConfig {
  return withoutBackgroundFetch(withoutDuplicatePermissions({ ...config }));
}

export default withoutDevelopmentClient(createAppConfig());
