import { HeatmapLayer, Image, Images, LineLayer, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import type { Position } from "@spindrift/domain";
import { type ReactElement, useMemo } from "react";

import { MapPinIcon, SELECTED_PIN_SCALE } from "../../components/map/MapPinIcon";
import { createRouteSegments } from "../../components/map/routeSegments";
import { HEAT_RADIUS, ROUTE_WIDTH } from "../../components/map/VectorMapLayers";
import type { MapPinKind, MapViewProps } from "../../services/map";
import { MAP_COLORS } from "../../theme/mapColors";

const PIN_KINDS: MapPinKind[] = ["landed", "bailed", "spot"];

export function toCoordinates({ lat, lon }: Position): [number, number] {
  return [lon, lat];
}

function createPointFeature(position: Position, properties: object): GeoJSON.Feature {
  const geometry: GeoJSON.Point = { type: "Point", coordinates: toCoordinates(position) };
  return { type: "Feature", properties, geometry };
}

function createCollection(features: GeoJSON.Feature[]): GeoJSON.FeatureCollection {
  return { type: "FeatureCollection", features };
}

export function RouteSource({ route }: Pick<MapViewProps, "route">): ReactElement {
  const shape = useMemo(
    () =>
      createCollection(
        createRouteSegments(route ?? []).map(({ color, positions }) => ({
          type: "Feature",
          properties: { color },
          geometry: { type: "LineString", coordinates: positions.map(toCoordinates) },
        })),
      ),
    [route],
  );
  return (
    // The default tolerance drops short segments at low zoom, which leaves holes in the line.
    <ShapeSource id="route" shape={shape} tolerance={0}>
      <LineLayer
        id="route-line"
        style={{
          lineColor: ["get", "color"],
          lineWidth: ROUTE_WIDTH,
          lineCap: "round",
          lineJoin: "round",
        }}
      />
    </ShapeSource>
  );
}

export function HeatSource({ heatPoints = [] }: Pick<MapViewProps, "heatPoints">): ReactElement {
  const features = heatPoints.map((point) => createPointFeature(point, { weight: point.weight }));
  const { none, low, medium, high } = MAP_COLORS.heat;
  return (
    <ShapeSource id="heat" shape={createCollection(features)}>
      <HeatmapLayer
        id="heat-density"
        style={{
          heatmapWeight: ["get", "weight"],
          heatmapRadius: HEAT_RADIUS,
          // biome-ignore format: one stop per pair.
          heatmapColor: ["interpolate", ["linear"], ["heatmap-density"], 0, none, 0.2, low, 0.6, medium, 1, high],
        }}
      />
    </ShapeSource>
  );
}

/** Pins are a style layer, not marker views: a session can have thousands, and snapshots omit views. */
export function PinSource({
  pins = [],
  selectedPinId,
  onPinPress,
}: Pick<MapViewProps, "pins" | "selectedPinId" | "onPinPress">): ReactElement {
  const features = pins.map((pin) =>
    createPointFeature(pin, {
      pinId: pin.id,
      kind: pin.kind,
      caption: pin.caption ?? "",
      scale: pin.id === selectedPinId ? SELECTED_PIN_SCALE : 1,
    }),
  );
  return (
    <>
      <Images>
        {PIN_KINDS.map((kind) => (
          <Image key={kind} name={kind}>
            <MapPinIcon kind={kind} />
          </Image>
        ))}
      </Images>
      <ShapeSource
        id="pins"
        shape={createCollection(features)}
        onPress={({ features: [feature] }) => onPinPress?.(feature?.properties?.pinId)}
      >
        <SymbolLayer
          id="pin-icons"
          style={{
            iconImage: ["get", "kind"],
            iconSize: ["get", "scale"],
            iconAllowOverlap: true,
            symbolSortKey: ["get", "scale"],
            textField: ["get", "caption"],
            textOptional: true,
            textAnchor: "top",
            textOffset: [0, 1.6],
            textSize: 13,
            textColor: MAP_COLORS.outline,
            textHaloColor: MAP_COLORS.ink,
            textHaloWidth: 1.5,
          }}
        />
      </ShapeSource>
    </>
  );
}
