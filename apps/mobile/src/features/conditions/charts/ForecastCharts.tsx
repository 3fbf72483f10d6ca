import { formatLocalTime, listOutlooks } from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components";
import { isPhoneClockDifferent } from "../forecastTime";
import type { SpotConditions } from "../useSpotConditions";
import type { ForecastView } from "./ForecastPanel";
import { SwellPanel } from "./SwellPanel";
import { TidePanel } from "./TidePanel";
import { createTimeline } from "./timeline";
import { WindPanel } from "./WindPanel";

export function ForecastCharts({
  conditions,
}: {
  conditions: SpotConditions;
}): ReactElement | null {
  const { t } = useTranslation("conditions");
  const { spot, summary, clock } = conditions;
  const [index, setIndex] = useState(0);
  const timeline = createTimeline(summary.best.hours);
  if (timeline.length === 0) return null;

  const selectedIndex = Math.min(index, timeline.length - 1);
  const view: ForecastView = { timeline, clock, selectedIndex, onSelect: setIndex };
  return (
    <>
      {isPhoneClockDifferent(clock) && (
        <Banner
          kind="info"
          message={t("spotTime", { time: formatLocalTime(clock.now, clock.timeZone) })}
        />
      )}
      <WindPanel view={view} outlooks={listOutlooks(summary)} sportRanges={spot.sportRanges} />
      <SwellPanel view={view} />
      <TidePanel view={view} />
    </>
  );
}
