import { BAND_POINTS, type Trick } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Checkbox, SectionHeader, TrickCard } from "../../components";
import type { ChecklistItem } from "./checklist";

type ChecklistRowProps = {
  item: ChecklistItem;
  tickedIds: ReadonlySet<string>;
  onChange: (tricks: Trick[], isTicked: boolean) => void;
};

export function ChecklistRow({ item, tickedIds, onChange }: ChecklistRowProps): ReactElement {
  const { t } = useTranslation(["onboarding", "shared"]);

  if (item.kind === "section") {
    const areAllTicked = item.tricks.every(({ id }) => tickedIds.has(id));
    const action = {
      label: t(areAllTicked ? "tricks.untickAll" : "tricks.tickAll"),
      onPress: () => onChange(item.tricks, !areAllTicked),
    };
    return (
      <View className="px-4 pt-2">
        <SectionHeader title={item.title ?? t("tricks.beyondGrom")} action={action} />
      </View>
    );
  }

  const { trick } = item;
  const isTicked = tickedIds.has(trick.id);
  return (
    <View className="px-4">
      <Checkbox
        label={trick.name}
        subtitle={`${t(`shared:band.${trick.band}`)} · ${t("shared:points", { count: BAND_POINTS[trick.band] })}`}
        leading={<TrickCard trick={trick} state={isTicked ? "landed" : "locked"} width={38} />}
        isChecked={isTicked}
        onChange={(value) => onChange([trick], value)}
      />
    </View>
  );
}
