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
import { FOIL_MAST_LENGTH, isOnFoil, type Layout, RIDER_CENTER } from "./layout";
import type { CardPalette } from "./palette";
import type { CardTrick, Pose } from "./poses";

const BOARDS = {
  twinTip: "M-22,-3Q0,1 22,-3Q25,-1 22,2Q0,7 -22,2Q-25,-1 -22,-3Z",
  directional: "M-22,-1Q6,0 29,-5Q18,5 -13,4L-19,9L-18,4L-22,3Z",
  longboard: "M-33,-1L32,-2Q37,0 31,3Q0,5 -22,4L-29,11L-28,4L-33,3Z",
  foil: "M-18,-1L18,-2Q25,-1 18,4Q0,6 -17,4Z",
} as const;

const FOIL = `M-7,4L-7,${FOIL_MAST_LENGTH}M-19,${FOIL_MAST_LENGTH - 1}L-16,${FOIL_MAST_LENGTH}L5,${FOIL_MAST_LENGTH}M1,${FOIL_MAST_LENGTH + 2}Q5,${FOIL_MAST_LENGTH - 3} 10,${FOIL_MAST_LENGTH - 1}`;

// The near half of an orbit around the rider, ending in an arrowhead.
const SPIN_ARROW = "M-19,-7C-44,2 -14,13 16,7C26,5 31,1 29,-3M24,0L29,-4L33,2";

const SPRAY_STREAK_COUNT = 5;

function selectBoard(trick: CardTrick): string {
  if (trick.sport === "wing") return BOARDS.foil;
  return BOARDS[trick.motion.board ?? (trick.sport === "surf" ? "directional" : "twinTip")];
}

function drawBoard(trick: CardTrick, pose: Pose, rider: Transform, palette: CardPalette): Shape[] {
  if (pose.board === null) return [];
  const board = { origin: [0, 0] as Point, angleDeg: 0, scale: 1, ...pose.board };
  const toCanvas = (path: string): string => transformPath(transformPath(path, board), rider);
  return [
    {
      name: "foil",
      d: isOnFoil(trick) ? toCanvas(FOIL) : "",
      stroke: palette.sky.rider,
      strokeWidth: 2.6,
    },
    {
      name: "board",
      d: toCanvas(selectBoard(trick)),
      fill: palette.foam,
      stroke: palette.outline,
      strokeWidth: 1.8,
    },
  ];
}

export function drawRider(
  trick: CardTrick,
  pose: Pose,
  rider: Transform,
  palette: CardPalette,
): Shape[] {
  const { head, neck, hip, legs, leadArm, freeArm } = pose;
  const limbs = [...legs.map((leg) => [hip, ...leg]), [neck, ...leadArm], [neck, ...freeArm]];
  const color = palette.sky.rider;
  return [
    ...drawBoard(trick, pose, rider, palette),
    {
      name: "limbs",
      d: transformPath(limbs.map(buildPolyline).join(""), rider),
      stroke: color,
      strokeWidth: 4 * rider.scale,
    },
    {
      name: "torso",
      d: transformPath(buildPolyline([hip, neck]), rider),
      stroke: color,
      strokeWidth: 7 * rider.scale,
    },
    { name: "head", d: buildCircle(transformPoint(head, rider), 4.3 * rider.scale), fill: color },
  ];
}

/** An arrow for a spin, and a ring around the hand that grabs the board or passes the handle. */
export function drawMotionMarks(
  { motion }: CardTrick,
  pose: Pose,
  rider: Transform,
  palette: CardPalette,
): Shape[] {
  const orbit = {
    ...rider,
    origin: transformPoint(RIDER_CENTER, rider),
    isReversed: motion.spinDirection === "backside",
  };
  const markedHands: Point[] = [];
  if (motion.grab) markedHands.push(pose.freeArm[1]);
  if (motion.grab === "double" || motion.hasHandlePass) markedHands.push(pose.leadArm[1]);
  const rings = markedHands.map((hand) => buildCircle(transformPoint(hand, rider), 8)).join("");
  const spinArrow = motion.spinDeg > 0 ? transformPath(SPIN_ARROW, orbit) : "";
  return [{ name: "motionMarks", d: spinArrow + rings, stroke: palette.mark, strokeWidth: 2.6 }];
}

/** Tapered streaks and droplets that fan out from the tail of the board. */
export function drawSpray(
  { rider, sprayScale }: Layout,
  palette: CardPalette,
  random: Random,
): Shape[] {
  if (sprayScale === 0) return [];
  const origin = transformPoint([-14, 3], rider);
  const d = repeatPath(SPRAY_STREAK_COUNT, (index) => {
    const angleDeg = rider.angleDeg * 0.4 + 6 + index * 13 * sprayScale;
    const streak = { origin, angleDeg, scale: sprayScale * random(0.75, 1.15) };
    const droplet = buildCircle(transformPoint([-52, -1], streak), random(1.2, 2.4));
    return transformPath("M0,0Q-22,-10 -42,-6Q-47,-2 -41,0Q-22,-4 0,0Z", streak) + droplet;
  });
  return [{ name: "spray", d, fill: palette.foam, stroke: palette.water.light, strokeWidth: 0.8 }];
}
