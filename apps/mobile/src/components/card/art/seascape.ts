import { BANDS, SPORTS } from "@spindrift/domain";

import { createRandom, hashText, type Random } from "../random";
import {
  buildCircle,
  repeatPath,
  type Shape,
  type Transform,
  transformPath,
  transformPoint,
} from "./geometry";
import { type CardPalette, getCardPalette } from "./palette";

export const SEASCAPE_WIDTH = 360;
export const SEASCAPE_HEIGHT = 96;

const HORIZON_Y = 76;
const WAVE_COUNT = 5;
/** Each rider's x, in the order in which they appear. Later riders fill the gaps. */
const RIDER_POSITIONS = [248, 140, 300, 84, 194, 34];

// A rider's origin is the middle of the board.
const BODY = "M-4,-1L-3,-6L-6,-10L-9,-17L0,-17M4,-2L1,-8L-6,-10M-11,0Q0,3 11,-3";
const HEAD = [-10.5, -21.5] as const;
const KITE = { canopy: "M11,-50Q33,-60 35,-36Q27,-48 11,-50Z", lines: "M11,-50L0,-17L35,-36" };
const WING = { canopy: "M-6,-36Q17,-33 15,-9L0,-17Z", lines: "" };
const NO_GEAR = { canopy: "", lines: "" };
const GEAR_BY_POSITION = [KITE, WING, KITE, KITE, NO_GEAR, WING];

export type SeascapeScene = { palette: CardPalette; shapes: Shape[] };

function buildWave(y: number, random: Random): string {
  const length = random(84, 110);
  const startX = random(-length, 0);
  const crests = repeatPath(WAVE_COUNT + 1, (index) => {
    const x = startX + index * length;
    const height = random(4, 9);
    return `C${x + length * 0.4},${y - height} ${x + length * 0.6},${y + height} ${x + length},${y}`;
  });
  return `M${startX},${y}${crests}V${SEASCAPE_HEIGHT + 1}H${startX}Z`;
}

function drawRiders(riderCount: number, { sky, water }: CardPalette, random: Random): Shape[] {
  const riders = RIDER_POSITIONS.slice(0, riderCount).map((x, index) => {
    const gear = GEAR_BY_POSITION[index] ?? NO_GEAR;
    const isJumping = index === 0 || gear === NO_GEAR;
    const transform: Transform = {
      origin: [x + random(-6, 6), isJumping ? HORIZON_Y - random(10, 14) : HORIZON_Y + 1],
      angleDeg: isJumping ? random(-22, -12) : random(-6, 2),
      scale: random(0.85, 1),
    };
    return { gear, transform };
  });
  const joinPaths = (build: (rider: (typeof riders)[number]) => string): string =>
    riders.map(build).join("");
  return [
    {
      name: "lines",
      d: joinPaths(({ gear, transform }) => transformPath(gear.lines, transform)),
      stroke: sky.rider,
      strokeWidth: 0.6,
      opacity: 0.7,
    },
    {
      name: "canopies",
      d: joinPaths(({ gear, transform }) => transformPath(gear.canopy, transform)),
      fill: water.light,
      stroke: sky.rider,
      strokeWidth: 1.2,
    },
    {
      name: "bodies",
      d: joinPaths(({ transform }) => transformPath(BODY, transform)),
      stroke: sky.rider,
      strokeWidth: 2.6,
    },
    {
      name: "heads",
      d: joinPaths(({ transform }) => buildCircle(transformPoint(HEAD, transform), 2.8)),
      fill: sky.rider,
    },
  ];
}

/** `seed` selects one of the cards' skies and waters. At most six riders are drawn. */
export function createSeascape(seed: string, riderCount: number): SeascapeScene {
  const palette = getCardPalette(
    {
      id: seed,
      sport: SPORTS[(hashText(`${seed} water`) >>> 8) % SPORTS.length] ?? "kite",
      band: BANDS[(hashText(`${seed} sky`) >>> 8) % BANDS.length] ?? "grom",
    },
    "landed",
  );
  const { sky, water } = palette;
  const random = createRandom(seed);
  // The riders come last in the random sequence, so a change of `riderCount` moves nothing else.
  const sun = buildCircle([random(50, 310), random(48, 66)], random(24, 32));
  const [far, middle, near] = [0, 8, 15].map((offset) => buildWave(HORIZON_Y + offset, random));
  const shapes: Shape[] = [
    { name: "sun", d: sun, fill: sky.sun, opacity: 0.9 },
    { name: "farWave", d: far ?? "", fill: water.light },
    ...drawRiders(riderCount, palette, random),
    { name: "middleWave", d: middle ?? "", fill: water.base },
    { name: "nearWave", d: near ?? "", fill: water.deep },
  ];
  return { palette, shapes: shapes.filter(({ d }) => d !== "") };
}
