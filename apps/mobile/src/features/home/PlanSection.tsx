import { useNavigation } from "@react-navigation/native";
import { findTrick } from "@spindrift/catalog";
import { MAX_PLAN_TRICK_COUNT, type Plan, type Sport } from "@spindrift/domain";
import ListChecks from "lucide-react-native/icons/list-checks";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Panel, SectionHeader, Text } from "../../components";
import { useBag } from "../../hooks/riderData";
import { TrickCardStrip, useUpNext } from "../tricks";

type PlanSectionProps = { plan: Plan | undefined; sport: Sport };

/** Today's plan, or without one the tricks that are up next in `sport`. */
export function PlanSection({ plan, sport }: PlanSectionProps): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const bag = useBag();
  const upNext = useUpNext(sport).slice(0, MAX_PLAN_TRICK_COUNT);
  const tricks = plan ? plan.trickIds.flatMap((id) => findTrick(id) ?? []) : upNext;
  return (
    <>
      <SectionHeader
        title={t(plan ? "plan.today" : "plan.upNext")}
        action={{
          label: t("plan.briefing"),
          icon: Sparkles,
          onPress: () => navigation.navigate("Briefing"),
        }}
      />
      {tricks.length === 0 && <Text tone="muted">{t("plan.nothingNext")}</Text>}
      <TrickCardStrip tricks={tricks} bag={bag} />
      <Panel padding="rows">
        <ListRow
          icon={ListChecks}
          title={plan ? t("plan.edit") : t("plan.create")}
          subtitle={plan ? plan.name : t("plan.createHint")}
          onPress={() => navigation.navigate("Planner", plan ? { planId: plan.id } : { sport })}
        />
      </Panel>
    </>
  );
}
