import { FlashList } from "@shopify/flash-list";
import type { Plan } from "@spindrift/domain";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ConfirmDialog, EmptyState, IconButton, Screen } from "../../components";
import { usePlans } from "../../hooks/riderData";
import { useDialogWrite } from "../../hooks/useDialogWrite";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useIsPaid } from "../../hooks/useIsPaid";
import { useTodaysPlan } from "../../hooks/useTodaysPlan";
import type { RootScreenProps } from "../../navigation/params";
import { deletePlan } from "../../repositories/plans";
import { showUpgradePrompt } from "../subscription";
import { SavedPlanCard } from "./SavedPlanCard";
import { FREE_PLAN_LIMIT, usePlanLimit } from "./usePlanLimit";

function FreeLimitNotice(): ReactElement {
  const { t } = useTranslation("planner");
  const { savedCount, canAddPlan } = usePlanLimit();
  return (
    <Banner
      kind="info"
      message={
        canAddPlan
          ? t("savedPlans.usage", { used: savedCount, limit: FREE_PLAN_LIMIT })
          : t("savedPlans.atLimit", { limit: FREE_PLAN_LIMIT })
      }
      action={{ label: t("savedPlans.upgrade"), onPress: () => showUpgradePrompt("plans") }}
    />
  );
}

export function SavedPlansScreen({ navigation }: RootScreenProps<"SavedPlans">): ReactElement {
  const { t } = useTranslation(["planner", "shared"]);
  const plans = usePlans();
  const todaysPlan = useTodaysPlan();
  const isPaid = useIsPaid();
  const isOffline = useIsOffline();
  const [planToDelete, setPlanToDelete] = useState<Plan | null>(null);
  const deletion = useDialogWrite(deletePlan, planToDelete !== null);
  const createPlan = (): void => navigation.push("Planner");
  const closeDialog = (): void => setPlanToDelete(null);

  return (
    <Screen
      title={t("savedPlans.title")}
      layout={plans.length === 0 ? "scroll" : "fixed"}
      onBack={navigation.goBack}
      actions={<IconButton icon={Plus} label={t("savedPlans.create")} onPress={createPlan} />}
    >
      {isOffline && <Banner kind="offline" message={t("savedPlans.offline")} />}
      {plans.length === 0 ? (
        <EmptyState
          title={t("savedPlans.emptyTitle")}
          message={t("savedPlans.emptyMessage")}
          action={{ label: t("savedPlans.emptyAction"), icon: Plus, onPress: createPlan }}
        />
      ) : (
        <FlashList
          data={todaysPlan ? [todaysPlan, ...plans.filter((plan) => plan !== todaysPlan)] : plans}
          keyExtractor={(plan) => plan.id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={isPaid ? null : FreeLimitNotice}
          ListHeaderComponentStyle={{ marginBottom: 12 }}
          renderItem={({ item: plan }) => (
            <SavedPlanCard
              plan={plan}
              onOpen={() => navigation.push("Planner", { planId: plan.id })}
              onDelete={() => setPlanToDelete(plan)}
            />
          )}
        />
      )}
      {planToDelete && (
        <ConfirmDialog
          isOpen
          title={t("deletion.title", { name: planToDelete.name })}
          message={t("deletion.message")}
          confirmLabel={t("shared:action.delete")}
          isBusy={deletion.isPending}
          error={deletion.errorMessage}
          onConfirm={() => deletion.mutate(planToDelete.id, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
