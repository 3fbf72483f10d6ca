import {
  formatDayKey,
  type LevelForecast,
  type LevelProgress,
  MIN_PACE_DAY_COUNT,
  MIN_PACE_SESSION_COUNT,
  PACE_DAY_COUNT,
} from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar, Stat, Text } from "../../../components";
import { describeSessionCount } from "../formatFigures";
import { InsightPanel, WithheldNote } from "../InsightPanel";

type LevelForecastPanelProps = { level: LevelProgress; forecast: LevelForecast };

export function LevelForecastPanel({ level, forecast }: LevelForecastPanelProps): ReactElement {
  const { t } = useTranslation(["analytics", "shared"]);
  const nextLevel = { level: level.level + 1 };
  const progressBar = (
    <ProgressBar fraction={level.fraction} label={t("level.progress", nextLevel)} />
  );
  return (
    <InsightPanel
      title={t("level.title", nextLevel)}
      sample={t("level.sample", {
        sessions: describeSessionCount(forecast.sessionCount),
        days: t("count.days", { count: forecast.dayCount }),
      })}
    >
      {forecast.status === "ready" ? (
        <>
          <Stat
            size="medium"
            label={t("level.atPace")}
            value={formatDayKey(forecast.dayKey, "D MMMM YYYY")}
          />
          {progressBar}
          <Text variant="label">
            {t("level.ready", {
              count: forecast.remainingSessionCount,
              remaining: t("shared:points", { count: level.pointsToNextLevel }),
              earned: t("shared:points", { count: forecast.points }),
              days: t("count.days", { count: forecast.dayCount }),
            })}
          </Text>
        </>
      ) : (
        <>
          {progressBar}
          <WithheldNote
            text={t(`level.${forecast.status}`, {
              minSessionCount: MIN_PACE_SESSION_COUNT,
              minDayCount: MIN_PACE_DAY_COUNT,
              paceDayCount: PACE_DAY_COUNT,
            })}
          />
        </>
      )}
    </InsightPanel>
  );
}
