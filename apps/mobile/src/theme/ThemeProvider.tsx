import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-1">{children}</View>;
}
