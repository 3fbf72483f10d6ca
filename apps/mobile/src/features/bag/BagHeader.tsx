import { formatPoints, type Sport } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow, Panel, Stat } from "../../components";
import { useLevelProgress } from "../../hooks/riderData";
import type { BagCard } from "./bagCards";
import { LevelBar, RemainingPoints } from "./LevelPanel";

type BagHeaderProps = {
  cards: readonly BagCard[];
  sports: readonly Sport[];
  selectedSport: Sport | null;
  onSelectSport: (sport: Sport | null) => void;
};

export function BagHeader({
  cards,
  sports,
  selectedSport,
  onSelectSport,
}: BagHeaderProps): ReactElement {
  const { t } = useTranslation(["bag", "shared"]);
  const progress = useLevelProgress();
  const goldCount = cards.filter(({ entry }) => entry.state === "mastered").length;
  return (
    <View className="gap-3">
      <Panel className="gap-2">
        <View className="flex-row flex-wrap gap-x-2">
          <Stat label={t("stats.level")} value={progress.level} className="grow" />
          <Stat label={t("stats.cards")} value={cards.length} className="grow" />
          <Stat label={t("stats.gold")} value={goldCount} tone="gold" className="grow" />
          <Stat label={t("stats.points")} value={formatPoints(progress.points)} className="grow" />
        </View>
        <LevelBar progress={progress} />
        <RemainingPoints progress={progress} />
      </Panel>
      {sports.length > 1 && cards.length > 0 && (
        <ChipRow>
          <Chip
            label={t("allSports")}
            isSelected={selectedSport === null}
            onPress={() => onSelectSport(null)}
          />
          {sports.map((sport) => (
            <Chip
              key={sport}
              label={t("sportCount", {
                sport: t(`shared:sport.${sport}`),
                count: cards.filter(({ trick }) => trick.sport === sport).length,
              })}
              isSelected={selectedSport === sport}
              onPress={() => onSelectSport(sport)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
