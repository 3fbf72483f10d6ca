import { z } from "zod/v3";

export const MAX_SESSION_NAME_LENGTH = 60;

/** Collapses whitespace and control characters. The length is in code points, as on the server. */
export const sessionNameSchema = z
  .string()
  .transform((name) =>
    name
      .normalize("NFC")
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim(),
  )
  .refine((name) => [...name].length <= MAX_SESSION_NAME_LENGTH);

export type DayPeriod = "morning" | "afternoon" | "evening" | "night";

/** Names a session that the rider has not named. `localHour` is from 0 to 23. */
export function getDayPeriod(localHour: number): DayPeriod {
  if (localHour < 4 || localHour >= 22) return "night";
  if (localHour < 12) return "morning";
  return localHour < 17 ? "afternoon" : "evening";
}
