import { type Attempt, formatLocalTime, type Session } from "@spindrift/domain";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { IconButton, Panel, Stat, Text } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { joinDetails } from "../../../i18n/details";
import { type StatName, selectSessionStats } from "../sessionStats";
import { getSessionTitle } from "../sessionText";
import { useSpotName } from "../useSpotName";
import { SessionDetailsDialog } from "./SessionDetailsDialog";

const STAT_NAMES: StatName[] = ["time", "distance", "topSpeed", "heartRate", "landed", "tricks"];
const MAX_STAT_COUNT = 4;
/** In a narrower window, relative to the text size, the figures take two rows. */
const MIN_SINGLE_ROW_WIDTH = 370;

type SessionSummaryProps = { session: Session; attempts: readonly Attempt[] };

export function SessionSummary(props: SessionSummaryProps): ReactElement {
  const { session } = props;
  const { t } = useTranslation(["sessions", "shared"]);
  const { units } = useProfile();
  const { width, fontScale } = useWindowDimensions();
  const [isEditing, setIsEditing] = useState(false);

  const stats = selectSessionStats(props, units, STAT_NAMES, MAX_STAT_COUNT);
  const hasTwoRows = stats.length === MAX_STAT_COUNT && width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const details = joinDetails([
    t(`shared:sport.${session.sport}`),
    useSpotName(session.spotId),
    formatLocalTime(session.startedAt, session.timeZone, "ddd D MMM YYYY, HH:mm"),
    session.source === "watch" && t("review.fromWatch"),
  ]);

  return (
    <>
      <View>
        <View className="flex-row items-center">
          <Text variant="titleSmall" role="heading" className="shrink py-1.5">
            {getSessionTitle(session)}
          </Text>
          <IconButton
            icon={Pencil}
            variant="plain"
            label={t("review.edit")}
            onPress={() => setIsEditing(true)}
          />
        </View>
        <Text variant="caption" tone="muted" className="-mt-1">
          {details}
        </Text>
      </View>
      <Panel padding="none" className="flex-row flex-wrap gap-y-2 px-4 py-3">
        {stats.map(({ name, value, unit }) => (
          <Stat
            key={name}
            label={t(`stat.${name}`)}
            value={value}
            unit={unit || undefined}
            className={hasTwoRows ? "w-1/2" : "grow"}
          />
        ))}
      </Panel>
      {isEditing && <SessionDetailsDialog session={session} onClose={() => setIsEditing(false)} />}
    </>
  );
}
