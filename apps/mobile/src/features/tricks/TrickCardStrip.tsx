import { useNavigation } from "@react-navigation/native";
import { type Bag, getTrickState, type Trick } from "@spindrift/domain";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { TrickCard } from "../../components";

type TrickCardStripProps = {
  tricks: readonly Trick[];
  bag: Bag;
  cardWidth?: number;
  /** Replaces opening the trick. */
  onPick?: (trick: Trick) => void;
};

/** A row of cards that scrolls across its parent's padding of 16. A card opens its trick. */
export function TrickCardStrip({
  tricks,
  bag,
  cardWidth = 104,
  onPick,
}: TrickCardStripProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="-mx-4 -my-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2.5 px-4 py-2"
      >
        {tricks.map((trick) => (
          <TrickCard
            key={trick.id}
            trick={trick}
            state={getTrickState(trick, bag)}
            width={cardWidth}
            onPress={() =>
              onPick ? onPick(trick) : navigation.navigate("TrickDetail", { trickId: trick.id })
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}
