import { findTrick } from "@spindrift/catalog";
import type { Plan } from "@spindrift/domain";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge, Button, Hero, IconButton, Panel, Text } from "../../components";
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
  const content = (
    <>
      <View className="-mr-2 -mt-1 flex-row items-start">
        <Pressable
          role="button"
          onPress={() => onOpen()}
          className="flex-1 gap-1 active:opacity-60"
        >
          <Text variant="titleSmall" numberOfLines={2}>
            {plan.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {isToday && <Badge kind="upNext" label={t("savedPlans.today")} />}
            {isDraft && <Badge kind="neutral" label={t("draft.badge")} />}
            <Text variant="caption" tone="muted">
              {`${t(`shared:sport.${plan.sport}`)} · ${t("trickCount", { count: tricks.length })}`}
            </Text>
          </View>
        </Pressable>
        <IconButton
          icon={Trash}
          variant="plain"
          label={t("deletion.open", { name: plan.name })}
          onPress={onDelete}
        />
      </View>
      <TrickCardStrip key={plan.id} tricks={tricks} bag={bag} cardWidth={CARD_WIDTH} />
      <DraftNotice plan={plan} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          size="small"
          icon={Pencil}
          label={t("savedPlans.edit")}
          accessibilityLabel={t("savedPlans.editLabel", { name: plan.name })}
          className="grow"
          onPress={onOpen}
        />
        <TodayButton plan={plan} className="grow" />
      </View>
    </>
  );
  // A draft's notice lacks contrast on the gradient.
  return isToday && !isDraft ? (
    <Hero shape="panel" className="mb-3 gap-3">
      {content}
    </Hero>
  ) : (
    <Panel className="mb-3 gap-3">{content}</Panel>
  );
}
