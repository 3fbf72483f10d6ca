const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withGradleProperties,
  withPlugins,
} = require("expo/config-plugins");

/** Wear OS 4. */
const MIN_SDK_VERSION = "33";

function withWatchManifest(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest["uses-feature"] = ["android.hardware.type.watch", "android.hardware.bluetooth_le"].map(
      (name) => ({ $: { "android:name": name, "android:required": "true" } }),
    );
    // Prebuild applies expo-dev-client's plugin whenever a workspace has installed it.
    AndroidConfig.Scheme.removeScheme(`exp+${config.slug}`, manifestConfig.modResults);
    // Pairing needs the phone app.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      "com.google.android.wearable.standalone",
      "false",
    );
    return manifestConfig;
  });
}

function withThemeItem(config, { name, value }) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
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
    [withThemeItem, { name: "android:windowSwipeToDismiss", value: "false" }],
    [withThemeItem, { name: "android:windowBackground", value: "@android:color/black" }],
  ]);
