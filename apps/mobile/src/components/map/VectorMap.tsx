import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import type { MapViewProps } from "../../services/map";
import { MAP_COLORS } from "../../theme/mapColors";
import { CenterPin } from "./CenterPin";
import { layOutCaptions } from "./captionLayout";
import { useMapViewport } from "./useMapViewport";
import { listCoveredAreas, PinButton, PinCaption, ZoomButtons } from "./VectorMapControls";
import { GridLayer, HeatLayer, type MapLayerProps, RouteLayer } from "./VectorMapLayers";
import { projectPosition, type Size, unprojectPoint } from "./viewport";

/** Drawn at this size until the first layout. */
const INITIAL_SIZE: Size = { width: 360, height: 360 };

type VectorMapProps = MapViewProps & { Background: ComponentType<MapLayerProps & MapViewProps> };

/** A map drawn in SVG over `Background`. It needs no tiles and no network. */
export function VectorMap({ Background, ...props }: VectorMapProps): ReactElement {
  const { pins = [], selectedPinId, mode = "interactive", style = { flex: 1 } } = props;
  const [size, setSize] = useState<Size | null>(null);
  const { viewport, panHandlers, changeZoom } = useMapViewport(props, size ?? INITIAL_SIZE);
  const isInteractive = mode === "interactive";
  const bottomInset = props.bottomInset ?? 0;
  const captions = layOutCaptions(pins, viewport, listCoveredAreas(viewport, bottomInset));

  const hasLayout = size !== null;
  const reportReady = useEffectEvent(() => props.onReady?.());
  useEffect(() => {
    if (hasLayout) reportReady();
  }, [hasLayout]);

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    props.onPress?.(
      unprojectPoint(viewport, { x: nativeEvent.locationX, y: nativeEvent.locationY }),
    );
  }

  // The selected pin comes last, so that it is drawn on top.
  const orderedPins = [...pins].sort(
    (a, b) => Number(a.id === selectedPinId) - Number(b.id === selectedPinId),
  );

  return (
    <View
      {...panHandlers}
      testID="map"
      pointerEvents={isInteractive ? "auto" : "none"}
      style={[{ overflow: "hidden", backgroundColor: MAP_COLORS.water }, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <View
        accessible
        role="img"
        aria-label={props.accessibilityLabel}
        pointerEvents="box-only"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handlePress}
      >
        <Svg width={viewport.width} height={viewport.height}>
          <Background {...props} viewport={viewport} />
          <HeatLayer viewport={viewport} heatPoints={props.heatPoints} />
          <RouteLayer viewport={viewport} route={props.route} />
        </Svg>
      </View>
      {orderedPins.map((pin) => (
        <PinButton
          key={pin.id}
          pin={pin}
          point={projectPosition(viewport, pin)}
          isSelected={pin.id === selectedPinId}
          onPress={() => props.onPinPress?.(pin.id)}
        />
      ))}
      {captions.map(({ pinId, text, bounds }) => (
        <PinCaption key={pinId} text={text} bounds={bounds} />
      ))}
      {props.hasCenterPin ? <CenterPin /> : null}
      {isInteractive ? <ZoomButtons bottomInset={bottomInset} onZoom={changeZoom} /> : null}
    </View>
  );
}

/** What a map shows when its imagery is unavailable. */
export function MapWithoutTiles(props: MapViewProps): ReactElement {
  const reportLoadError = useEffectEvent(() => props.onLoadError?.());
  useEffect(() => {
    reportLoadError();
  }, []);
  return <VectorMap {...props} Background={GridLayer} />;
}
