import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../components";

type LandingBarProps = { landedCount: number; attemptCount: number };

/** "3 of 5 landed", with a bar that is split between landings and bails. */
export function LandingBar({ landedCount, attemptCount }: LandingBarProps): ReactElement {
  const { t } = useTranslation("sessions");
  const bailedCount = attemptCount - landedCount;
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="caption" tone="muted" numberOfLines={1} className="min-w-[88px] shrink">
        {t("landedOfTotal", { landedCount, attemptCount })}
      </Text>
      <View aria-hidden className="h-1.5 flex-1 flex-row gap-0.5">
        {landedCount > 0 && (
          <View className="rounded-full bg-landed" style={{ flexGrow: landedCount }} />
        )}
        {bailedCount > 0 && (
          <View className="rounded-full bg-bailed" style={{ flexGrow: bailedCount }} />
        )}
      </View>
    </View>
  );
}
