import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Hero, Panel, Screen, Text } from "../../../components";
import type { RootScreenProps } from "../../../navigation/params";
import { useThemeColors } from "../../../theme";
import { DeleteAccountRow } from "../deletion/DeleteAccountRow";
import { ExportRow } from "../ExportRow";
import { SettingsGroup } from "../SettingsGroup";

const TOPICS = [
  { key: "private", Icon: Lock },
  { key: "public", Icon: Users },
  { key: "location", Icon: MapPin },
  { key: "services", Icon: Globe },
] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<"Privacy">): ReactElement {
  const { t } = useTranslation("settings");
  const colors = useThemeColors();
  return (
    <Screen title={t("privacy.title")} onBack={navigation.goBack}>
      <Hero shape="panel">
        <Text variant="titleSmall">{t("privacy.headline")}</Text>
        <Text tone="muted">{t("privacy.intro")}</Text>
      </Hero>
      {TOPICS.map(({ key, Icon }) => (
        <Panel key={key} className="gap-1.5">
          <View className="flex-row items-center gap-2.5">
            <Icon size={20} color={colors.link} />
            <Text variant="heading" role="heading" className="flex-1">
              {t(`privacy.${key}.title`)}
            </Text>
          </View>
          <Text tone="muted">{t(`privacy.${key}.text`)}</Text>
        </Panel>
      ))}
      <SettingsGroup title={t("privacy.control")}>
        <ExportRow />
        <DeleteAccountRow />
      </SettingsGroup>
    </Screen>
  );
}
