import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text } from "../../components";

export function NoSpotCard(): ReactElement {
  const { t } = useTranslation("conditions");
  const navigation = useNavigation();
  return (
    <View className="gap-2 pt-2">
      <Text variant="title" role="heading">
        {t("empty.title")}
      </Text>
      <Text tone="muted">{t("empty.message")}</Text>
      <Button
        variant="outline"
        icon={Plus}
        label={t("empty.action")}
        onPress={() => navigation.navigate("SpotEditor")}
        className="mt-2"
      />
    </View>
  );
}
