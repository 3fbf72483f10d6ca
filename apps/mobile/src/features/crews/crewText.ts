import { addDays, formatDayKey, getDeviceTimeZone, getLocalDayKey } from "@spindrift/domain";

import { getErrorCode } from "../../api/apiError";
import { describeError } from "../../api/describeError";
import { i18n } from "../../i18n/i18n";

export function describeCrewError(error: unknown): string {
  switch (getErrorCode(error)) {
    case "invalid_invite_code":
      return i18n.t("crews:error.invalidCode");
    case "crew_full":
      return i18n.t("crews:error.crewFull");
    case "too_many_crews":
      return i18n.t("crews:error.tooManyCrews");
    default:
      return describeError(error);
  }
}

export function getSenderName(message: { senderId: string | null; senderName: string }): string {
  return message.senderId === null ? i18n.t("crews:deletedRider") : message.senderName;
}

export function formatDay(dayKey: string, now: number): string {
  const todayKey = getLocalDayKey(now, getDeviceTimeZone());
  if (dayKey === todayKey) return i18n.t("crews:today");
  if (dayKey === addDays(todayKey, -1)) return i18n.t("crews:yesterday");
  const isThisYear = formatDayKey(dayKey, "YYYY") === formatDayKey(todayKey, "YYYY");
  return formatDayKey(dayKey, isThisYear ? "ddd D MMM" : "D MMM YYYY");
}
