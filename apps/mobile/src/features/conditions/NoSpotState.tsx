import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components";
import { SpotArt } from "./SpotArt";

export function NoSpotState(): ReactElement {
  const { t } = useTranslation("conditions");
  const navigation = useNavigation();
  return (
    <EmptyState
      artwork={<SpotArt />}
      title={t("empty.title")}
      message={t("empty.message")}
      action={{
        label: t("empty.action"),
        icon: Plus,
        onPress: () => navigation.navigate("SpotEditor"),
      }}
    />
  );
}
