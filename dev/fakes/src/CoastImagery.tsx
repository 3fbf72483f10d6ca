import { getBounds } from "@spindrift/domain";
import type { MapLayerProps } from "@spindrift/mobile/src/components/map/VectorMapLayers";
import { createViewport, projectPosition } from "@spindrift/mobile/src/components/map/viewport";
import type { MapViewProps } from "@spindrift/mobile/src/services/map";
import { type ReactElement, useId } from "react";
import { Platform } from "react-native";
import {
  ClipPath,
  Defs,
  FeColorMatrix,
  FeTurbulence,
  Filter,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";

const SAMPLE_SPACING = 8;
const SHALLOWS = [150, 110, 80, 56, 38, 24, 13];

/** The shore's offset to the east at `y`, in screen points. */
function getShoreOffset(y: number): number {
  return 15 * Math.sin(y / 71 + 2) + 9 * Math.sin(y / 163) + 2 * Math.sin(y / 19);
}

type NoiseProps = { id: string; frequency: number; rgb: number[]; alpha: [number, number] };

/** Fractal noise in one colour. `alpha` is the gain and offset of its opacity. */
function NoiseFilter({ id, frequency, rgb: [r, g, b], alpha }: NoiseProps): ReactElement {
  return (
    <Filter id={id} x="0" y="0" width="100%" height="100%">
      <FeTurbulence type="fractalNoise" baseFrequency={frequency} numOctaves={4} seed={7} />
      <FeColorMatrix
        type="matrix"
        values={`0 0 0 0 ${r} 0 0 0 0 ${g} 0 0 0 0 ${b} ${alpha[0]} 0 0 0 ${alpha[1]}`}
      />
    </Filter>
  );
}

/** Satellite-like water, beach and scrub. The shore runs just east of the map's content. */
export function CoastImagery({ viewport, ...props }: MapLayerProps & MapViewProps): ReactElement {
  const id = useId();
  const { width, height } = viewport;
  const { center } = createViewport(props.camera, { width, height });
  const content = getBounds([
    ...(props.route ?? []),
    ...(props.heatPoints ?? []),
    ...(props.pins ?? []),
  ]);
  const anchor = projectPosition(viewport, { lat: center.lat, lon: content?.east ?? center.lon });
  const shoreX = anchor.x + 32;

  function createLandPath(offset: number, roughness = 0): string {
    let path = `M${width + 1} ${-SAMPLE_SPACING}`;
    for (let y = -SAMPLE_SPACING; y <= height + SAMPLE_SPACING; y += SAMPLE_SPACING) {
      const worldY = y - anchor.y;
      const x =
        shoreX + offset + getShoreOffset(worldY) + roughness * Math.sin(worldY / 31 + offset);
      path += `L${Math.min(width + 1, x).toFixed(1)} ${y}`;
    }
    return `${path}H${width + 1}Z`;
  }

  // The noise pans with the map. react-native-svg implements turbulence only in browsers.
  function renderNoise(name: string): ReactElement | null {
    if (Platform.OS !== "web") return null;
    return (
      <G transform={`translate(${anchor.x} ${anchor.y})`}>
        <Rect
          x={-anchor.x}
          y={-anchor.y}
          width={width}
          height={height}
          filter={`url(#${id}${name})`}
        />
      </G>
    );
  }

  return (
    <G>
      <Defs>
        <LinearGradient
          id={`${id}sea`}
          gradientUnits="userSpaceOnUse"
          x1={shoreX - 420}
          x2={shoreX}
          y1={0}
          y2={0}
        >
          <Stop offset={0} stopColor="#062B3D" />
          <Stop offset={1} stopColor="#0B5661" />
        </LinearGradient>
        <ClipPath id={`${id}land`}>
          <Path d={createLandPath(0)} />
        </ClipPath>
        {Platform.OS === "web" ? (
          <>
            <NoiseFilter
              id={`${id}swell`}
              frequency={0.014}
              rgb={[0.03, 0.3, 0.32]}
              alpha={[1.1, -0.42]}
            />
            <NoiseFilter
              id={`${id}scrub`}
              frequency={0.07}
              rgb={[0.02, 0.04, 0.01]}
              alpha={[1.5, -0.55]}
            />
          </>
        ) : null}
      </Defs>
      <Rect width={width} height={height} fill={`url(#${id}sea)`} />
      {SHALLOWS.map((distance) => (
        <Path
          key={distance}
          d={createLandPath(-distance, distance / 12)}
          fill="#35B0A5"
          opacity={0.045}
        />
      ))}
      {renderNoise("swell")}
      <Path d={createLandPath(-3, 1.5)} fill="#E6F4F1" opacity={0.55} />
      <Path d={createLandPath(0)} fill="#CDB98F" />
      <Path d={createLandPath(22, 3)} fill="#8D8A55" />
      <Path d={createLandPath(30, 4)} fill="#55683A" />
      <G clipPath={`url(#${id}land)`}>{renderNoise("scrub")}</G>
    </G>
  );
}
