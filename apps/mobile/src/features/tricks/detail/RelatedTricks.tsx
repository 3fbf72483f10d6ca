import { getTrick } from "@spindrift/catalog";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionHeader, TrickRow } from "../../../components";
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
  const { t } = useTranslation();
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
          subtitle={
            showsSport ? `${t(`sport.${trick.sport}`)} · ${t(`band.${trick.band}`)}` : undefined
          }
          onPress={() => onOpen(trick.id)}
        />
      ))}
    </View>
  );
}
