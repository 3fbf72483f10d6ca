import type { Band } from "@spindrift/domain";

import type { Random } from "../random";
import {
  buildCircle,
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  formatPoint,
  type Point,
  repeatPath,
  type Shape,
  transformPath,
  WATER_Y,
} from "./geometry";
import type { CardPalette } from "./palette";

const CLOUD = "M-22,0C-24,-8 -14,-11 -10,-8C-8,-18 8,-18 10,-9C16,-12 24,-7 22,0Z";
const HAZE = "M-26,0Q0,-4 26,0Q0,3 -26,0ZM-8,7Q12,4 34,7Q12,9 -8,7Z";
const BIRD = "M-6,0Q-3,-4 0,-1Q3,-4 6,0Q3,-2 0,1Q-3,-2 -6,0Z";
const STAR_COUNT = 18;

const SKYLINES = [
  "M-70,0L-38,-20L-24,-13L2,-34L28,-14L40,-19L74,0Z",
  "M-80,0Q-44,-30 -10,-12Q24,-34 80,0Z",
  "M-60,0L-50,-18L-6,-21L-5,-39L-2,-43L1,-39L2,-21L22,-18L50,0Z",
  "M-50,0Q-36,-18 -22,0ZM-12,0Q2,-38 14,-20Q24,-22 36,0Z",
];

const SKY_DETAILS: Record<Exclude<Band, "pro">, string> = { grom: BIRD, am: CLOUD, advanced: HAZE };

function drawSkyDetail(band: Band, { sky, foam }: CardPalette, random: Random): Shape {
  const d =
    band === "pro"
      ? repeatPath(STAR_COUNT, () =>
          buildCircle([random(0, CANVAS_WIDTH), random(0, 130)], random(0.5, 1.4)),
        )
      : repeatPath(3, (index) =>
          transformPath(SKY_DETAILS[band], {
            origin: [random(10, 190), 24 + index * random(14, 34)],
            angleDeg: 0,
            scale: random(0.7, 1.3),
          }),
        );
  return {
    name: "skyDetail",
    d,
    fill: band === "grom" ? sky.line : foam,
    opacity: band === "am" || band === "pro" ? 0.65 : 0.3,
  };
}

/** The sun sits near `focus`, so that the rider stands out against it. */
export function drawBackdrop(
  band: Band,
  focus: Point,
  palette: CardPalette,
  random: Random,
): Shape[] {
  const sunCenter: Point = [focus[0] + random(-22, 22), focus[1] + random(-12, 20)];
  const sunRadius = random(32, 48);
  const skyline = SKYLINES[Math.floor(random(0, SKYLINES.length))] ?? "";
  return [
    {
      name: "sunHalo",
      d: buildCircle(sunCenter, sunRadius + 14),
      fill: palette.sky.sun,
      opacity: 0.25,
    },
    { name: "sun", d: buildCircle(sunCenter, sunRadius), fill: palette.sky.sun, opacity: 0.9 },
    drawSkyDetail(band, palette, random),
    {
      name: "skyline",
      d: transformPath(skyline, {
        origin: [random(20, 180), WATER_Y + 4],
        angleDeg: 0,
        scale: random(0.9, 1.3),
      }),
      fill: palette.water.deep,
      opacity: 0.22,
    },
  ];
}

/** Three layers of water. The last is dark enough for the card's name. */
export function drawWater({ water }: CardPalette, random: Random): Shape[] {
  return Object.entries(water).map(([name, fill], index) => {
    const y = WATER_Y - 2 + 13 * index;
    const halfWavelength = random(62, 92);
    const startX = -random(0, 2 * halfWavelength);
    const crest = `Q${formatPoint([startX + halfWavelength / 2, y - random(6, 9) - 2 * index])} ${formatPoint([startX + halfWavelength, y])}`;
    const swells = repeatPath(
      5,
      (swellIndex) => `T${formatPoint([startX + halfWavelength * (swellIndex + 2), y])}`,
    );
    return { name, fill, d: `M${formatPoint([startX, y])}${crest}${swells}V${CANVAS_HEIGHT}H0Z` };
  });
}
