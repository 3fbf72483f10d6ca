import { findTrick } from "@spindrift/catalog";
import { getDayPeriod, getLocalHour, type Session } from "@spindrift/domain";

import { i18n } from "../../i18n/i18n";

/** The rider's name for `session`, or one such as "Morning kite". */
export function getSessionTitle(
  session: Pick<Session, "name" | "sport" | "startedAt" | "timeZone">,
): string {
  if (session.name) return session.name;
  const period = getDayPeriod(getLocalHour(session.startedAt, session.timeZone));
  const sport = i18n.t(`sport.${session.sport}`).toLowerCase();
  return i18n.t(`sessions:defaultName.${period}`, { sport });
}

export function getTrickName(trickId: string): string {
  return findTrick(trickId)?.name ?? i18n.t("sessions:attempts.unknownTrick");
}
