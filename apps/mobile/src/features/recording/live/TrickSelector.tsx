import type { Sport } from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text } from "../../../components";
import { useTodaysPlan } from "../../../hooks/useTodaysPlan";
import { TrickPickerDialog } from "../../tricks";
import { TrickCarousel } from "./TrickCarousel";
import type { TrickSelection } from "./useTrickSelection";

export function TrickSelector({
  sport,
  selection,
}: {
  sport: Sport;
  selection: TrickSelection;
}): ReactElement {
  const { t } = useTranslation("recording");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selected = selection.entries[selection.selectedIndex];
  const groupEntries = selection.entries.filter(({ group }) => group === selected?.group);
  const planTrickIds = useTodaysPlan(sport)?.trickIds;
  return (
    <View className="flex-1">
      <View className="flex-row items-center justify-between">
        <Text variant="overline" tone="muted" numberOfLines={1} className="shrink">
          {selected &&
            t("live.position", {
              group: t(`live.group.${selected.group}`),
              number: groupEntries.indexOf(selected) + 1,
              total: groupEntries.length,
            })}
        </Text>
        <Button
          variant="text"
          label={t("live.allTricks")}
          onPress={() => setIsPickerOpen(true)}
          className="-mr-2"
        />
      </View>
      <TrickCarousel {...selection} />
      <TrickPickerDialog
        isOpen={isPickerOpen}
        sport={sport}
        onClose={() => setIsPickerOpen(false)}
        preferredIds={planTrickIds}
        onPick={(trick) => selection.selectTrick(trick.id)}
      />
    </View>
  );
}
