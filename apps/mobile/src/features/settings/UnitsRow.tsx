import type { Units } from "@spindrift/domain";
import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow, SegmentedControl } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { useLocalWrite } from "../../hooks/useLocalWrite";
import { updateProfile } from "../../repositories/profile";

const UNIT_SYSTEMS: Units[] = ["metric", "imperial"];

export function UnitsRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { units } = useProfile();
  const update = useLocalWrite(updateProfile);
  return (
    <View className="pb-3">
      <ListRow icon={Ruler} title={t("units.title")} subtitle={t(`units.example.${units}`)} />
      <SegmentedControl
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={units}
        onChange={(value) => update.mutate({ units: value })}
      />
    </View>
  );
}
