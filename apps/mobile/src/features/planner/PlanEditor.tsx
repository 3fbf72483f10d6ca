import { formatLocalTime, getDeviceTimeZone, type Sport } from "@spindrift/domain";
import Bookmark from "lucide-react-native/icons/bookmark";
import Shuffle from "lucide-react-native/icons/shuffle";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";

import {
  Banner,
  Button,
  Chip,
  DiscardDialog,
  Screen,
  SectionHeader,
  SportTabs,
  showToast,
  TextField,
  useDiscardGuard,
} from "../../components";
import { usePlans, useProfile } from "../../hooks/riderData";
import type { RootScreenProps } from "../../navigation/params";
import { useServices } from "../../services/ServicesContext";
import { SendToWatchButton } from "../watch";
import { DraftNotice } from "./DraftNotice";
import { PlanConditions } from "./PlanConditions";
import { PlanTrickList } from "./PlanTrickList";
import { TodayButton } from "./TodayButton";
import { usePlanActions } from "./usePlanActions";
import { usePlanForm } from "./usePlanForm";
import type { PlanInputs } from "./usePlanInputs";

const MAX_NAME_LENGTH = 60;

type PlanEditorProps = {
  navigation: RootScreenProps<"Planner">["navigation"];
  /** Undefined for a new plan. */
  planId: string | undefined;
  initialSport: Sport;
  inputs: PlanInputs;
};

export function PlanEditor({
  navigation,
  inputs,
  initialSport,
  ...props
}: PlanEditorProps): ReactElement {
  const { t } = useTranslation(["planner", "shared"]);
  const { clock, createId } = useServices();
  const { sports } = useProfile();
  const [planId, setPlanId] = useState(props.planId);
  const savedPlan = usePlans().find((plan) => plan.id === planId);
  const form = usePlanForm({ savedPlan, initialSport, getInput: inputs.getInput });
  const { addPlan, editPlan, isSaving } = usePlanActions();
  const { discardDialog } = useDiscardGuard(form.hasChanges);
  const [pendingSport, setPendingSport] = useState<Sport | null>(null);
  const scrollRef = useAnimatedRef<ScrollView>();
  const { sport, trickIds } = form;
  const defaultName = t("defaultName", {
    sport: t(`shared:sport.${sport}`),
    date: formatLocalTime(clock.getTime(), getDeviceTimeZone(), "ddd D MMM"),
  });

  function submitPlan(): void {
    const name = form.name.replace(/\s+/g, " ").trim() || defaultName;
    if (savedPlan) {
      editPlan({ ...savedPlan, name, trickIds }, () => form.setName(name));
      return;
    }
    // A plan that was deleted while it was open gets a new id, because its deletion would win.
    const id = createId();
    const now = clock.getTime();
    addPlan(
      { id, name, sport, trickIds, createdAt: now, plannedAt: now, sentToWatchAt: null },
      () => {
        form.setName(name);
        setPlanId(id);
      },
    );
  }

  function regenerateTricks(): void {
    const previousIds = trickIds;
    if (!form.regenerateTricks()) showToast(t("noOtherTricks"));
    else if (form.isEdited) {
      const undo = { label: t("undo"), onPress: () => form.setTrickIds(previousIds) };
      showToast(t("regenerated"), { action: undo });
    }
  }

  function confirmSport(): void {
    if (pendingSport) form.selectSport(pendingSport);
    setPendingSport(null);
  }

  return (
    <Screen
      title={t("title")}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      actions={
        <Chip
          icon={Bookmark}
          label={t("openSaved")}
          accessibilityLabel={t("savedPlans.title")}
          onPress={() => navigation.navigate("SavedPlans", undefined, { pop: true })}
        />
      }
      footer={
        savedPlan && !form.hasChanges ? (
          <View className="flex-row flex-wrap gap-2">
            <SendToWatchButton planId={savedPlan.id} size="small" className="grow" />
            <TodayButton plan={savedPlan} className="grow" />
          </View>
        ) : (
          <Button
            label={t("save")}
            isBusy={isSaving}
            isDisabled={trickIds.length === 0}
            onPress={submitPlan}
          />
        )
      }
    >
      {savedPlan ? (
        <DraftNotice plan={savedPlan} />
      ) : (
        <SportTabs
          sports={sports}
          value={sport}
          onChange={form.isEdited ? setPendingSport : form.selectSport}
        />
      )}
      <PlanConditions outlook={inputs.findOutlook(sport)} />
      <TextField
        label={t("name")}
        placeholder={defaultName}
        maxLength={MAX_NAME_LENGTH}
        value={form.name}
        onChangeText={form.setName}
      />
      {form.isFilledUp && <Banner kind="info" message={t("filledUp")} />}
      <SectionHeader
        title={t("trickCount", { count: trickIds.length })}
        action={{ label: t("regenerate"), icon: Shuffle, onPress: regenerateTricks }}
      />
      <PlanTrickList form={form} input={inputs.getInput(sport)} scrollRef={scrollRef} />
      {discardDialog}
      <DiscardDialog
        isOpen={pendingSport !== null && pendingSport !== sport}
        onDiscard={confirmSport}
        onKeep={() => setPendingSport(null)}
      />
    </Screen>
  );
}
