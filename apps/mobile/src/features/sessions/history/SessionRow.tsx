import { useNavigation } from "@react-navigation/native";
import {
  formatDistance,
  formatLocalTime,
  formatSessionDuration,
  formatSpeed,
  joinMeasurement,
  type Measurement,
} from "@spindrift/domain";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Panel, Text } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import type { AggregateSyncState } from "../../../hooks/useOutbox";
import { joinDetails } from "../../../i18n/details";
import { useThemeColors } from "../../../theme";
import { LandingBar } from "../LandingBar";
import type { HistorySession } from "../queries";
import { getSessionTitle } from "../sessionText";
import { useSpotName } from "../useSpotName";
import { RouteThumbnail } from "./RouteThumbnail";

const UNSYNCED_STYLES = {
  pending: { icon: CloudUpload, tone: "warning" },
  failed: { icon: CircleAlert, tone: "danger" },
} as const;

function UnsyncedLabel({ state }: { state: keyof typeof UNSYNCED_STYLES }): ReactElement {
  const { t } = useTranslation("sessions");
  const colors = useThemeColors();
  const { icon: Icon, tone } = UNSYNCED_STYLES[state];
  return (
    <View className="flex-row items-center gap-1">
      <Icon size={14} color={colors[tone]} />
      <Text variant="captionStrong" tone={tone}>
        {t(`history.${state}`)}
      </Text>
    </View>
  );
}

type SessionRowProps = { session: HistorySession; syncState: AggregateSyncState["state"] };

export const SessionRow = memo(function SessionRow({
  session,
  syncState,
}: SessionRowProps): ReactElement {
  const { t } = useTranslation(["sessions", "shared"]);
  const navigation = useNavigation();
  const { units } = useProfile();

  const title = getSessionTitle(session);
  const details = joinDetails([
    formatLocalTime(session.startedAt, session.timeZone, "ddd D MMM"),
    t(`shared:sport.${session.sport}`),
    useSpotName(session.spotId),
  ]);
  const figures: Measurement[] = [formatSessionDuration(session.endedAt - session.startedAt)];
  if (session.distanceM > 0) figures.push(formatDistance(session.distanceM, units));
  if (session.maxSpeedKmh > 0) figures.push(formatSpeed(session.maxSpeedKmh, units));
  const { landedCount, attemptCount } = session;
  const isUnreviewed = session.state === "ended";
  const label = joinDetails([
    title,
    details,
    ...figures.map(joinMeasurement),
    attemptCount > 0 && t("landedOfTotal", { landedCount, attemptCount }),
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
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {details}
        </Text>
        <View className="mt-0.5 flex-row flex-wrap gap-x-3">
          {figures.map(({ value, unit }) => (
            <View key={unit} className="flex-row items-baseline gap-x-0.5">
              <Text variant="numberSmall">{value}</Text>
              <Text variant="caption" tone="muted">
                {unit}
              </Text>
            </View>
          ))}
        </View>
        {attemptCount > 0 && <LandingBar landedCount={landedCount} attemptCount={attemptCount} />}
        {(isUnreviewed || syncState !== "synced") && (
          <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {isUnreviewed && <Badge kind="upNext" label={t("history.unreviewed")} />}
            {syncState !== "synced" && <UnsyncedLabel state={syncState} />}
          </View>
        )}
      </View>
    </Panel>
  );
});
