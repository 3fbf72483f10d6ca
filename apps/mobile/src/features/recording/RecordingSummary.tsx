import { formatDistance, formatDuration } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Panel, Stat } from "../../components";
import { useProfile } from "../../hooks/riderData";
import type { Recording } from "./recorder/Recording";
import { useSessionAttempts } from "./useSessionAttempts";

/** What `recording` holds up to the time `until`. */
export function RecordingSummary({
  recording,
  until,
}: {
  recording: Recording;
  until: number;
}): ReactElement {
  const { t } = useTranslation("recording");
  const { units } = useProfile();
  const { session } = recording;
  const attempts = useSessionAttempts(session.id).data ?? [];
  return (
    <Panel className="flex-row flex-wrap justify-between gap-3">
      <Stat label={t("stat.time")} value={formatDuration(until - session.startedAt)} />
      <Stat
        label={t("stat.distance")}
        {...formatDistance(recording.getLiveReading(until).distanceM, units)}
      />
      <Stat
        label={t("stat.landed")}
        value={attempts.filter(({ result }) => result === "landed").length}
        unit={t("stat.ofAttempts", { count: attempts.length })}
      />
    </Panel>
  );
}
