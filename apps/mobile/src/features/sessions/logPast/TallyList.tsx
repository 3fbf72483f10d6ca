import type { Sport, Trick, TrickTally } from "@spindrift/domain";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, SectionHeader, Text } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { useLiveTricks } from "../../recording";
import { TrickCardStrip, TrickPickerDialog } from "../../tricks";
import { TallyPanel } from "./TallyPanel";

const SUGGESTION_COUNT = 12;
const SUGGESTION_CARD_WIDTH = 96;

type TallyListProps = {
  sport: Sport;
  tallies: TrickTally[];
  onChange: (tallies: TrickTally[]) => void;
};

export function TallyList({ sport, tallies, onChange }: TallyListProps): ReactElement {
  const { t } = useTranslation("sessions");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const bag = useBag();
  const talliedIds = tallies.map(({ trickId }) => trickId);
  const suggestions = useLiveTricks(sport)
    .map(({ trick }) => trick)
    .filter(({ id }) => !talliedIds.includes(id))
    .slice(0, SUGGESTION_COUNT);

  function addTrick({ id }: Trick): void {
    onChange([...tallies, { trickId: id, landed: 1, bailed: 0 }]);
  }

  return (
    <>
      <SectionHeader title={t("logPast.tricks")} />
      {tallies.length === 0 && (
        <Text variant="caption" tone="muted" className="-mt-2">
          {t("logPast.tricksEmpty")}
        </Text>
      )}
      {tallies.map((tally) => (
        <TallyPanel
          key={tally.trickId}
          tally={tally}
          onChange={(changed) => onChange(tallies.map((item) => (item === tally ? changed : item)))}
          onRemove={() => onChange(tallies.filter((item) => item !== tally))}
        />
      ))}
      <TrickCardStrip
        tricks={suggestions}
        bag={bag}
        cardWidth={SUGGESTION_CARD_WIDTH}
        onPick={addTrick}
      />
      <Button
        variant="outline"
        size="small"
        icon={Search}
        label={t("logPast.addTrick")}
        onPress={() => setIsPickerOpen(true)}
      />
      <TrickPickerDialog
        isOpen={isPickerOpen}
        sport={sport}
        excludedIds={talliedIds}
        onPick={addTrick}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
