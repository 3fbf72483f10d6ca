import {
  type BagEntry,
  formatHeight,
  formatLocalTime,
  getDeviceTimeZone,
  joinMeasurement,
} from "@spindrift/domain";
import { useTranslation } from "react-i18next";

import { useProfile, useSpots } from "../../../hooks/riderData";
import type { TrickHistory } from "./trickHistory";

type HistoryFact = { label: string; value: string };

const DATE_TEMPLATE = "D MMM YYYY";

/** The rows on the back of a card. A fact that was not recorded has no row. */
export function useHistoryFacts(entry: BagEntry, history: TrickHistory): HistoryFact[] {
  const { t } = useTranslation("bag");
  const { units } = useProfile();
  const spots = useSpots();

  const facts: HistoryFact[] = [];
  const isMarkedFirst = entry.source !== "session";
  if (isMarkedFirst) {
    facts.push({
      label: t("history.marked"),
      value: formatLocalTime(entry.firstLandedAt, getDeviceTimeZone(), DATE_TEMPLATE),
    });
  }
  if (!history.firstLanding) return facts;

  const { at, tryNumber, session } = history.firstLanding;
  const { conditions, sport } = session;
  const spot = spots.find(({ id }) => id === session.spotId);
  facts.push({
    label: t(isMarkedFirst ? "history.firstLogged" : "history.firstLanded"),
    value: formatLocalTime(at, session.timeZone, DATE_TEMPLATE),
  });
  if (tryNumber !== null) facts.push({ label: t("history.try"), value: String(tryNumber) });
  if (spot) facts.push({ label: t("history.spot"), value: spot.name });
  if (sport === "surf" && conditions?.waveM) {
    facts.push({
      label: t("history.waves"),
      value: joinMeasurement(formatHeight(conditions.waveM, units)),
    });
  } else if (conditions) {
    facts.push({
      label: t("history.wind"),
      value: t("history.windValue", {
        windKt: Math.round(conditions.windKt),
        gustKt: Math.round(conditions.gustKt),
      }),
    });
  }
  facts.push({
    label: t("history.landings"),
    value: t("history.landingsValue", { landCount: history.landCount, tryCount: history.tryCount }),
  });
  return facts;
}
