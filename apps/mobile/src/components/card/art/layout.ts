import type { Motion, Sport } from "@spindrift/domain";

import type { Random } from "../random";
import { buildPolyline, type Point, type Transform, transformPoint, WATER_Y } from "./geometry";
import type { CardTrick } from "./poses";

/** Where the rider is, and the path that leads there. */
export type Layout = {
  rider: Transform;
  /** The path already travelled. */
  trail: string;
  /** The path still to come; empty on the water. */
  landingTrail: string;
  /** The size of the spray behind the board; 0 for none. */
  sprayScale: number;
};

export const FOIL_MAST_LENGTH = 17;

/** The rider's centre of mass, in pose coordinates. */
export const RIDER_CENTER: Point = [-3, -20];

type Range = readonly [min: number, max: number];

// A kite or a wing needs room above the rider.
const FLIGHT_SCALE_RANGES: Record<Sport, Range> = {
  kite: [1.3, 1.55],
  wing: [1.1, 1.3],
  wake: [1.4, 1.9],
  surf: [1.35, 1.65],
};

const TRAIL_STEPS_PER_LOOP = 26;

// Foil skills that are ridden with the board on the water.
const OFF_FOIL_ID_PATTERN =
  /surface|start|taxi|touchdown|paddle|rescue|drag|neutral|power|wing-flip|hand-swap/;

export function isAirborne({ kind }: Motion): boolean {
  return kind === "air" || kind === "invert";
}

export function isOnFoil({ id, sport, motion }: CardTrick): boolean {
  return (sport === "wing" || motion.board === "foil") && !OFF_FOIL_ID_PATTERN.test(id);
}

function getFlightAngleDeg(motion: Motion, random: Random): number {
  const direction = motion.flipDirection === "front" ? 1 : -1;
  if (motion.isExtended) return random(92, 122);
  if (motion.kind === "invert") return direction * random(115, 175);
  if (motion.hasHandlePass) return random(-75, -25);
  return motion.grab === "nose" ? random(-55, -25) : random(-38, 14);
}

function easeInOut(time: number): number {
  return (1 - Math.cos(Math.PI * time)) / 2;
}

/** A rising arc from `start` to `end`, with one loop per flip: above it for back, below for front. */
function buildFlightTrail(start: Point, end: Point, { flipCount, flipDirection }: Motion): string {
  const radius = flipCount > 1 ? 12 : 19;
  const slowdown = flipCount === 1 ? 0.13 : 0;
  const loopSide = flipDirection === "front" ? 1 : -1;
  const stepCount = TRAIL_STEPS_PER_LOOP * (flipCount + 1);
  const points = Array.from({ length: stepCount + 1 }, (_, index): Point => {
    const time = index / stepCount;
    const loopTime = Math.min(1, Math.max(0, (time - 0.15) / 0.75));
    // Progress along the arc slows during a single loop, so that it closes.
    const progress = time + slowdown * Math.sin(2 * Math.PI * time);
    const angle = 2 * Math.PI * flipCount * (flipCount > 1 ? loopTime : easeInOut(loopTime));
    const origin: Point = [
      start[0] + (end[0] - start[0]) * progress,
      start[1] + (end[1] - start[1]) * Math.sin((progress * Math.PI) / 2),
    ];
    const loopPoint: Point = [Math.sin(angle), loopSide * (1 - Math.cos(angle))];
    return transformPoint(loopPoint, { origin, angleDeg: -30, scale: radius });
  });
  return buildPolyline(points);
}

function createFlightLayout(trick: CardTrick, random: Random): Layout {
  const { motion, sport } = trick;
  const scale = random(...FLIGHT_SCALE_RANGES[sport]);
  const center: Point = [random(108, 124), sport === "kite" ? random(100, 116) : random(82, 104)];
  const angleDeg = getFlightAngleDeg(motion, random);
  const isReversed = motion.landing === "blind" || motion.landing === "revert";
  const offset = transformPoint(RIDER_CENTER, { origin: [0, 0], angleDeg, scale, isReversed });
  const takeOff: Point = motion.terrain
    ? [38, motion.terrain === "kicker" ? 156 : 138]
    : [10, WATER_Y];
  const landingCurve = motion.landing
    ? "C196,128 190,160 174,156C160,150 182,132 186,178"
    : "Q178,134 186,178";
  return {
    rider: { origin: [center[0] - offset[0], center[1] - offset[1]], angleDeg, scale, isReversed },
    trail: buildFlightTrail(takeOff, [center[0] - 40, center[1] + 6], motion),
    landingTrail: `M${Math.round(center[0] + 36)},${Math.round(center[1] + 14)}${landingCurve}`,
    sprayScale: 0,
  };
}

type SurfaceLayout = {
  origin: Point;
  angleRange: Range;
  scale: number;
  trail: string;
  sprayScale: number;
};

// biome-ignore format: one layout per row reads as a table.
const SURFACE_LAYOUTS = {
  ride:      { origin: [92, 172], angleRange: [-9, -2], scale: 1.75, sprayScale: 0.7, trail: "M14,122L44,122M6,136L50,136M20,150L38,150" },
  carve:     { origin: [112, 168], angleRange: [-30, -16], scale: 1.65, sprayScale: 1.35, trail: "M62,112C8,116 -2,162 50,171" },
  slide:     { origin: [98, 167], angleRange: [-18, 14], scale: 1.7, sprayScale: 1, trail: "M8,128L20,122L32,130L44,124M12,144L24,138L36,146" },
  rail:      { origin: [98, 140], angleRange: [-14, 10], scale: 1.55, sprayScale: 0, trail: "M6,168Q18,122 54,126" },
  waveRide:  { origin: [112, 164], angleRange: [2, 12], scale: 1.5, sprayScale: 0.6, trail: "M36,122Q44,150 70,158" },
  waveCarve: { origin: [114, 160], angleRange: [-30, -10], scale: 1.5, sprayScale: 1.2, trail: "M34,120C26,150 48,176 80,172" },
  lip:       { origin: [88, 104], angleRange: [-48, 30], scale: 1.4, sprayScale: 1.25, trail: "M150,172C96,180 48,168 58,130" },
  barrel:    { origin: [98, 168], angleRange: [-4, 8], scale: 1.45, sprayScale: 0.45, trail: "" },
} as const satisfies Record<string, SurfaceLayout>;

function selectSurfaceLayout({ kind, terrain }: Motion): SurfaceLayout {
  if (terrain === "rail" || terrain === "lip" || terrain === "barrel")
    return SURFACE_LAYOUTS[terrain];
  if (terrain === "wave")
    return kind === "ride" ? SURFACE_LAYOUTS.waveRide : SURFACE_LAYOUTS.waveCarve;
  return kind === "carve" || kind === "slide" ? SURFACE_LAYOUTS[kind] : SURFACE_LAYOUTS.ride;
}

function createSurfaceLayout(trick: CardTrick, random: Random): Layout {
  const { origin, angleRange, scale, trail, sprayScale } = selectSurfaceLayout(trick.motion);
  const riderScale = scale * random(0.92, 1.06) * (trick.sport === "wing" ? 0.86 : 1);
  const isFlying = isOnFoil(trick) && trick.motion.terrain !== "lip";
  const lift = isFlying ? FOIL_MAST_LENGTH * riderScale * 0.9 : 0;
  return {
    rider: {
      origin: [origin[0] + random(-9, 9), origin[1] - lift],
      angleDeg: random(angleRange[0], angleRange[1]),
      scale: riderScale,
    },
    trail,
    landingTrail: "",
    sprayScale: isFlying ? 0 : sprayScale,
  };
}

export function createLayout(trick: CardTrick, random: Random): Layout {
  return isAirborne(trick.motion)
    ? createFlightLayout(trick, random)
    : createSurfaceLayout(trick, random);
}
