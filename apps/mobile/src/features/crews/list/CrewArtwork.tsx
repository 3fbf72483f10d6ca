import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Seascape, Text } from "../../../components";

const COVER_CLASSES = "rounded-panel border-[3px] border-white";

/** Two crew covers in a pile: the artwork of the empty list. */
export function CrewArtwork(): ReactElement {
  const { t } = useTranslation("crews");
  return (
    <View aria-hidden className="h-[168px] w-[256px] justify-end pb-2">
      <View className="absolute inset-x-3 top-1.5" style={{ transform: [{ rotate: "5deg" }] }}>
        <Seascape seed="bay" riderCount={3} className={COVER_CLASSES}>
          <View className="h-10" />
        </Seascape>
      </View>
      <View style={{ transform: [{ rotate: "-4deg" }] }}>
        <Seascape seed="lagoon" riderCount={6} className={COVER_CLASSES}>
          <Text variant="titleSmall" allowFontScaling={false} className="px-3 pb-2">
            {t("list.emptyCover")}
          </Text>
        </Seascape>
      </View>
    </View>
  );
}
