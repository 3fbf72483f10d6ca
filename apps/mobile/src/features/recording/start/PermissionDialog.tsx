import BatteryMedium from "lucide-react-native/icons/battery-medium";
import CircleStop from "lucide-react-native/icons/circle-stop";
import EyeOff from "lucide-react-native/icons/eye-off";
import Gauge from "lucide-react-native/icons/gauge";
import MapPin from "lucide-react-native/icons/map-pin";
import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Dialog, ListRow, Panel, Text } from "../../../components";
import type { PermissionStep } from "./useStartSession";

const POINT_ICONS = {
  foreground: [Gauge, MapPin, EyeOff],
  background: [Route, BatteryMedium, CircleStop],
};

type PermissionDialogProps = {
  step: PermissionStep;
  onContinue: () => void;
  onSkip: () => void;
  onClose: () => void;
};

export function PermissionDialog({
  step,
  onContinue,
  onSkip,
  onClose,
}: PermissionDialogProps): ReactElement {
  const { t } = useTranslation("recording");
  return (
    <Dialog
      isOpen
      title={t(`permission.${step}.title`)}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button
            label={t("permission.notNow")}
            variant="outline"
            onPress={onSkip}
            className="flex-1"
          />
          <Button label={t("permission.continue")} onPress={onContinue} className="flex-1" />
        </View>
      }
    >
      <Text>{t(`permission.${step}.message`)}</Text>
      <Panel padding="rows">
        {t(`permission.${step}.points`, { returnObjects: true }).map((point, index) => (
          <ListRow key={point} icon={POINT_ICONS[step][index]} title={point} />
        ))}
      </Panel>
    </Dialog>
  );
}
