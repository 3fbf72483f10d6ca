import {
  type ConditionsSummary,
  formatHeight,
  getCompassPoint,
  joinMeasurement,
  MIN_SURF_WAVE_M,
  type SportOutlook,
  type Units,
  type VerdictReason,
} from "@spindrift/domain";

import { i18n } from "../../i18n/i18n";
import { type ForecastClock, formatForecastTime, formatWindow } from "./forecastTime";

type SummaryLines = { headline: string; detail: string };

/** Rounds away from a missed bound, so that 14.7 kt does not read "15 kt, just under 15". */
function roundWind(windKt: number, reason: VerdictReason): number {
  if (reason === "slightlyLight") return Math.floor(windKt);
  return reason === "slightlyStrong" ? Math.ceil(windKt) : Math.round(windKt);
}

/** "18 kt, gusts 22, inside 15–25". */
export function describeReason(outlook: SportOutlook, units: Units): string {
  const { reason, mean, windRange } = outlook;
  const { windKt = 0, gustKt = 0, windDir = 0, waveM = null } = mean ?? {};
  const formatWave = (heightM: number): string => joinMeasurement(formatHeight(heightM, units));
  const wind = roundWind(windKt, reason);
  return i18n.t(`conditions:reason.${reason}`, {
    wind,
    gust: Math.max(wind, Math.round(gustKt)),
    direction: getCompassPoint(windDir),
    range: windRange ? `${windRange.minKt}–${windRange.maxKt}` : "",
    // 0.46 m must not read "0.5 m, just under 0.5 m".
    wave: formatWave(Math.min(waveM ?? 0, reason === "slightlySmall" ? 0.44 : Infinity)),
    minWave: formatWave(MIN_SURF_WAVE_M),
  });
}

/** "On until 17:00" or "Go tomorrow 09:00–13:00"; null without a window. */
export function describeWindow({ windows }: SportOutlook, clock: ForecastClock): string | null {
  const [window] = windows;
  if (!window) return null;
  return window.startsAt <= clock.now
    ? i18n.t("conditions:window.open", { time: formatForecastTime(window.endsAt, clock) })
    : i18n.t("conditions:window.next", { window: formatWindow(window, clock) });
}

function getSportNames({ sport }: Pick<SportOutlook, "sport">): {
  sport: string;
  lowerSport: string;
} {
  const name = i18n.t(`sport.${sport}`);
  return { sport: name, lowerSport: name.toLowerCase() };
}

/** "Wing and wake are on too. Surf is marginal." */
function describeOthers(others: readonly SportOutlook[]): string {
  const sentences = (["go", "marginal"] as const).flatMap((verdict) => {
    const names = others
      .filter((outlook) => outlook.verdict === verdict)
      .map((outlook, index) => getSportNames(outlook)[index === 0 ? "sport" : "lowerSport"]);
    const last = names.pop();
    if (!last) return [];
    const values = { count: names.length + 1, first: names.join(", "), last };
    return i18n.t(`conditions:summary.other.${verdict}`, values);
  });
  return sentences.join(" ");
}

/** What is possible today: the best sport, then the other sports or the next Go window. */
export function describeSummary(
  { best, others, window }: ConditionsSummary,
  clock: ForecastClock,
): SummaryLines {
  if (window && window.startsAt <= clock.now) {
    const time = formatForecastTime(window.endsAt, clock);
    return {
      headline: i18n.t("conditions:summary.onUntil", { ...getSportNames(window), time }),
      detail: describeOthers(others),
    };
  }

  const isDark = best.verdict === "go" && best.hours[0]?.isDaylight === false;
  const headline = i18n.t(
    `conditions:summary.${isDark ? "dark" : best.reason}`,
    getSportNames(best),
  );
  if (best.verdict === "unknown") return { headline, detail: "" };
  const detail = window
    ? i18n.t("conditions:summary.nextWindow", {
        ...getSportNames(window),
        window: formatWindow(window, clock),
      })
    : i18n.t("conditions:summary.noWindow");
  return { headline, detail };
}
