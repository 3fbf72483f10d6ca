import { useNavigation } from "@react-navigation/native";
import { findTrick } from "@spindrift/catalog";
import { explainPlan, MAX_PLAN_TRICK_COUNT, type PlanInput } from "@spindrift/domain";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { Button, EmptyState, Text } from "../../components";
import { TrickPickerDialog } from "../tricks";
import { PlanTrickRow } from "./PlanTrickRow";
import type { PlanForm } from "./usePlanForm";

type PlanTrickListProps = {
  form: PlanForm;
  input: PlanInput;
  /** The screen's scroll view, which scrolls when a row is dragged to its edge. */
  scrollRef: AnimatedRef<ScrollView>;
};

export function PlanTrickList({ form, input, scrollRef }: PlanTrickListProps): ReactElement {
  const { t } = useTranslation("planner");
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { sport, trickIds, setTrickIds } = form;
  const items = explainPlan(
    trickIds.flatMap((id) => findTrick(id) ?? []),
    input,
  );

  function moveTrick(fromIndex: number, toIndex: number): void {
    const listedIds = items.map(({ trick }) => trick.id);
    listedIds.splice(toIndex, 0, ...listedIds.splice(fromIndex, 1));
    // A trick from a later release is not listed, and stays in the plan.
    setTrickIds([...new Set([...listedIds, ...trickIds])]);
  }

  return (
    <>
      {items.length === 0 && (
        <EmptyState icon={ListChecks} title={t("noTricksTitle")} message={t("noTricks")} />
      )}
      <Sortable.Grid
        data={items}
        keyExtractor={({ trick }) => trick.id}
        rowGap={8}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.03}
        overDrag="vertical"
        scrollableRef={scrollRef}
        hapticsEnabled
        onDragEnd={({ fromIndex, toIndex }) =>
          fromIndex !== toIndex && moveTrick(fromIndex, toIndex)
        }
        renderItem={({ item, index }) => (
          <PlanTrickRow
            item={item}
            position={index + 1}
            trickCount={items.length}
            onMove={(offset) => moveTrick(index, index + offset)}
            onOpen={() => navigation.navigate("TrickDetail", { trickId: item.trick.id })}
            onRemove={() => setTrickIds(trickIds.filter((id) => id !== item.trick.id))}
          />
        )}
      />
      {trickIds.length < MAX_PLAN_TRICK_COUNT ? (
        <Button
          variant="outline"
          size="small"
          icon={Plus}
          label={t("addTrick")}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Text variant="caption" tone="muted" className="text-center">
          {t("full", { count: MAX_PLAN_TRICK_COUNT })}
        </Text>
      )}
      <TrickPickerDialog
        isOpen={isPickerOpen}
        sport={sport}
        excludedIds={trickIds}
        onPick={(trick) => setTrickIds([...trickIds, trick.id])}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
