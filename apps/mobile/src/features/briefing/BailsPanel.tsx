import { formatLocalTime, getDeviceTimeZone } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Stat, Text } from "../../components";
import { InsightPanel, WithheldNote } from "../analytics";
import { BriefingTrickRow } from "./BriefingTrickRow";
import type { BriefingView } from "./briefingView";
import { CoachingCue } from "./CoachingCue";

export function BailsPanel({ view: { briefing, bag } }: { view: BriefingView }): ReactElement {
  const { t } = useTranslation("briefing");
  const { recentBails, recentAttemptCount } = briefing;
  return (
    <InsightPanel
      title={t("bails.title")}
      sample={t("bails.sample", { count: recentAttemptCount })}
    >
      {recentBails.map(({ trick, tally: { attemptCount, landedCount, lastAttemptAt } }) => (
        <BriefingTrickRow
          key={trick.id}
          trick={trick}
          bag={bag}
          subtitle={t("bails.tally", {
            count: attemptCount,
            day: formatLocalTime(lastAttemptAt, getDeviceTimeZone(), "D MMM"),
          })}
          trailing={
            <Stat
              label={t("bails.count")}
              value={attemptCount - landedCount}
              tone="danger"
              className="items-end"
            />
          }
        >
          <CoachingCue trick={trick} />
        </BriefingTrickRow>
      ))}
      {recentAttemptCount === 0 && <WithheldNote text={t("bails.withheld")} />}
      {recentAttemptCount > 0 && recentBails.length === 0 && (
        <Text tone="muted">{t("bails.none")}</Text>
      )}
    </InsightPanel>
  );
}
