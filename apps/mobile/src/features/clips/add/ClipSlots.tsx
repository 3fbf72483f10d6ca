import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "../../../api/types";
import { Text } from "../../../components";

/** A free rider's clips, as one segment for each slot. */
export function ClipSlots({ usage }: { usage: Schemas["ClipUsage"] }): ReactElement {
  const { t } = useTranslation("clips");
  const slotIndexes = Array.from({ length: usage.freeLimit }, (_, index) => index);
  return (
    <View className="gap-1.5 self-stretch">
      <Text variant="captionStrong" tone="muted" className="text-center">
        {t("add.usage", { ...usage })}
      </Text>
      <View aria-hidden className="flex-row gap-1">
        {slotIndexes.map((index) => (
          <View
            key={index}
            className={`h-2 flex-1 rounded-full ${index < usage.clipCount ? "bg-progress" : "bg-border"}`}
          />
        ))}
      </View>
    </View>
  );
}
