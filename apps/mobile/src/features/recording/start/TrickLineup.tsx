import { useNavigation } from "@react-navigation/native";
import type { Sport } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { useTodaysPlan } from "../../../hooks/useTodaysPlan";
import { TrickCardStrip } from "../../tricks";
import { useLiveTricks } from "../live/useLiveTricks";

const MAX_CARD_COUNT = 8;

/** The first group of cards on the live screen: today's plan, else Up next, else the bag. */
export function TrickLineup({ sport }: { sport: Sport }): ReactElement {
  const { t } = useTranslation("recording");
  const navigation = useNavigation();
  const bag = useBag();
  const plan = useTodaysPlan(sport);
  const entries = useLiveTricks(sport).slice(0, MAX_CARD_COUNT);
  const firstGroup = entries[0]?.group ?? "upNext";
  const tricks = entries.filter(({ group }) => group === firstGroup).map(({ trick }) => trick);
  return (
    <>
      <SectionHeader
        title={plan ? t("start.plan") : t(`live.group.${firstGroup}`)}
        action={{
          label: t(plan ? "start.editPlan" : "start.makePlan"),
          onPress: () => navigation.navigate("Planner", plan ? { planId: plan.id } : { sport }),
        }}
      />
      <TrickCardStrip tricks={tricks} bag={bag} />
    </>
  );
}
