import type { Trick, TrickState } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text, TrickCard, TrickStateMark } from "../../../components";

type DeckCardProps = {
  trick: Trick;
  state: TrickState;
  width: number;
  /** A paid preview shows its locked cards in colour. */
  isPreview: boolean;
  onPress: () => void;
};

export function DeckCard({ trick, state, width, isPreview, onPress }: DeckCardProps): ReactElement {
  const { t } = useTranslation();
  const band = t(`band.${trick.band}`);
  return (
    <Pressable
      role="button"
      aria-label={[trick.name, t(`trickState.${state}`), band].join(", ")}
      onPress={onPress}
      className="active:opacity-80"
      style={{ width }}
    >
      <View aria-hidden className="items-center gap-1">
        <TrickCard
          trick={trick}
          state={isPreview && state === "locked" ? "available" : state}
          width={width}
        />
        <Text variant="tab" tone="muted" className="text-center">
          {band}
        </Text>
        <View className="absolute -top-3">
          <TrickStateMark state={state} />
        </View>
      </View>
    </Pressable>
  );
}
