import { useNavigation } from "@react-navigation/native";
import { getDecks } from "@spindrift/catalog";
import type { Sport } from "@spindrift/domain";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { DeckTile } from "./DeckTile";

export function DeckGrid({ sport }: { sport: Sport }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerClassName="flex-row flex-wrap px-2.5">
      {getDecks(sport).map((deck) => (
        <View key={deck.id} className="w-1/2 px-1.5 pb-4">
          <DeckTile deck={deck} onPress={() => navigation.navigate("Deck", { deckId: deck.id })} />
        </View>
      ))}
    </ScrollView>
  );
}
