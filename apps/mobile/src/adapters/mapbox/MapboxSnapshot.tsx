import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, Platform, StyleSheet, View } from "react-native";

import { MapCaption } from "../../components/map/VectorMapControls";

/** The drawable resource that Mapbox's Android SDK shows on its maps. */
const ANDROID_LOGO = { uri: "mapbox_logo_icon", width: 86, height: 21 };

type MapboxSnapshotProps = {
  uri: string;
  /** The distance of the logo and the attribution from the bottom edge. */
  bottom: number;
  onLoad: (() => void) | undefined;
  onError: () => void;
};

/** An image of a map, with the logo and attribution that Mapbox's terms require. */
export function MapboxSnapshot({
  uri,
  bottom,
  onLoad,
  onError,
}: MapboxSnapshotProps): ReactElement {
  const { t } = useTranslation("recording");
  return (
    <>
      <Image
        testID="map-snapshot"
        source={{ uri }}
        style={StyleSheet.absoluteFill}
        fadeDuration={0}
        onLoad={onLoad}
        onError={onError}
      />
      {/* A snapshot includes the logo on iOS, and only the map's surface on Android. */}
      {Platform.OS === "android" && (
        <View className="absolute left-2" style={{ bottom }}>
          <Image testID="map-logo" source={ANDROID_LOGO} resizeMode="contain" fadeDuration={0} />
        </View>
      )}
      <View className="absolute right-2" style={{ bottom }}>
        <MapCaption text={t("map.attribution")} />
      </View>
    </>
  );
}
