import { useNavigation } from "@react-navigation/native";
import { getTrick } from "@spindrift/catalog";
import { type CardAward, formatPoints, getAwardPoints } from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Button, Text, TrickCard } from "../../../components";
import { ThemeScope } from "../../../theme";

const COLLAPSED_CARD_COUNT = 3;

function CardRow({ award: { trickId, kind } }: { award: CardAward }): ReactElement {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const trick = getTrick(trickId);
  const points = formatPoints(getAwardPoints(kind, trick.band));
  return (
    <Pressable
      role="button"
      aria-label={t("cards.label", { kind: t(`cards.${kind}`), trick: trick.name, points })}
      onPress={() => navigation.navigate("TrickDetail", { trickId })}
      className="flex-row items-center min-h-11 gap-3 py-1 active:opacity-60"
    >
      <TrickCard trick={trick} state={kind === "gold" ? "mastered" : "landed"} width={36} />
      <View className="flex-1">
        <Text variant="overline" tone={kind === "gold" ? "gold" : "link"}>
          {t(`cards.${kind}`)}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {trick.name}
        </Text>
      </View>
      <Text variant="number">{t("cards.points", { points })}</Text>
    </Pressable>
  );
}

export function SessionCards({ cards }: { cards: readonly CardAward[] }): ReactElement | null {
  const { t } = useTranslation("sessions");
  const [isExpanded, setIsExpanded] = useState(false);
  if (cards.length === 0) return null;

  const visibleCards = isExpanded ? cards : cards.slice(0, COLLAPSED_CARD_COUNT);
  return (
    <ThemeScope
      palette="dark"
      className="rounded-panel border border-border bg-surface px-4 py-1.5"
    >
      {visibleCards.map((award) => (
        <CardRow key={`${award.kind}:${award.trickId}`} award={award} />
      ))}
      {visibleCards.length < cards.length && (
        <Button
          variant="text"
          label={t("cards.showAll", { count: cards.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ThemeScope>
  );
}
