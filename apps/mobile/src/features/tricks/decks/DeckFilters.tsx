import { BANDS, type TrickState } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow } from "../../../components";
import type { DeckFilter } from "./deckRows";

const STATES: readonly TrickState[] = ["available", "landed", "mastered", "locked"];

type DeckFiltersProps = { filter: DeckFilter; onChange: (filter: DeckFilter) => void };

/** Pressing the selected chip of a row clears that filter. */
export function DeckFilters({ filter, onChange }: DeckFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <ChipRow>
        {BANDS.map((band) => (
          <Chip
            key={band}
            role="checkbox"
            label={t(`band.${band}`)}
            isSelected={filter.band === band}
            onPress={() => onChange({ ...filter, band: filter.band === band ? null : band })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {STATES.map((state) => (
          <Chip
            key={state}
            role="checkbox"
            label={t(`trickState.${state}`)}
            isSelected={filter.state === state}
            onPress={() => onChange({ ...filter, state: filter.state === state ? null : state })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
