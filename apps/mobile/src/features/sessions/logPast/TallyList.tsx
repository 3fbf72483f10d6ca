import type { Sport, Trick, TrickTally } from "@spindrift/domain";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, SectionHeader, Text } from "../../../components";
import { TrickPickerDialog } from "../../tricks";
import { TallyPanel } from "./TallyPanel";

type TallyListProps = {
  sport: Sport;
  tallies: TrickTally[];
  onChange: (tallies: TrickTally[]) => void;
};

export function TallyList({ sport, tallies, onChange }: TallyListProps): ReactElement {
  const { t } = useTranslation("sessions");
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addTrick({ id }: Trick): void {
    onChange([...tallies, { trickId: id, landed: 1, bailed: 0 }]);
  }

  return (
    <>
      <SectionHeader title={t("logPast.tricks")} />
      {tallies.length === 0 && <Text tone="muted">{t("logPast.tricksEmpty")}</Text>}
      {tallies.map((tally) => (
        <TallyPanel
          key={tally.trickId}
          tally={tally}
          onChange={(changed) => onChange(tallies.map((item) => (item === tally ? changed : item)))}
          onRemove={() => onChange(tallies.filter((item) => item !== tally))}
        />
      ))}
      <Button
        variant="outline"
        icon={Plus}
        label={t("logPast.addTrick")}
        onPress={() => setIsPickerOpen(true)}
      />
      <TrickPickerDialog
        isOpen={isPickerOpen}
        sport={sport}
        excludedIds={tallies.map(({ trickId }) => trickId)}
        onPick={addTrick}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
