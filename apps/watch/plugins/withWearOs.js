const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withGradleProperties,
  withPlugins,
} = require("expo/config-plugins");

/** Wear OS 4. */
const MIN_SDK_VERSION = "33";
const BLACK_BACKGROUND = { name: "android:windowBackground", value: "@android:color/black" };

function withWatchManifest(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest["uses-feature"] = ["android.hardware.type.watch", "android.hardware.bluetooth_le"].map(
      (name) => ({ $: { "android:name": name, "android:required": "true" } }),
    );
    // The watch opens no links, but prebuild applies expo-dev-client's plugin, which adds a filter.
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity["intent-filter"] = activity["intent-filter"].filter(({ action }) =>
      action.some(({ $ }) => $["android:name"] === "android.intent.action.MAIN"),
    );
    // Pairing needs the phone app.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      "com.google.android.wearable.standalone",
      "false",
    );
    return manifestConfig;
  });
}

function withThemeItem(config, { theme, name, value }) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: { name: theme },
      name,
      value,
    });
    return stylesConfig;
  });
}

function withMinSdkVersion(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "android.minSdkVersion",
      MIN_SDK_VERSION,
    );
    return gradleConfig;
  });
}

module.exports = (config) =>
  withPlugins(config, [
    withWatchManifest,
    withMinSdkVersion,
    // Water on the display would otherwise swipe the app away during a ride.
    [withThemeItem, { theme: "AppTheme", name: "android:windowSwipeToDismiss", value: "false" }],
    [withThemeItem, { theme: "AppTheme", ...BLACK_BACKGROUND }],
    // Replaces the template's placeholder image. The system draws the launcher icon over it.
    [withThemeItem, { theme: "Theme.App.SplashScreen", ...BLACK_BACKGROUND }],
  ]);
