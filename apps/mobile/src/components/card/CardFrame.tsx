import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FIXED_COLORS } from "../../theme";

export const CARD_ASPECT_RATIO = 7 / 5;

const { goldLight, gold, goldDark } = FIXED_COLORS;
const FOIL_COLORS = [goldLight, gold, goldLight, goldDark] as const;

type CardFrameProps = { width: number; isGold: boolean; children: ReactNode };

export function CardFrame({ width, isGold, children }: CardFrameProps): ReactElement {
  const borderRadius = Math.max(5, width * 0.085);
  const padding = Math.max(1.5, width * 0.028);
  const boxShadow = isGold ? `0 0 ${Math.round(width * 0.1)}px ${gold}80` : "0 1px 4px #07202E33";
  return (
    <View
      className="bg-white"
      style={{ width, height: width * CARD_ASPECT_RATIO, borderRadius, padding, boxShadow }}
    >
      {isGold && (
        <LinearGradient
          colors={FOIL_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
      )}
      <View
        className="flex-1 overflow-hidden"
        style={{ borderRadius: borderRadius - padding * 0.8 }}
      >
        {children}
      </View>
    </View>
  );
}
