import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { BrandMark, Text } from "../components";
import { FIXED_COLORS } from "../theme";

/** Continues the splash screen while the account opens. */
export function LaunchScreen({ message }: { message?: string }): ReactElement {
  return (
    <View className="flex-1 items-center justify-center bg-ink">
      <StatusBar style="light" />
      <BrandMark size={120} />
      {message !== undefined && (
        <View className="absolute bottom-24 items-center gap-3">
          <ActivityIndicator color={FIXED_COLORS.accent} />
          <Text tone="white">{message}</Text>
        </View>
      )}
    </View>
  );
}
