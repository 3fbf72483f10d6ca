import type { ReactElement } from "react";
import { View } from "react-native";

export function SessionsScreen(): ReactElement {
  return <View className="flex-1" />;
}
