import type { Motion, Trick } from "@spindrift/domain";

import type { Point } from "./geometry";

export type CardTrick = Pick<Trick, "id" | "name" | "sport" | "band" | "motion">;

/** The middle joint and the end of a limb. */
type Limb = readonly [Point, Point];

/** Joints relative to the centre of the board. The rider faces +x; `leadArm` holds the gear. */
export type Pose = {
  head: Point;
  neck: Point;
  hip: Point;
  legs: readonly [Limb, Limb];
  leadArm: Limb;
  freeArm: Limb;
  /** Where the board is when it is not under the feet; null without a board. */
  board?: { origin: Point; angleDeg: number } | null;
};

// biome-ignore format: one pose per row reads as a table.
const POSES = {
  towed:     { head: [-13, -43], neck: [-11, -35], hip: [-7, -20], legs: [[[-2, -12], [-8, -2]], [[4, -14], [8, -2]]], leadArm: [[0, -33], [10, -35]], freeArm: [[-2, -28], [9, -32]] },
  oneHanded: { head: [-10, -43], neck: [-9, -35], hip: [-6, -20], legs: [[[-2, -12], [-8, -2]], [[5, -14], [8, -2]]], leadArm: [[1, -35], [11, -38]], freeArm: [[-19, -32], [-28, -39]] },
  handDrag:  { head: [-22, -30], neck: [-17, -24], hip: [-6, -13], legs: [[[0, -10], [-7, -2]], [[4, -13], [9, -2]]], leadArm: [[-7, -27], [3, -31]], freeArm: [[-24, -15], [-31, -7]] },
  winged:    { head: [-11, -43], neck: [-8, -36], hip: [-5, -21], legs: [[[-4, -11], [-8, -2]], [[4, -13], [7, -2]]], leadArm: [[3, -39], [11, -46]], freeArm: [[1, -33], [7, -44]] },
  surfing:   { head: [6, -40], neck: [3, -32], hip: [-4, -19], legs: [[[-3, -10], [-11, -2]], [[8, -13], [7, -2]]], leadArm: [[12, -28], [22, -30]], freeArm: [[-8, -33], [-17, -28]] },
  carving:   { head: [-3, -38], neck: [-4, -30], hip: [-7, -16], legs: [[[-1, -9], [-11, -2]], [[5, -14], [8, -2]]], leadArm: [[6, -31], [15, -37]], freeArm: [[-14, -26], [-23, -19]] },
  crouched:  { head: [9, -29], neck: [4, -23], hip: [-7, -13], legs: [[[0, -6], [-11, -2]], [[6, -13], [7, -2]]], leadArm: [[13, -19], [22, -21]], freeArm: [[-7, -25], [-17, -22]] },
  noseRide:  { head: [0, -46], neck: [1, -38], hip: [5, -23], legs: [[[5, -12], [1, -2]], [[8, -12], [6, -2]]], leadArm: [[10, -41], [15, -50]], freeArm: [[-8, -34], [-16, -38]], board: { origin: [-22, 0], angleDeg: 0 } },
  prone:     { head: [16, -15], neck: [10, -9], hip: [-5, -5], legs: [[[-15, -4], [-25, -5]], [[-15, -5], [-21, -13]]], leadArm: [[19, -5], [28, -9]], freeArm: [[4, -18], [-4, -14]] },
  bodyDrag:  { head: [14, -15], neck: [9, -8], hip: [-6, -3], legs: [[[-16, -2], [-27, -3]], [[-16, -3], [-23, -11]]], leadArm: [[19, -9], [26, -17]], freeArm: [[18, -5], [27, -4]], board: null },
  seated:    { head: [-15, -27], neck: [-13, -19], hip: [-8, -4], legs: [[[2, -13], [11, -5]], [[4, -15], [14, -11]]], leadArm: [[-3, -22], [6, -27]], freeArm: [[-3, -18], [6, -25]], board: { origin: [14, -7], angleDeg: -62 } },
  standing:  { head: [-5, -47], neck: [-4, -39], hip: [-2, -23], legs: [[[-4, -11], [-8, 1]], [[4, -12], [7, 1]]], leadArm: [[5, -35], [12, -42]], freeArm: [[3, -31], [11, -39]], board: null },
  tucked:    { head: [-6, -38], neck: [-6, -30], hip: [-8, -15], legs: [[[1, -12], [-8, -2]], [[5, -16], [8, -2]]], leadArm: [[4, -29], [13, -33]], freeArm: [[3, -25], [12, -30]] },
  nose:      { head: [9, -34], neck: [5, -27], hip: [-5, -17], legs: [[[-9, -10], [-14, -2]], [[6, -13], [5, -2]]], leadArm: [[4, -38], [12, -45]], freeArm: [[15, -16], [20, -3]] },
  tail:      { head: [-11, -36], neck: [-9, -28], hip: [-4, -15], legs: [[[-1, -9], [-9, -2]], [[5, -10], [13, -2]]], leadArm: [[1, -31], [11, -36]], freeArm: [[-18, -16], [-20, -2]] },
  toeEdge:   { head: [5, -32], neck: [1, -25], hip: [-10, -15], legs: [[[-3, -10], [-10, -2]], [[7, -14], [10, -2]]], leadArm: [[10, -27], [18, -35]], freeArm: [[3, -13], [1, -1]] },
  heelEdge:  { head: [-7, -37], neck: [-4, -29], hip: [4, -17], legs: [[[10, -9], [-1, -2]], [[16, -12], [10, -2]]], leadArm: [[1, -39], [7, -48]], freeArm: [[-11, -15], [-9, -1]] },
  double:    { head: [2, -33], neck: [0, -25], hip: [-6, -13], legs: [[[0, -9], [-7, -2]], [[6, -13], [7, -2]]], leadArm: [[12, -16], [17, -2]], freeArm: [[-14, -17], [-17, -2]] },
  extended:  { head: [-3, -45], neck: [1, -38], hip: [3, -23], legs: [[[-1, -12], [-7, -2]], [[6, -12], [7, -2]]], leadArm: [[5, -48], [6, -59]], freeArm: [[7, -46], [7, -57]] },
  pass:      { head: [3, -42], neck: [0, -34], hip: [-2, -19], legs: [[[2, -11], [-7, -2]], [[9, -14], [8, -2]]], leadArm: [[-12, -32], [-16, -22]], freeArm: [[-7, -26], [-15, -20]], },
  boardOff:  { head: [-3, -44], neck: [-3, -36], hip: [-2, -21], legs: [[[5, -12], [2, 0]], [[10, -20], [18, -11]]], leadArm: [[6, -38], [13, -46]], freeArm: [[-13, -31], [-23, -26]], board: { origin: [-26, -19], angleDeg: 68 } },
  oneFooter: { head: [-8, -42], neck: [-7, -34], hip: [-5, -19], legs: [[[-16, -17], [-27, -12]], [[5, -14], [8, -2]]], leadArm: [[3, -35], [12, -40]], freeArm: [[-17, -34], [-25, -41]] },
  boardFlip: { head: [1, -44], neck: [0, -36], hip: [-2, -22], legs: [[[-10, -17], [-17, -10]], [[9, -20], [13, -11]]], leadArm: [[10, -37], [19, -43]], freeArm: [[-10, -36], [-19, -42]], board: { origin: [0, 3], angleDeg: 16 } },
} as const satisfies Record<string, Pose>;

type PoseName = keyof typeof POSES;

// `motion` does not distinguish these skills from plain riding, so the trick id selects the pose.
const POSES_BY_ID_PATTERN: readonly [RegExp, PoseName][] = [
  [/body-drag|self-rescue|relaunch|board-recovery/, "bodyDrag"],
  [/prone-paddle|paddle-up|belly|duck-dive|turtle-roll|push-through|coffin/, "prone"],
  [/water-start|sitting/, "seated"],
  [
    /wind-window|quick-release|launch|self-landing|flying|power-|neutral|wing-flip|hand-swap/,
    "standing",
  ],
  [/hang-(five|ten|heels)|noseride|cheater/, "noseRide"],
  [/hand-drag|body-slide|layback|butt-drag/, "handDrag"],
];

function selectPoseName({ id, sport, motion }: CardTrick, isVariant: boolean): PoseName {
  const isAirborne = motion.kind === "air" || motion.kind === "invert";
  if (motion.isBoardOff && /one-foot|judo/.test(id)) return "oneFooter";
  if (motion.isBoardOff)
    return sport === "surf" || motion.board === "directional" ? "boardFlip" : "boardOff";
  if (motion.grab) return motion.grab;
  if (motion.isExtended) return "extended";
  if (motion.hasHandlePass) return "pass";
  if (motion.terrain === "barrel") return "crouched";
  const match = POSES_BY_ID_PATTERN.find(([pattern]) => pattern.test(id));
  if (match && !isAirborne && motion.terrain !== "rail") return match[1];
  if (sport === "surf") return selectSurfPoseName(motion, isVariant);
  if (sport === "wing") return "winged";
  if (isVariant && !motion.isUnhooked) return "oneHanded";
  return isAirborne ? "tucked" : "towed";
}

function selectSurfPoseName(motion: Motion, isVariant: boolean): PoseName {
  if (motion.kind === "ride") return "surfing";
  return isVariant ? "crouched" : "carving";
}

/** `isVariant` picks between two poses where either suits the motion. */
export function selectPose(trick: CardTrick, isVariant: boolean): Pose {
  return POSES[selectPoseName(trick, isVariant)];
}
