import { Camera, type CameraStop, type MapState, MapView, StyleURL } from "@rnmapbox/maps";
import type { Position } from "@spindrift/domain";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CenterPin } from "../../components/map/CenterPin";
import { MapWithoutTiles } from "../../components/map/VectorMap";
import { MAX_ZOOM, MIN_ZOOM } from "../../components/map/viewport";
import type { MapCamera, MapViewProps } from "../../services/map";
import { moveToTemporaryDirectory } from "../temporaryFiles";
import { HeatSource, PinSource, RouteSource, toCoordinates } from "./MapboxLayers";
import { MapboxSnapshot } from "./MapboxSnapshot";

const CAMERA_ANIMATION_MS = 400;
const ORNAMENT_MARGIN = 8;

function toCameraStop(camera: MapCamera): CameraStop {
  if ("center" in camera) {
    return { centerCoordinate: toCoordinates(camera.center), zoomLevel: camera.zoom };
  }
  const { bounds, padding } = camera;
  return {
    bounds: { ne: [bounds.east, bounds.north], sw: [bounds.west, bounds.south] },
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
  };
}

/** Mapbox reports longitudes past 180 degrees after a pan across the antimeridian. */
function toPosition([lon = 0, lat = 0]: GeoJSON.Position): Position {
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}

export function MapboxMapView(props: MapViewProps): ReactElement {
  const { mode = "interactive", style = { flex: 1 }, bottomInset = 0 } = props;
  const mapRef = useRef<MapView>(null);
  const isLoadedRef = useRef(false);
  const isMovedByRiderRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [snapshotUri, setSnapshotUri] = useState<string | null>(null);

  // Camera moves whenever a prop's identity changes, so the stop changes only with its value.
  const [cameraStop, setCameraStop] = useState(() => toCameraStop(props.camera));
  if (JSON.stringify(cameraStop) !== JSON.stringify(toCameraStop(props.camera))) {
    setCameraStop(toCameraStop(props.camera));
  }

  // view-shot captures Android's map surface blank, so an image of the map covers it.
  function takeSnapshot(): void {
    mapRef.current
      ?.takeSnap(true)
      // The image shows the route. On iOS it is written to Documents, which no sign-out clears.
      .then(moveToTemporaryDirectory)
      .then(setSnapshotUri, () => setHasFailed(true));
  }

  function handleLoad(): void {
    isLoadedRef.current = true;
    if (mode === "snapshot") takeSnapshot();
    else props.onReady?.();
  }

  function handleIdle({ properties }: MapState): void {
    if (isMovedByRiderRef.current) props.onCenterChange?.(toPosition(properties.center));
    isMovedByRiderRef.current = false;
  }

  if (hasFailed) return <MapWithoutTiles {...props} />;

  const bottom = bottomInset + ORNAMENT_MARGIN;
  return (
    <View
      style={[{ overflow: "hidden" }, style]}
      pointerEvents={mode === "interactive" ? "auto" : "none"}
    >
      <MapView
        ref={mapRef}
        accessibilityLabel={props.accessibilityLabel}
        style={StyleSheet.absoluteFill}
        styleURL={StyleURL.Satellite}
        // A surface view ignores rounded corners and screen transitions on Android.
        surfaceView={false}
        requestDisallowInterceptTouchEvent
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}
        logoPosition={{ bottom, left: ORNAMENT_MARGIN }}
        attributionPosition={{ bottom, right: ORNAMENT_MARGIN }}
        onPress={({ geometry }) => props.onPress?.(toPosition(geometry.coordinates))}
        onCameraChanged={({ gestures }) => {
          isMovedByRiderRef.current ||= gestures.isGestureActive;
        }}
        onMapIdle={handleIdle}
        onDidFinishLoadingMap={handleLoad}
        // After the first load, an error is one missing tile and the map stays usable.
        onMapLoadingError={() => setHasFailed(!isLoadedRef.current)}
      >
        <Camera
          {...cameraStop}
          defaultSettings={cameraStop}
          animationDuration={mode === "interactive" ? CAMERA_ANIMATION_MS : 0}
          minZoomLevel={MIN_ZOOM}
          maxZoomLevel={MAX_ZOOM}
        />
        <HeatSource heatPoints={props.heatPoints} />
        <RouteSource route={props.route} />
        <PinSource
          pins={props.pins}
          selectedPinId={props.selectedPinId}
          onPinPress={props.onPinPress}
        />
      </MapView>
      {props.hasCenterPin ? <CenterPin /> : null}
      {snapshotUri ? (
        <MapboxSnapshot
          uri={snapshotUri}
          bottom={bottom}
          onLoad={props.onReady}
          onError={() => setHasFailed(true)}
        />
      ) : null}
    </View>
  );
}
