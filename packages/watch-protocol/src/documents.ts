import { BANDS, MAX_ATTEMPT_COUNT, SPORTS } from "@spindrift/domain";
import { z } from "zod/v3";

export const idSchema = z.string().min(1).max(100);
export const integerSchema = z.number().int().safe();
const nameSchema = z.string().max(200);
const timeSchema = integerSchema.nonnegative();
const sportSchema = z.enum(SPORTS);

const trickSchema = z.object({
  id: idSchema,
  sport: sportSchema,
  deckId: idSchema,
  setId: idSchema,
  name: nameSchema,
  band: z.enum(BANDS),
  nextIds: z.array(idSchema),
});
export type WatchTrick = z.infer<typeof trickSchema>;

/** The tricks of the rider's sports, in catalogue order. It rarely changes. */
export const catalogSchema = z.object({
  tricks: z.array(trickSchema),
  /** Deck and set names by id. */
  groupNames: z.record(idSchema, nameSchema),
});
export type WatchCatalog = z.infer<typeof catalogSchema>;

const planSchema = z.object({
  id: idSchema,
  name: nameSchema,
  sport: sportSchema,
  trickIds: z.array(idSchema),
});
export type WatchPlan = z.infer<typeof planSchema>;

export const riderSchema = z.object({
  paidUntil: timeSchema.nullable(),
  units: z.enum(["metric", "imperial"]),
  sports: z.array(sportSchema),
  bag: z.array(
    z.object({
      trickId: idSchema,
      state: z.enum(["landed", "mastered"]),
      firstLandedAt: timeSchema,
      landCount: integerSchema.nonnegative(),
      sessionCount: integerSchema.nonnegative(),
      source: z.enum(["onboarding", "session", "manual"]),
    }),
  ),
  /** In the order that the watch offers them. */
  plans: z.array(planSchema),
  /** The tricks that the watch offers in a session without a plan. */
  upNextIds: z.array(idSchema),
});
export type WatchRider = z.infer<typeof riderSchema>;

const attemptSchema = z.object({
  id: idSchema,
  trickId: idSchema,
  result: z.enum(["landed", "bailed"]),
  at: timeSchema,
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
});
export type WatchAttempt = z.infer<typeof attemptSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  sport: sportSchema,
  startedAt: timeSchema,
  endedAt: timeSchema,
  timeZone: nameSchema,
  attempts: z.array(attemptSchema).max(MAX_ATTEMPT_COUNT),
});
export type WatchSession = z.infer<typeof sessionSchema>;

export const statusSchema = z.object({
  batteryPercent: integerSchema.min(0).max(100).nullable(),
  isRecording: z.boolean(),
  /** Ended sessions that the phone has not acknowledged, oldest first. */
  pendingSessionIds: z.array(idSchema),
  catalogRevision: integerSchema.nullable(),
  riderRevision: integerSchema.nullable(),
});
export type WatchStatus = z.infer<typeof statusSchema>;
