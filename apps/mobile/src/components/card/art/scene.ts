import type { Motion, TrickState } from "@spindrift/domain";

import { createRandom } from "../random";
import { drawBackdrop, drawWater } from "./backdrop";
import { drawGear } from "./gear";
import { type Shape, transformPoint } from "./geometry";
import { createLayout, RIDER_CENTER } from "./layout";
import { type CardPalette, getCardPalette } from "./palette";
import { type CardTrick, selectPose } from "./poses";
import { drawMotionMarks, drawRider, drawSpray } from "./rider";
import { drawTerrain } from "./terrain";

export type Scene = {
  sky: CardPalette["sky"];
  /** In drawing order. */
  shapes: Shape[];
  isMirrored: boolean;
  /** The rotation, written large in the sky; empty without one. */
  numeral: string;
};

function formatNumeral({ spinDeg, flipCount }: Motion): string {
  if (spinDeg > 0) return String(spinDeg);
  return flipCount > 1 ? `×${flipCount}` : "";
}

/** The sport sets the water and gear, the band the sky, `motion` the rider, and the id the rest. */
export function createScene(trick: CardTrick, state: TrickState): Scene {
  const { motion } = trick;
  const random = createRandom(trick.id);
  const palette = getCardPalette(trick, state);
  const pose = selectPose(trick, random(0, 1) < 0.45);
  const layout = createLayout(trick, random);
  const { rider } = layout;
  const hand = transformPoint(pose.leadArm[1], rider);

  const shapes: Shape[] = [
    ...drawBackdrop(trick.band, transformPoint(RIDER_CENTER, rider), palette, random),
    ...drawTerrain(trick, palette, random),
    { name: "trail", d: layout.trail, stroke: palette.sky.line, strokeWidth: 2.8, opacity: 0.85 },
    {
      name: "landingTrail",
      d: layout.landingTrail,
      stroke: palette.sky.line,
      strokeWidth: 2.4,
      strokeDasharray: "0.5 6",
    },
    ...drawGear({ trick, hand, rider, palette, random }),
    ...drawWater(palette, random),
    ...drawSpray(layout, palette, random),
    ...drawRider(trick, pose, rider, palette),
    ...drawMotionMarks(trick, pose, rider, palette),
  ];
  return {
    sky: palette.sky,
    shapes: shapes.filter((shape) => shape.d !== ""),
    // A switch toeside trick travels the same way as a regular heelside one.
    isMirrored: Boolean(motion.isToeside) !== Boolean(motion.isSwitch),
    numeral: formatNumeral(motion),
  };
}
