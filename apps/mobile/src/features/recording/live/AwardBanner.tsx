import { getTrick } from "@spindrift/catalog";
import { type CardAward, formatPoints, getAwardPoints } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut, FlipInEasyY } from "react-native-reanimated";

import { Text, TrickCard } from "../../../components";

/** Covers the statistics for a moment and takes no touches, so logging carries on. */
export function AwardBanner({
  award,
  isCompact,
}: {
  award: CardAward;
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation("recording");
  const trick = getTrick(award.trickId);
  const isGold = award.kind === "gold";
  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    >
      <View
        accessible
        role="alert"
        className={`flex-1 flex-row items-center gap-4 rounded-[28px] border-2 bg-surface px-4 ${isGold ? "border-gold" : "border-accent"}`}
      >
        <Animated.View entering={FlipInEasyY.duration(500)}>
          <TrickCard
            trick={trick}
            state={isGold ? "mastered" : "landed"}
            width={isCompact ? 66 : 108}
            hasMovingSheen
          />
        </Animated.View>
        <View className="flex-1">
          <Text variant="overline" tone={isGold ? "gold" : "link"}>
            {t(`live.award.${award.kind}`)}
          </Text>
          <Text variant="titleSmall" numberOfLines={isCompact ? 2 : 3}>
            {trick.name}
          </Text>
          <Text variant={isCompact ? "numberSmall" : "number"} tone={isGold ? "gold" : "link"}>
            {`+${formatPoints(getAwardPoints(award.kind, trick.band))}`}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}
