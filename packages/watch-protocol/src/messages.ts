import { SPORTS } from "@spindrift/domain";
import { z } from "zod/v3";

import {
  catalogSchema,
  idSchema,
  integerSchema,
  riderSchema,
  sessionSchema,
  statusSchema,
} from "./documents";

export const phoneMessageSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("pair"),
    accountId: idSchema,
    riderName: z.string().max(200),
    code: z.string().regex(/^\d{4}$/),
  }),
  z.object({ type: z.literal("hello"), accountId: idSchema, pairingKey: idSchema }),
  z.object({ type: z.literal("putCatalog"), revision: integerSchema, catalog: catalogSchema }),
  z.object({ type: z.literal("putRider"), revision: integerSchema, rider: riderSchema }),
  z.object({ type: z.literal("getSession"), sessionId: idSchema }),
  z.object({ type: z.literal("acknowledgeSession"), sessionId: idSchema }),
  z.object({
    type: z.literal("startSession"),
    sport: z.enum(SPORTS),
    firstTrickId: idSchema.nullable(),
  }),
  z.object({ type: z.literal("unpair"), shouldEraseSessions: z.boolean() }),
]);
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;

const refusalReasonSchema = z.enum([
  "invalidMessage",
  "internalError",
  "notPaired",
  "helloRequired",
  "pairedToOtherAccount",
  "declined",
  "unknownSession",
  "notInForeground",
  "alreadyRecording",
  "subscriptionRequired",
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

export const watchMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("paired"), pairingKey: idSchema }),
  z.object({ type: z.literal("status"), status: statusSchema }),
  z.object({
    type: z.literal("session"),
    session: sessionSchema,
    /** The output of `encodeTrack`. */
    attachment: z.custom<Uint8Array>((value) => value instanceof Uint8Array),
  }),
  z.object({ type: z.literal("done") }),
  z.object({ type: z.literal("refused"), reason: refusalReasonSchema }),
  /** The only message that answers no request. */
  z.object({ type: z.literal("statusChanged"), status: statusSchema }),
]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;
export type WatchResponse = Exclude<WatchMessage, { type: "statusChanged" }>;
