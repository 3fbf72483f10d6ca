import type { Trick } from "@spindrift/domain";
import { useTranslation } from "react-i18next";

import { showToast } from "../../../components";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import { deleteGoal, saveGoal } from "../../../repositories/goals";

type GoalActions = { pinGoal: (trick: Trick) => void; unpinGoal: (trick: Trick) => void };

export function useGoalActions(): GoalActions {
  const { t } = useTranslation("tricks");
  const save = useLocalWrite(saveGoal);
  const remove = useLocalWrite(deleteGoal);

  function pinGoal({ id, sport }: Trick): void {
    save.mutate({ sport, trickId: id });
  }

  function unpinGoal(trick: Trick): void {
    const action = { label: t("goal.undo"), onPress: () => pinGoal(trick) };
    remove.mutate(trick.sport, {
      onSuccess: () => showToast(t("goal.unpinned", { name: trick.name }), { action }),
    });
  }

  return { pinGoal, unpinGoal };
}
