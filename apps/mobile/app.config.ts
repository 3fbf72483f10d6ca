import path from "node:path";

import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  IOSConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withInfoPlist,
} from "expo/config-plugins";

const APPLICATION_ID = "app.spindrift";
const NAVY = "#07202E";
const TEAL = "#12B5A5";

const LOCATION_REASON =
  "Spindrift uses your location to record your route, pin your tricks and show conditions where you are.";
const BACKGROUND_LOCATION_REASON =
  "Spindrift keeps recording your session while your phone is locked or in a pouch.";
// App Store Connect rejects a binary without it, because expo-location links Core Motion.
const MOTION_REASON = "Spindrift does not read your motion or fitness activity.";
// Without it, "Save Image" in the share sheet crashes the app.
const SAVE_IMAGE_REASON = "Spindrift saves your session’s story image to your photos.";

/** Libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  // The system photo picker needs no storage permission.
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // Launcher badge counts, from expo-notifications.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Apple's names for what the server stores with an account. docs/release.md maps them to features. */
const ACCOUNT_DATA_TYPES = [
  "DeviceID",
  "EmailAddress",
  "EmailsOrTextMessages",
  "Fitness",
  "Health",
  "Name",
  "OtherUserContent",
  "PhotosorVideos",
  "PreciseLocation",
  "PurchaseHistory",
  "UserID",
];
const CRASH_REPORT_DATA_TYPES = ["CrashData", "OtherDiagnosticData"];

/** Apple's reason codes. Each one limits the API to the app's own files, settings and timers. */
const REASON_BY_API_CATEGORY = {
  DiskSpace: "E174.1",
  FileTimestamp: "C617.1",
  SystemBootTime: "35F9.1",
  UserDefaults: "CA92.1",
};

const privacyManifests: NonNullable<ExpoConfig["ios"]>["privacyManifests"] = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASON_BY_API_CATEGORY).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
  NSPrivacyCollectedDataTypes: [...ACCOUNT_DATA_TYPES, ...CRASH_REPORT_DATA_TYPES].map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: ACCOUNT_DATA_TYPES.includes(type),
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
};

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
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      NSPhotoLibraryAddUsageDescription: SAVE_IMAGE_REASON,
    },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: getAssetPath("adaptive-icon.png"),
      // A themed icon uses only the alpha channel.
      monochromeImage: getAssetPath("adaptive-icon.png"),
      backgroundColor: NAVY,
    },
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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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
        motionUsagePermission: MOTION_REASON,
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
    // The text is English, and Android would mirror the layout on a right-to-left phone.
    ["expo-localization", { supportsRTL: false }],
    "@react-native-community/datetimepicker",
    "@rnmapbox/maps",
    "expo-apple-authentication",
    "expo-sqlite",
    "expo-video",
    "expo-web-browser",
    "react-native-compressor",
    // It uploads source maps and debug symbols, and fails a release build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
  ],
};

// The Bluetooth plugin declares the location permissions again with a maximum SDK version, and
// Google Play rejects conflicting declarations.
const withoutDuplicatePermissions: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (modConfig) => {
    delete modConfig.modResults.manifest["uses-permission-sdk-23"];
    return modConfig;
  });

// react-native-compressor depends on two MP3 codecs, which only its audio API loads. They are under
// the GPL and the LGPL, and the `allowBackup="true"` of TAndroidLame fails the manifest merge.
const withoutMp3Codecs: ConfigPlugin = (expoConfig) =>
  withAppBuildGradle(expoConfig, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "without-mp3-codecs",
      src: modConfig.modResults.contents,
      newSrc: [
        "configurations.configureEach {",
        '    exclude group: "com.github.kaushik-naik", module: "TAndroidLame"',
        '    exclude group: "javazoom", module: "jlayer"',
        "}",
      ].join("\n"),
      anchor: /^dependencies \{/,
      offset: 0,
      comment: "//",
    }).contents;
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
  return withoutBackgroundFetch(withoutMp3Codecs(withoutDuplicatePermissions({ ...config })));
}

export default withoutDevelopmentClient(createAppConfig());
