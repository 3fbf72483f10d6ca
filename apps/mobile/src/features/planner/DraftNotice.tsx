import type { Plan } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components";
import { usePlanActions } from "./usePlanActions";
import { FREE_PLAN_LIMIT, usePlanLimit } from "./usePlanLimit";

/** Renders nothing unless the server refused `plan` at the free limit. */
export function DraftNotice({ plan }: { plan: Plan }): ReactElement | null {
  const { t } = useTranslation("planner");
  const { isDraft, canAddPlan } = usePlanLimit();
  const { addPlan } = usePlanActions();
  if (!isDraft(plan.id)) return null;
  return (
    <Banner
      kind="warning"
      message={canAddPlan ? t("draft.canSave") : t("draft.atLimit", { count: FREE_PLAN_LIMIT })}
      action={{
        label: t(canAddPlan ? "draft.save" : "draft.upgrade"),
        onPress: () => addPlan(plan),
      }}
    />
  );
}
