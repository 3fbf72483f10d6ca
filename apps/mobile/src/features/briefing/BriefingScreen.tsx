import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ErrorState, Screen, SportTabs } from "../../components";
import { useIsPaid } from "../../hooks/useIsPaid";
import { ExampleScreen, useExampleRider } from "../analytics";
import { RefreshNotice } from "../conditions";
import { StartSessionButton } from "../recording";
import { SendToWatchButton } from "../watch";
import { BailsPanel } from "./BailsPanel";
import { BriefingSkeleton, ConditionsHeroSkeleton } from "./BriefingSkeleton";
import type { BriefingView } from "./briefingView";
import { ConditionsHero } from "./ConditionsHero";
import { createExampleBriefing } from "./exampleBriefing";
import { FirstTrickPanel } from "./FirstTrickPanel";
import { GoalPanel } from "./GoalPanel";
import { NearGoldPanel } from "./NearGoldPanel";
import { PlanSection } from "./PlanSection";
import { useBriefing } from "./useBriefing";

function TrickSections({ view }: { view: BriefingView }): ReactElement {
  return (
    <>
      <FirstTrickPanel view={view} />
      <PlanSection view={view} />
      <BailsPanel view={view} />
      <NearGoldPanel view={view} />
      <GoalPanel view={view} />
    </>
  );
}

/** Only a saved plan can be sent, so without one the first button opens the planner. */
function BriefingFooter({ view }: { view: BriefingView }): ReactElement {
  const { t } = useTranslation("briefing");
  const navigation = useNavigation();
  const { sport, planId, briefing } = view;
  const buttonProps = { size: "small", className: "grow" } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {planId ? (
        <SendToWatchButton {...buttonProps} planId={planId} />
      ) : (
        <Button
          {...buttonProps}
          variant="outline"
          icon={ListChecks}
          label={t("plan.save")}
          onPress={() => navigation.navigate("Planner", { sport })}
        />
      )}
      <StartSessionButton
        {...buttonProps}
        params={{ sport, firstTrickId: briefing.firstTrick?.trick.id }}
      />
    </View>
  );
}

function MemberBriefing(): ReactElement {
  const { t } = useTranslation("briefing");
  const navigation = useNavigation();
  const { sport, sports, setSport, conditions, view, isError, retry } = useBriefing();
  return (
    <Screen
      title={t("title")}
      onBack={navigation.goBack}
      footer={view && <BriefingFooter view={view} />}
    >
      <SportTabs sports={sports} value={sport} onChange={setSport} />
      {conditions && <RefreshNotice conditions={conditions} />}
      {!view && isError && <ErrorState message={t("loadFailed")} onRetry={retry} />}
      {!view && !isError && <BriefingSkeleton />}
      {view && (
        <>
          {conditions?.isLoading ? <ConditionsHeroSkeleton /> : <ConditionsHero view={view} />}
          <TrickSections view={view} />
        </>
      )}
    </Screen>
  );
}

function ExampleBriefing(): ReactElement {
  const { t } = useTranslation("briefing");
  const rider = useExampleRider();
  const view = useMemo(() => createExampleBriefing(rider), [rider]);
  return (
    <ExampleScreen feature="briefing" title={t("title")}>
      <ConditionsHero view={view} />
      <TrickSections view={view} />
    </ExampleScreen>
  );
}

export function BriefingScreen(): ReactElement {
  return useIsPaid() ? <MemberBriefing /> : <ExampleBriefing />;
}
