import { useNavigation } from "@react-navigation/native";
import {
  formatDistance,
  formatLocalTime,
  formatSessionDuration,
  joinMeasurement,
  type Measurement,
} from "@spindrift/domain";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Panel, Text } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import type { AggregateSyncState } from "../../../hooks/useOutbox";
import { useThemeColors } from "../../../theme";
import type { HistorySession } from "../queries";
import { getSessionTitle, joinDetails } from "../sessionText";
import { useSpotName } from "../useSpotName";
import { RouteThumbnail } from "./RouteThumbnail";

const SYNC_STYLES = {
  synced: { icon: CircleCheck, color: "textMuted" },
  pending: { icon: CloudUpload, color: "warning" },
  failed: { icon: CircleAlert, color: "danger" },
} as const;

type SessionRowProps = { session: HistorySession; syncState: AggregateSyncState["state"] };

export const SessionRow = memo(function SessionRow({
  session,
  syncState,
}: SessionRowProps): ReactElement {
  const { t } = useTranslation(["sessions", "shared"]);
  const navigation = useNavigation();
  const colors = useThemeColors();
  const { units } = useProfile();
  const { icon: SyncIcon, color: syncColor } = SYNC_STYLES[syncState];

  const title = getSessionTitle(session);
  const details = joinDetails([
    formatLocalTime(session.startedAt, session.timeZone, "ddd D MMM"),
    t(`shared:sport.${session.sport}`),
    useSpotName(session.spotId),
  ]);
  const figures: Measurement[] = [formatSessionDuration(session.endedAt - session.startedAt)];
  if (session.distanceM > 0) figures.push(formatDistance(session.distanceM, units));
  if (session.attemptCount > 0) {
    figures.push({ value: String(session.landedCount), unit: t("history.landedUnit") });
  }
  const isUnreviewed = session.state === "ended";
  const label = joinDetails([
    title,
    details,
    ...figures.map(joinMeasurement),
    t(`history.${syncState}`),
    isUnreviewed && t("history.unreviewed"),
  ]);

  return (
    <Panel
      padding="none"
      className="mb-2 flex-row items-center gap-3 p-2.5"
      accessibilityLabel={label}
      onPress={() => navigation.navigate("SessionReview", { sessionId: session.id })}
    >
      <RouteThumbnail
        routePreview={session.routePreview}
        sport={session.sport}
        source={session.source}
      />
      <View className="flex-1 pr-1">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <SyncIcon size={16} color={colors[syncColor]} />
        </View>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {details}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-x-3">
          {figures.map(({ value, unit }) => (
            <View key={unit} className="flex-row items-baseline gap-x-0.5">
              <Text variant="numberSmall">{value}</Text>
              <Text variant="caption" tone="muted">
                {unit}
              </Text>
            </View>
          ))}
        </View>
        {(isUnreviewed || syncState !== "synced") && (
          <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {isUnreviewed && <Badge kind="upNext" label={t("history.unreviewed")} />}
            {syncState !== "synced" && (
              <Text variant="captionStrong" tone={syncState === "failed" ? "danger" : "warning"}>
                {t(`history.${syncState}`)}
              </Text>
            )}
          </View>
        )}
      </View>
    </Panel>
  );
});
