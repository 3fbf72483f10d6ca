import type { Random } from "../random";
import {
  buildCircle,
  buildPolyline,
  type Point,
  repeatPath,
  type Shape,
  type Transform,
  transformPath,
  transformPoint,
} from "./geometry";
import type { CardPalette } from "./palette";
import type { CardTrick } from "./poses";

const KITE = "M-30,12C-26,-18 26,-18 30,12C18,-4 -18,-4 -30,12Z";
const KITE_PANEL = "M-9,-9.5Q0,-11.5 9,-9.5L7,0.5Q0,-0.5 -7,0.5Z";
const KITE_TIPS: readonly [Point, Point] = [
  [-30, 12],
  [30, 12],
];

// The wing's origin is the rider's lead hand.
const WING = "M-30,-22C-6,-42 34,-24 30,22C22,10 12,4 -4,4C-8,-8 -18,-18 -30,-22Z";
const WING_PANEL = "M-8,-4L10,-22L19,-13L-4,4Z";

const BOAT = "M-20,-8L24,-11Q20,0 10,3L-20,3Z";
const BOAT_TOWER = "M-10,-9L-5,-22L6,-22L11,-10";
const BOAT_TOW_POINT: Point = [-5, -22];

const CABLE = "M60,6L210,34";
const CABLE_TOWER = "M196,182L180,28M208,182L180,28M187,96L193,96M192,140L201,140";

type GearContext = {
  trick: CardTrick;
  hand: Point;
  rider: Transform;
  palette: CardPalette;
  random: Random;
};

function drawCanopy(
  outline: string,
  panel: string,
  transform: Transform,
  palette: CardPalette,
): Shape[] {
  return [
    {
      name: "canopy",
      d: transformPath(outline, transform),
      fill: palette.water.light,
      stroke: palette.outline,
      strokeWidth: 1.6,
    },
    { name: "canopyPanel", d: transformPath(panel, transform), fill: palette.foam },
  ];
}

function drawKite({ trick, hand, palette, random }: GearContext): Shape[] {
  const loopCount = trick.motion.kiteLoopCount ?? 0;
  // An unhooked trick is ridden with the kite low.
  const isLow = loopCount > 0 || trick.motion.isUnhooked;
  const origin: Point = isLow
    ? [random(164, 172), random(46, 62)]
    : [random(132, 164), random(24, 36)];
  const angleDeg = (Math.atan2(origin[0] - hand[0], hand[1] - origin[1]) * 180) / Math.PI;
  const kite = { origin, angleDeg, scale: loopCount > 0 ? 0.8 : random(0.9, 1.05) };
  const lines = buildPolyline([
    transformPoint(KITE_TIPS[0], kite),
    hand,
    transformPoint(KITE_TIPS[1], kite),
  ]);
  const loops = repeatPath(loopCount, (index) =>
    buildCircle([origin[0] - 22 - 9 * index, origin[1] - 14], 24),
  );
  return [
    {
      name: "kiteLoops",
      d: loops,
      stroke: palette.sky.line,
      strokeWidth: 2.4,
      strokeDasharray: "7 6",
      opacity: 0.85,
    },
    { name: "lines", d: lines, stroke: palette.sky.line, strokeWidth: 0.8 },
    ...drawCanopy(KITE, KITE_PANEL, kite, palette),
  ];
}

function drawWing({ hand, rider, palette, random }: GearContext): Shape[] {
  const wing = { ...rider, origin: hand, angleDeg: rider.angleDeg + random(-22, 14) };
  return drawCanopy(WING, WING_PANEL, wing, palette);
}

function drawCable({ hand, palette }: GearContext): Shape[] {
  return [
    {
      name: "cable",
      d: CABLE + CABLE_TOWER,
      stroke: palette.sky.line,
      strokeWidth: 1.5,
      opacity: 0.6,
    },
    {
      name: "lines",
      d: buildPolyline([hand, [168, 26]]),
      stroke: palette.sky.line,
      strokeWidth: 1,
    },
  ];
}

function drawBoat({ hand, palette, random }: GearContext): Shape[] {
  const boat: Transform = { origin: [random(168, 176), 171], angleDeg: -5, scale: 0.9 };
  return [
    {
      name: "lines",
      d: buildPolyline([hand, transformPoint(BOAT_TOW_POINT, boat)]),
      stroke: palette.sky.line,
      strokeWidth: 1,
    },
    {
      name: "boatTower",
      d: transformPath(BOAT_TOWER, boat),
      stroke: palette.sky.rider,
      strokeWidth: 2,
    },
    {
      name: "boat",
      d: transformPath(BOAT, boat),
      fill: palette.foam,
      stroke: palette.outline,
      strokeWidth: 1.6,
    },
  ];
}

/** What pulls the rider: a kite, a wing, a boat or a cable. A surfer has none. */
export function drawGear(context: GearContext): Shape[] {
  const { sport, motion, id } = context.trick;
  if (sport === "kite") return drawKite(context);
  if (sport === "wing") return drawWing(context);
  if (sport === "surf") return [];
  const isAtCablePark =
    motion.terrain !== undefined || motion.isExtended || /cable|dock|^wake-air-/.test(id);
  return isAtCablePark ? drawCable(context) : drawBoat(context);
}
