import type { Plan } from "@spindrift/domain";
import { useTranslation } from "react-i18next";

import { showToast } from "../../components";
import type { Database } from "../../db/database";
import { useLocalWrite } from "../../hooks/useLocalWrite";
import { savePlan, updatePlan } from "../../repositories/plans";
import { useServices } from "../../services/ServicesContext";
import { showUpgradePrompt } from "../subscription";
import { usePlanLimit } from "./usePlanLimit";

type PlanActions = {
  isSaving: boolean;
  /** Saves a new plan or a draft. At the free limit it offers the upgrade and saves nothing. */
  addPlan: (plan: Plan, onSaved?: () => void) => void;
  editPlan: (plan: Plan, onSaved?: () => void) => void;
  setTodaysPlan: (planId: string) => void;
};

export function usePlanActions(): PlanActions {
  const { t } = useTranslation("planner");
  const { clock } = useServices();
  const { canAddPlan } = usePlanLimit();
  const saving = useLocalWrite(savePlan);
  const scheduling = useLocalWrite((database: Database, planId: string) =>
    updatePlan(database, planId, { plannedAt: clock.getTime() }),
  );

  function storePlan(plan: Plan, onSaved?: () => void): void {
    saving.mutate(plan, {
      onSuccess: () => {
        showToast(t("saved"));
        onSaved?.();
      },
    });
  }

  return {
    isSaving: saving.isPending,
    addPlan: (plan, onSaved) =>
      canAddPlan ? storePlan(plan, onSaved) : showUpgradePrompt("plans"),
    editPlan: storePlan,
    setTodaysPlan: scheduling.mutate,
  };
}
