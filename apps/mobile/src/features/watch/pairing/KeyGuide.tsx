import Check from "lucide-react-native/icons/check";
import List from "lucide-react-native/icons/list";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Panel, SectionHeader, Text } from "../../../components";
import { FIXED_COLORS } from "../../../theme";
import { CASE_COLOR } from "./WatchArt";

const { accent, bailed, black, ink, landed } = FIXED_COLORS;

/** Each gesture with the display that it brings up on the watch. */
const GESTURES = [
  { name: "click", Icon: Check, displayColor: landed, iconColor: ink },
  { name: "doubleClick", Icon: X, displayColor: bailed, iconColor: ink },
  { name: "hold", Icon: List, displayColor: black, iconColor: accent },
] as const;

export function KeyGuide(): ReactElement {
  const { t } = useTranslation("watch");
  return (
    <>
      <SectionHeader title={t("keys.title")} />
      <Panel className="gap-3">
        <View className="flex-row gap-2">
          {GESTURES.map(({ name, Icon, displayColor, iconColor }) => (
            <View key={name} accessible className="flex-1 items-center">
              <View className="mb-1.5 justify-center">
                <View className="absolute -right-1 h-4 w-2 rounded-sm bg-progress" />
                <View
                  className="h-16 w-16 items-center justify-center rounded-full border-4"
                  style={{ backgroundColor: displayColor, borderColor: CASE_COLOR }}
                >
                  <Icon size={26} strokeWidth={3} color={iconColor} />
                </View>
              </View>
              <Text variant="bodyStrong" className="text-center">
                {t(`keys.${name}.gesture`)}
              </Text>
              <Text variant="caption" tone="muted" className="text-center">
                {t(`keys.${name}.meaning`)}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="caption" tone="muted" className="text-center">
          {t("keys.rotary")}
        </Text>
      </Panel>
    </>
  );
}
