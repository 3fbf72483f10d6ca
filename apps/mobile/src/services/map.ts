import type { Bounds, Position, RoutePoint } from "@spindrift/domain";
import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export type MapPadding = { top: number; right: number; bottom: number; left: number };

/** `zoom` is Mapbox's: 2 shows a continent, 10 a coast and 14 a beach. */
export type MapCamera =
  { center: Position; zoom: number } | { bounds: Bounds; padding: MapPadding };

export type MapPinKind = "landed" | "bailed" | "spot";

export type MapPin = Position & {
  id: string;
  kind: MapPinKind;
  accessibilityLabel: string;
  /** Drawn under the pin. */
  caption?: string;
};

/** `weight` is from 0 to 1. */
export type HeatPoint = Position & { weight: number };

export type MapViewProps = {
  accessibilityLabel: string;
  /** The map moves when this value changes. Between changes the rider may pan and zoom. */
  camera: MapCamera;
  /** The map has no size of its own. Defaults to `flex: 1`. */
  style?: StyleProp<ViewStyle>;
  /** From `createDrawnRoute`; coloured by speed. Keep the array's identity stable. */
  route?: readonly RoutePoint[];
  pins?: readonly MapPin[];
  selectedPinId?: string | null;
  heatPoints?: readonly HeatPoint[];
  /** Draws a fixed pin whose position `onCenterChange` reports. */
  hasCenterPin?: boolean;
  /**
   * `interactive` (default) pans, zooms and reports presses. `static` ignores touches. `snapshot`
   * is static and can be captured with react-native-view-shot after `onReady`.
   */
  mode?: "interactive" | "static" | "snapshot";
  /** How much of the bottom edge other content covers. The attribution stays above it. */
  bottomInset?: number;
  onPinPress?: (pinId: string) => void;
  onPress?: (position: Position) => void;
  /** Called when the rider finishes moving the map. */
  onCenterChange?: (center: Position) => void;
  /** Called when the map is drawn, with or without imagery. */
  onReady?: () => void;
  /** Imagery is unavailable. The route, pins and heat points are drawn on a plain background. */
  onLoadError?: () => void;
};

export type MapService = {
  MapView: ComponentType<MapViewProps>;
  /** Deletes the cached tiles, which show where the rider has been. */
  clearCache: () => Promise<void>;
};
