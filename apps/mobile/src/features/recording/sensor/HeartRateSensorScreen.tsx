import { useMutation } from "@tanstack/react-query";
import Heart from "lucide-react-native/icons/heart";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button, Hero, Screen, Text } from "../../../components";
import type { RootScreenProps } from "../../../navigation/params";
import type { BluetoothDevice } from "../../../services/bluetooth";
import { FIXED_COLORS } from "../../../theme";
import { useHeartRate, useRecorder } from "../useRecorder";
import { SensorSearch } from "./SensorSearch";

export function HeartRateSensorScreen({
  navigation,
}: RootScreenProps<"HeartRateSensor">): ReactElement {
  const { t } = useTranslation(["recording", "shared"]);
  const { heartRate } = useRecorder().sensors;
  const { sensor, isConnected, bpm } = useHeartRate();
  const pairing = useMutation({
    mutationFn: (chosenSensor: BluetoothDevice | null) => heartRate.setSensor(chosenSensor),
  });

  return (
    <Screen title={t("sensor.title")} onBack={navigation.goBack}>
      {pairing.isError && <Banner kind="error" message={t("shared:saveFailed")} />}
      {sensor ? (
        <>
          <Hero shape="panel" className="items-center gap-1">
            <View className="mt-4">
              <Heart
                size={36}
                color={FIXED_COLORS.bailed}
                fill={isConnected ? FIXED_COLORS.bailed : "none"}
              />
            </View>
            <View accessible className="flex-row items-baseline gap-2">
              <Text variant="numberHuge">{bpm ?? "– –"}</Text>
              <Text variant="heading" tone="muted">
                {t("sensor.bpm")}
              </Text>
            </View>
            <Text variant="titleSmall" className="text-center">
              {sensor.name ?? t("sensor.unnamed")}
            </Text>
            <Text variant="label" tone="muted" aria-live="polite" className="mb-4 text-center">
              {t(isConnected ? "sensor.connected" : "sensor.connecting")}
            </Text>
          </Hero>
          <Text variant="caption" tone="muted" className="px-1">
            {t("sensor.reconnectHint")}
          </Text>
          <Button
            variant="outline"
            icon={Unlink}
            label={t("sensor.forget")}
            onPress={() => pairing.mutate(null)}
            className="mt-auto"
          />
        </>
      ) : (
        <SensorSearch onPair={pairing.mutate} />
      )}
    </Screen>
  );
}
