import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Hero, Panel, Text } from "../../../components";
import { useThemeColors } from "../../../theme";

const TOPICS = [
  { key: "private", Icon: Lock },
  { key: "public", Icon: Users },
  { key: "location", Icon: MapPin },
  { key: "services", Icon: Globe },
] as const;

/** Who sees which data. It needs no account, so Sign-in shows it too. */
export function PrivacySummary(): ReactElement {
  const { t } = useTranslation("settings");
  const colors = useThemeColors();
  return (
    <>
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
    </>
  );
}
