import { listDeckTricks } from "@spindrift/catalog";
import { BANDS, type Deck, type TrickState } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow } from "../../../components";
import type { DeckFilter } from "./deckRows";

const STATES: readonly TrickState[] = ["available", "landed", "mastered", "locked"];

type DeckFiltersProps = { deck: Deck; filter: DeckFilter; onChange: (filter: DeckFilter) => void };

/** The deck's bands, then the states. Pressing a selected chip clears that filter. */
export function DeckFilters({ deck, filter, onChange }: DeckFiltersProps): ReactElement {
  const { t } = useTranslation();
  const deckBands = new Set(listDeckTricks(deck).map((trick) => trick.band));
  return (
    <ChipRow>
      {BANDS.filter((band) => deckBands.has(band)).map((band) => (
        <Chip
          key={band}
          role="checkbox"
          label={t(`band.${band}`)}
          isSelected={filter.band === band}
          onPress={() => onChange({ ...filter, band: filter.band === band ? null : band })}
        />
      ))}
      <View className="my-2.5 w-px bg-border-strong/50" />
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
  );
}
