import { BANDS, SPORTS } from "@spindrift/domain";
import { z } from "zod/v3";

const idSchema = z.string().regex(/^(kite|wing|wake|surf)(-[a-z0-9]+)+$/);
const flagSchema = z.literal(true).optional();

const motionSchema = z.strictObject({
  kind: z.enum(["ride", "carve", "air", "invert", "slide"]),
  spinDeg: z.number().int().min(0),
  flipCount: z.number().int().min(0),
  spinDirection: z.enum(["frontside", "backside"]).optional(),
  flipDirection: z.enum(["back", "front"]).optional(),
  isToeside: flagSchema,
  isSwitch: flagSchema,
  grab: z.enum(["nose", "tail", "toeEdge", "heelEdge", "double"]).optional(),
  isExtended: flagSchema,
  hasHandlePass: flagSchema,
  isUnhooked: flagSchema,
  kiteLoopCount: z.number().int().min(1).optional(),
  isBoardOff: flagSchema,
  landing: z.enum(["blind", "toeside", "wrapped", "revert"]).optional(),
  terrain: z.enum(["rail", "kicker", "wave", "lip", "barrel"]).optional(),
  board: z.enum(["directional", "foil", "longboard"]).optional(),
});

const trickSchema = z.strictObject({
  id: idSchema,
  name: z.string().min(1).max(32),
  aliases: z.array(z.string().min(1)),
  band: z.enum(BANDS),
  prerequisiteIds: z.array(idSchema).max(3),
  description: z.string().min(1).max(300),
  coachingCue: z.string().min(1).max(140),
  crossSportTrickIds: z.array(idSchema).optional(),
  motion: motionSchema,
  minWindKt: z.number().int().positive().optional(),
  maxWindKt: z.number().int().positive().optional(),
  minWaveM: z.number().positive().optional(),
});

/** The format of a file in `data/`. Tests and the generator apply it; the app does not load it. */
export const deckFileSchema = z.strictObject({
  id: idSchema,
  sport: z.enum(SPORTS),
  name: z.string().min(1),
  order: z.number().int().positive(),
  earlyAccess: flagSchema,
  sets: z
    .array(
      z.strictObject({
        id: idSchema,
        name: z.string().min(1),
        order: z.number().int().positive(),
        tricks: z.array(trickSchema).min(3),
      }),
    )
    .min(1),
});

export type DeckFile = z.infer<typeof deckFileSchema>;
