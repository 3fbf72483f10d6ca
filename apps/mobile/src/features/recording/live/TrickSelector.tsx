import type { Sport } from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text } from "../../../components";
import { useTodaysPlan } from "../../../hooks/useTodaysPlan";
import { TrickPickerDialog } from "../../tricks";
import { TrickCarousel } from "./TrickCarousel";
import type { TrickSelection } from "./useTrickSelection";

type TrickSelectorProps = { sport: Sport; selection: TrickSelection; isCompact: boolean };

export function TrickSelector({ sport, selection, isCompact }: TrickSelectorProps): ReactElement {
  const { t } = useTranslation("recording");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selected = selection.entries[selection.selectedIndex];
  const groupEntries = selection.entries.filter(({ group }) => group === selected?.group);
  const planTrickIds = useTodaysPlan(sport)?.trickIds;
  return (
    <View className="grow">
      <View className="flex-row items-center justify-between">
        <View className="shrink">
          <Text variant="overline" tone="muted" numberOfLines={1}>
            {selected &&
              t("live.position", {
                group: t(`live.group.${selected.group}`),
                number: groupEntries.indexOf(selected) + 1,
                total: groupEntries.length,
              })}
          </Text>
          {/* The name on a small card is too small to read in glare. */}
          {isCompact && (
            <Text variant="bodyStrong" numberOfLines={1}>
              {selected?.trick.name}
            </Text>
          )}
        </View>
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
