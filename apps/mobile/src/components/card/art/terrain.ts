import type { Random } from "../random";
import { type Shape, transformPath } from "./geometry";
import { isAirborne } from "./layout";
import type { CardPalette } from "./palette";
import type { CardTrick } from "./poses";

type Wave = { face: string; shade: string; foam: string };

// Each wave has its origin on the water line at the left edge.
const OPEN_WAVE: Wave = {
  face: "M-30,12L-30,-64C0,-84 34,-88 58,-74C100,-50 130,-16 230,-6L230,12Z",
  shade: "M-30,12L-30,-60C0,-74 26,-72 30,-56C8,-44 22,-6 96,12Z",
  foam: "M-30,-66C0,-90 38,-92 62,-73C50,-78 46,-70 42,-62C38,-70 32,-62 27,-54C24,-64 14,-58 10,-50C4,-60 -8,-52 -30,-44Z",
};

const STEEP_WAVE: Wave = {
  face: "M-30,12L-30,-46C10,-70 60,-88 104,-70C122,-62 128,-48 124,-38C114,-50 100,-44 104,-28C110,-10 150,-4 230,-2L230,12Z",
  shade:
    "M124,-38C116,-62 78,-56 80,-26C82,-8 96,4 120,12L200,12C140,2 108,-8 104,-28C100,-44 114,-50 124,-38Z",
  foam: "M20,-72C52,-86 84,-82 106,-72C124,-63 132,-48 125,-33C122,-44 118,-46 114,-46C114,-54 106,-57 100,-56C98,-64 88,-66 80,-65C72,-74 44,-76 20,-72Z",
};

const BARREL: Wave = {
  face: "M-30,12L-30,-70C10,-140 120,-152 168,-98C188,-74 190,-44 178,-22C174,-62 146,-92 104,-90C62,-88 42,-54 54,-26C64,-4 120,-4 230,-2L230,12Z",
  shade:
    "M178,-22C180,-78 146,-112 96,-108C44,-102 18,-56 34,-18C40,-4 52,6 70,12L130,0C84,-4 60,-10 54,-26C42,-54 62,-88 104,-90C146,-92 174,-62 178,-22Z",
  foam: "M60,-130C108,-140 148,-124 171,-98C192,-72 194,-36 178,-8C178,-22 174,-28 170,-30C176,-42 172,-52 167,-56C172,-68 166,-78 159,-81C160,-94 150,-101 141,-102C134,-118 100,-130 60,-130Z",
};

const RAMP = "M-10,186L-10,176Q20,174 42,152L42,186Z";

const RAILS = [
  "M16,180L46,148L176,148M56,148L56,184M110,148L110,184M166,148L166,184",
  "M14,182Q98,112 186,182M56,156L56,184M98,148L98,184M142,156L142,184",
  "M20,164L74,148L126,148L182,168M40,158L40,184M100,148L100,184M162,161L162,184",
  "M18,180L42,148L164,148L164,184M42,148L72,182L102,148L132,182L164,148",
];

function drawWave(
  wave: Wave,
  scale: number,
  { water, foam }: CardPalette,
  random: Random,
): Shape[] {
  const transform = { origin: [random(-8, 8), 180], angleDeg: 0, scale } as const;
  return [
    { name: "waveFace", d: transformPath(wave.face, transform), fill: water.light },
    { name: "waveShade", d: transformPath(wave.shade, transform), fill: water.base },
    { name: "waveFoam", d: transformPath(wave.foam, transform), fill: foam },
  ];
}

export function drawTerrain(
  { sport, motion }: CardTrick,
  palette: CardPalette,
  random: Random,
): Shape[] {
  const { terrain } = motion;
  if (!terrain) return [];
  if (terrain === "rail") {
    const d = RAILS[Math.floor(random(0, RAILS.length))] ?? "";
    return [
      { name: "railOutline", d, stroke: palette.outline, strokeWidth: 7 },
      { name: "rail", d, stroke: palette.foam, strokeWidth: 3.5 },
    ];
  }
  // A wing rider's kicker is a wave.
  if (terrain === "kicker" && sport !== "wing") {
    return [{ name: "ramp", d: RAMP, fill: palette.foam, stroke: palette.outline, strokeWidth: 2 }];
  }
  if (isAirborne(motion))
    return drawWave(STEEP_WAVE, terrain === "kicker" ? 0.42 : random(0.54, 0.64), palette, random);
  if (terrain === "barrel") return drawWave(BARREL, random(0.95, 1.06), palette, random);
  if (terrain === "lip") return drawWave(STEEP_WAVE, random(0.94, 1), palette, random);
  return drawWave(OPEN_WAVE, random(0.8, 1.15), palette, random);
}
