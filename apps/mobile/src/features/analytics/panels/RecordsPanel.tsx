import { useNavigation } from "@react-navigation/native";
import {
  formatDayKey,
  formatNumber,
  formatSessionDuration,
  type Measurement,
  type PersonalRecord,
  type Units,
} from "@spindrift/domain";
import Check from "lucide-react-native/icons/check";
import Gauge from "lucide-react-native/icons/gauge";
import Route from "lucide-react-native/icons/route";
import Timer from "lucide-react-native/icons/timer";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow, Text } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { formatMetric } from "../formatFigures";
import { InsightPanel } from "../InsightPanel";

const ICONS = { topSpeed: Gauge, distance: Route, duration: Timer, landings: Check, points: Zap };

function formatRecord({ kind, value }: PersonalRecord, units: Units): Measurement {
  if (kind === "landings") return { value: formatNumber(value), unit: "" };
  return kind === "duration" ? formatSessionDuration(value) : formatMetric(kind, value, units);
}

type RecordsPanelProps = { records: readonly PersonalRecord[]; isExample: boolean };

export function RecordsPanel({ records, isExample }: RecordsPanelProps): ReactElement | null {
  const { t } = useTranslation(["analytics", "shared"]);
  const navigation = useNavigation();
  const { units } = useProfile();
  if (records.length === 0) return null;
  return (
    <InsightPanel title={t("records.title")} sample={t("period.all")}>
      <View className="-my-2">
        {records.map((record) => {
          const { id, sport, dayKey } = record.session;
          const { value, unit } = formatRecord(record, units);
          const openSession = (): void => navigation.navigate("SessionReview", { sessionId: id });
          return (
            <ListRow
              key={record.kind}
              icon={ICONS[record.kind]}
              title={t(`records.kind.${record.kind}`)}
              subtitle={`${t(`shared:sport.${sport}`)} · ${formatDayKey(dayKey, "D MMM YYYY")}`}
              trailing={
                <Text variant="number">
                  {value}
                  <Text variant="captionStrong" tone="muted">
                    {unit && ` ${unit}`}
                  </Text>
                </Text>
              }
              onPress={isExample ? undefined : openSession}
            />
          );
        })}
      </View>
    </InsightPanel>
  );
}
