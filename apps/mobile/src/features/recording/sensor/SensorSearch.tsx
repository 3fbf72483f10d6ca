import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Linking, View } from "react-native";

import {
  Button,
  Divider,
  EmptyState,
  ListRow,
  Panel,
  SectionHeader,
  Text,
} from "../../../components";
import type { BluetoothDevice } from "../../../services/bluetooth";
import { useThemeColors } from "../../../theme";
import { PulseArt } from "./PulseArt";
import { type SensorProblem, useSensorSearch } from "./useSensorSearch";

function ProblemState({
  problem,
  onRetry,
}: {
  problem: SensorProblem;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation(["recording", "shared"]);
  const retry = { label: t("shared:action.retry"), onPress: onRetry };
  const openSettings = {
    label: t("sensor.openSettings"),
    onPress: () => void Linking.openSettings(),
  };
  const actions = {
    poweredOff: retry,
    scanFailed: retry,
    unauthorized: openSettings,
    unsupported: undefined,
  };
  return (
    <>
      <EmptyState
        icon={BluetoothOff}
        title={t(`sensor.problem.${problem}.title`)}
        message={t(`sensor.problem.${problem}.message`)}
        action={actions[problem]}
      />
      {problem === "unauthorized" && <Button variant="outline" {...retry} />}
    </>
  );
}

export function SensorSearch({
  onPair,
}: {
  onPair: (sensor: BluetoothDevice) => void;
}): ReactElement {
  const { t } = useTranslation("recording");
  const colors = useThemeColors();
  const { status, sensors, startSearch } = useSensorSearch();

  if (status === "idle" || status === "requesting") {
    return (
      <EmptyState
        artwork={<PulseArt />}
        title={t("sensor.introTitle")}
        message={t("sensor.introMessage")}
        action={{
          label: t("sensor.search"),
          onPress: startSearch,
          isBusy: status === "requesting",
        }}
      />
    );
  }
  if (status !== "scanning") return <ProblemState problem={status} onRetry={startSearch} />;

  return (
    <>
      <SectionHeader title={t("sensor.nearby")} />
      <Panel padding="rows">
        {sensors.map((sensor) => {
          const name = sensor.name ?? t("sensor.unnamed");
          return (
            <Fragment key={sensor.id}>
              <ListRow
                icon={HeartPulse}
                title={name}
                actions={
                  <Button
                    size="small"
                    label={t("sensor.pair")}
                    accessibilityLabel={t("sensor.pairSensor", { name })}
                    onPress={() => onPair(sensor)}
                    className="my-2"
                  />
                }
              />
              <Divider />
            </Fragment>
          );
        })}
        <View className="min-h-[52px] flex-row items-center gap-3">
          <ActivityIndicator color={colors.link} />
          <Text tone="muted">{t("sensor.searching")}</Text>
        </View>
      </Panel>
      <Text variant="caption" tone="muted" className="px-1">
        {t("sensor.searchHint")}
      </Text>
    </>
  );
}
