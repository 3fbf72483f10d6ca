import { type Attempt, formatLocalTime, hasValidPosition } from "@spindrift/domain";

import { i18n } from "../../i18n/i18n";
import type { MapPin } from "../../services/map";
import { getTrickName } from "./sessionText";

/** One pin for each attempt that has a position. A pin has the id of its attempt. */
export function createAttemptPins(attempts: readonly Attempt[], timeZone: string): MapPin[] {
  return attempts.filter(hasValidPosition).map(({ id, lat, lon, result, trickId, at }) => ({
    id,
    lat,
    lon,
    kind: result,
    accessibilityLabel: i18n.t("sessions:review.pin", {
      result: i18n.t(`result.${result}`),
      trick: getTrickName(trickId),
      time: formatLocalTime(at, timeZone),
    }),
  }));
}
