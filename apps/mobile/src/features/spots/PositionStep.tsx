import type { Position } from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Screen } from "../../components";
import { useActiveSpot } from "../conditions";
import { PositionPicker } from "./PositionPicker";

type PositionStepProps = {
  initialPosition: Position | null;
  onConfirm: (position: Position) => void;
  onCancel: () => void;
};

export function PositionStep({
  initialPosition,
  onConfirm,
  onCancel,
}: PositionStepProps): ReactElement {
  const { t } = useTranslation("spots");
  const activeSpot = useActiveSpot();
  const [position, setPosition] = useState(initialPosition);
  return (
    <Screen
      title={t("picker.title")}
      layout="fixed"
      onBack={onCancel}
      footer={
        <Button
          label={t("picker.confirm")}
          isDisabled={!position}
          onPress={() => position && onConfirm(position)}
        />
      }
    >
      <View className="flex-1 pb-3">
        <PositionPicker
          position={position}
          initialCenter={activeSpot ? { lat: activeSpot.lat, lon: activeSpot.lon } : undefined}
          onChange={setPosition}
        />
      </View>
    </Screen>
  );
}
