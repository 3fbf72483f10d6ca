import { useNavigation } from "@react-navigation/native";
import { getDecks, listDeckTricks } from "@spindrift/catalog";
import { computeTrickProgress, type Deck, type Sport } from "@spindrift/domain";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Badge, Panel, ProgressBar, Text } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { SPORT_COLORS } from "../../../theme";
import { DeckCover } from "./DeckCover";

function DeckTile({ deck }: { deck: Deck }): ReactElement {
  const { t } = useTranslation("tricks");
  const navigation = useNavigation();
  const progress = computeTrickProgress(listDeckTricks(deck), useBag());
  const progressLabel = t("progress", progress);
  const { deep, base } = SPORT_COLORS[deck.sport];
  return (
    <Panel
      padding="none"
      onPress={() => navigation.navigate("Deck", { deckId: deck.id })}
      className="grow"
    >
      <View className="items-center pb-2 pt-4">
        <LinearGradient colors={[deep, base]} style={StyleSheet.absoluteFill} />
        <DeckCover deck={deck} />
        {deck.earlyAccess && (
          <View className="absolute bottom-2">
            <Badge kind="member" label={t("decks.earlyAccess")} />
          </View>
        )}
      </View>
      <View className="grow justify-between gap-2 px-2.5 py-3">
        <View>
          <Text variant="label">{deck.name}</Text>
          <Text variant="caption" tone="muted">
            {progressLabel}
          </Text>
        </View>
        <View aria-hidden>
          <ProgressBar fraction={progress.fraction} label={progressLabel} height={6} />
        </View>
      </View>
    </Panel>
  );
}

export function DeckGrid({ sport }: { sport: Sport }): ReactElement {
  return (
    <ScrollView contentContainerClassName="flex-row flex-wrap px-2.5 pb-1">
      {getDecks(sport).map((deck) => (
        <View key={deck.id} className="w-1/2 px-1.5 pb-3">
          <DeckTile deck={deck} />
        </View>
      ))}
    </ScrollView>
  );
}
