import { useNavigation } from "@react-navigation/native";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button, Screen, Text } from "../../../components";
import { showUpgradePrompt } from "../../subscription";

type ExampleScreenProps = { feature: "analytics" | "briefing"; title: string; children: ReactNode };

/** The label and the upgrade offer stay in view while the example scrolls. */
export function ExampleScreen({ feature, title, children }: ExampleScreenProps): ReactElement {
  const { t } = useTranslation("analytics");
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <View className="gap-1.5">
          <Text variant="captionStrong" tone="warning" className="text-center">
            {t("example.label")}
          </Text>
          <Button
            icon={Sparkles}
            label={t(`example.unlock.${feature}`)}
            onPress={() => showUpgradePrompt(feature)}
          />
        </View>
      }
    >
      <Banner kind="info" message={t(`example.notice.${feature}`)} />
      {children}
    </Screen>
  );
}
