import { type ReactElement, useId, useMemo } from "react";
import { Circle, Defs, G, Path, RadialGradient, Stop } from "react-native-svg";

import type { MapViewProps } from "../../services/map";
import { MAP_COLORS } from "../../theme/mapColors";
import { createRouteSegments } from "./routeSegments";
import { projectPosition, type Viewport } from "./viewport";

export const HEAT_RADIUS = 28;
export const ROUTE_WIDTH = 2.5;

const GRID_SPACING = 48;
const HEAT_LEVELS = ["low", "medium", "high"] as const;

export type MapLayerProps = { viewport: Viewport };

/** The background without imagery. It moves with the map, so that panning is visible. */
export function GridLayer({ viewport }: MapLayerProps): ReactElement {
  const { width, height } = viewport;
  const origin = projectPosition(viewport, { lat: 0, lon: 0 });
  let path = "";
  for (let x = origin.x % GRID_SPACING; x < width; x += GRID_SPACING) path += `M${x} 0V${height}`;
  for (let y = origin.y % GRID_SPACING; y < height; y += GRID_SPACING) path += `M0 ${y}H${width}`;
  return <Path d={path} stroke={MAP_COLORS.grid} strokeWidth={1} />;
}

export function RouteLayer({
  viewport,
  route,
}: MapLayerProps & Pick<MapViewProps, "route">): ReactElement {
  const segments = useMemo(() => createRouteSegments(route ?? []), [route]);
  const pathsByColor = new Map<string, string>();
  for (const { color, positions } of segments) {
    const points = positions.map((position) => projectPosition(viewport, position));
    const path = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
    pathsByColor.set(color, (pathsByColor.get(color) ?? "") + path);
  }
  return (
    <G fill="none" strokeWidth={ROUTE_WIDTH} strokeLinecap="round" strokeLinejoin="round">
      {[...pathsByColor].map(([color, path]) => (
        <Path key={color} d={path} stroke={color} />
      ))}
    </G>
  );
}

function getHeatLevel(weight: number): (typeof HEAT_LEVELS)[number] {
  if (weight >= 0.6) return "high";
  return weight >= 0.25 ? "medium" : "low";
}

export function HeatLayer({
  viewport,
  heatPoints = [],
}: MapLayerProps & Pick<MapViewProps, "heatPoints">): ReactElement {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        {HEAT_LEVELS.map((level) => (
          <RadialGradient key={level} id={`${gradientId}${level}`}>
            <Stop offset={0} stopColor={MAP_COLORS.heat[level]} stopOpacity={0.9} />
            <Stop offset={0.4} stopColor={MAP_COLORS.heat[level]} stopOpacity={0.55} />
            <Stop offset={1} stopColor={MAP_COLORS.heat[level]} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {heatPoints.map((heatPoint, index) => {
        const { x, y } = projectPosition(viewport, heatPoint);
        return (
          <Circle
            // biome-ignore lint/suspicious/noArrayIndexKey: heat points have no id and no state.
            key={index}
            cx={x}
            cy={y}
            r={(HEAT_RADIUS * (1 + heatPoint.weight)) / 2}
            opacity={0.3 + 0.7 * heatPoint.weight}
            fill={`url(#${gradientId}${getHeatLevel(heatPoint.weight)})`}
          />
        );
      })}
    </G>
  );
}
