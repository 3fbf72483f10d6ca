import type { Attempt, Session } from "@spindrift/domain";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";

import { Text } from "../../../components";
import { HERO_GRADIENT } from "../../../theme";
import { AwardFan, listLandedCards } from "../AwardFan";

const MAX_CARD_WIDTH = 76;
const CARD_WIDTH_FRACTION = 0.19;

type NoRouteHeaderProps = { session: Session; attempts: readonly Attempt[]; style: ViewStyle };

/** Replaces the map with the reason for its absence and the cards of the landed tricks. */
export function NoRouteHeader({ session, attempts, style }: NoRouteHeaderProps): ReactElement {
  const { t } = useTranslation("sessions");
  const cardWidth = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width * CARD_WIDTH_FRACTION);
  return (
    <View className="flex-row items-end gap-4 px-4" style={style}>
      <LinearGradient colors={HERO_GRADIENT} style={StyleSheet.absoluteFill} />
      <View className="flex-1">
        <Text variant="overline" tone="white">
          {t("review.noRoute")}
        </Text>
        <Text variant="label" tone="white">
          {t(`review.noRouteReason.${session.source}`)}
        </Text>
      </View>
      <View aria-hidden className="pb-1 pr-2">
        <AwardFan
          cards={listLandedCards(attempts)}
          cardWidth={cardWidth}
          overlap={cardWidth * 0.45}
        />
      </View>
    </View>
  );
}
