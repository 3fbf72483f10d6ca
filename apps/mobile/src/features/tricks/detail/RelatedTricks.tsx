import { getTrick } from "@spindrift/catalog";
import type { ReactElement } from "react";
import { View } from "react-native";

import { SectionHeader, TrickRow } from "../../../components";
import { describeSportAndBand } from "../../../i18n/details";
import { useTrickStates } from "../useTrickStates";

type RelatedTricksProps = {
  title: string;
  trickIds: readonly string[];
  onOpen: (trickId: string) => void;
  showsSport?: boolean;
};

export function RelatedTricks({
  title,
  trickIds,
  onOpen,
  showsSport = false,
}: RelatedTricksProps): ReactElement | null {
  const getState = useTrickStates();
  if (trickIds.length === 0) return null;
  return (
    <View className="mt-1">
      <SectionHeader title={title} />
      {trickIds.map(getTrick).map((trick) => (
        <TrickRow
          key={trick.id}
          trick={trick}
          state={getState(trick)}
          subtitle={showsSport ? describeSportAndBand(trick) : undefined}
          onPress={() => onOpen(trick.id)}
        />
      ))}
    </View>
  );
}
