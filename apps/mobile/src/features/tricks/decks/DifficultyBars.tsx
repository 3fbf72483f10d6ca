import { BANDS, compareBands, type Trick, type TrickState } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components";
import { useTrickStates } from "../useTrickStates";

const HEIGHT_PER_BAND = 10;

/** In the order of the bars within a band. */
const STATES: readonly TrickState[] = ["mastered", "landed", "available", "locked"];

const STATE_CLASSES: Record<TrickState, string> = {
  mastered: "bg-gold-text",
  landed: "bg-accent",
  available: "bg-white",
  locked: "bg-white/25",
};

/** One bar per trick, easiest first. Its height shows the band and its colour the state. */
export function DifficultyBars({ tricks }: { tricks: readonly Trick[] }): ReactElement {
  const { t } = useTranslation();
  const getState = useTrickStates();
  const bars = tricks
    .map((trick) => ({ trick, state: getState(trick) }))
    .sort(
      (first, second) =>
        compareBands(first.trick, second.trick) ||
        STATES.indexOf(first.state) - STATES.indexOf(second.state),
    );
  const bands = BANDS.filter((band) => tricks.some((trick) => trick.band === band));
  return (
    <View aria-hidden className="gap-1">
      <View className="flex-row items-end gap-0.5">
        {bars.map(({ trick, state }) => (
          <View
            key={trick.id}
            className={`flex-1 rounded-[3px] ${STATE_CLASSES[state]}`}
            style={{ height: HEIGHT_PER_BAND * (BANDS.indexOf(trick.band) + 1) }}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        {bands
          .filter((band) => band === bands[0] || band === bands.at(-1))
          .map((band) => (
            <Text key={band} variant="caption" tone="muted">
              {t(`band.${band}`)}
            </Text>
          ))}
      </View>
    </View>
  );
}
