import { findTrick } from "@spindrift/catalog";
import type { Plan } from "@spindrift/domain";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, IconButton, ListRow, Panel } from "../../components";
import { useBag } from "../../hooks/riderData";
import { useTodaysPlan } from "../../hooks/useTodaysPlan";
import { TrickCardStrip } from "../tricks";
import { DraftNotice } from "./DraftNotice";
import { TodayButton } from "./TodayButton";
import { usePlanLimit } from "./usePlanLimit";

const CARD_WIDTH = 88;

type SavedPlanCardProps = { plan: Plan; onOpen: () => void; onDelete: () => void };

export function SavedPlanCard({ plan, onOpen, onDelete }: SavedPlanCardProps): ReactElement {
  const { t } = useTranslation(["planner", "shared"]);
  const bag = useBag();
  const isToday = useTodaysPlan()?.id === plan.id;
  const isDraft = usePlanLimit().isDraft(plan.id);
  const tricks = plan.trickIds.flatMap((id) => findTrick(id) ?? []);
  return (
    <Panel padding="rows" className="mb-3">
      <ListRow
        title={plan.name}
        subtitle={`${t(`shared:sport.${plan.sport}`)} · ${t("trickCount", { count: tricks.length })}`}
        trailing={
          <View className="gap-1">
            {isDraft && <Badge kind="neutral" label={t("draft.badge")} />}
            {isToday && <Badge kind="upNext" label={t("savedPlans.today")} />}
          </View>
        }
        onPress={onOpen}
        actions={
          <IconButton
            icon={Trash}
            variant="plain"
            label={t("deletion.open", { name: plan.name })}
            onPress={onDelete}
          />
        }
      />
      <View className="gap-3 pb-3">
        <TrickCardStrip key={plan.id} tricks={tricks} bag={bag} cardWidth={CARD_WIDTH} />
        <DraftNotice plan={plan} />
        <TodayButton plan={plan} size="small" />
      </View>
    </Panel>
  );
}
