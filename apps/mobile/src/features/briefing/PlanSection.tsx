import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, SectionHeader } from "../../components";
import { TrickCardStrip } from "../tricks";
import type { BriefingView } from "./briefingView";

export function PlanSection({ view }: { view: BriefingView }): ReactElement {
  const { t } = useTranslation("briefing");
  const navigation = useNavigation();
  const { briefing, bag, planId } = view;
  const editAction = planId
    ? {
        label: t("plan.edit"),
        icon: Pencil,
        onPress: () => navigation.navigate("Planner", { planId }),
      }
    : undefined;
  const unsuitableNames = briefing.unsuitableTricks.map(({ name }) => name).join(", ");
  return (
    <>
      <SectionHeader title={t(planId ? "plan.today" : "plan.suggested")} action={editAction} />
      <TrickCardStrip tricks={briefing.planTricks} bag={bag} />
      {unsuitableNames !== "" && (
        <Banner kind="warning" message={t("plan.unsuitable", { tricks: unsuitableNames })} />
      )}
    </>
  );
}
