import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen, Skeleton, SkeletonList } from "../../components";
import { useProfile } from "../../hooks/riderData";
import type { RootScreenProps } from "../../navigation/params";
import { PlanEditor } from "./PlanEditor";
import { usePlanInputs } from "./usePlanInputs";

export function PlannerScreen({ navigation, route }: RootScreenProps<"Planner">): ReactElement {
  const { t } = useTranslation("planner");
  const { planId, sport } = route.params ?? {};
  const { sports } = useProfile();
  const inputs = usePlanInputs();
  // Only a new plan waits for the forecast, and only once: a later load must not drop the edits.
  const [isReady, setIsReady] = useState(planId !== undefined);
  if (!isReady && !inputs.isLoading) setIsReady(true);

  if (!isReady) {
    return (
      <Screen title={t("title")} onBack={navigation.goBack}>
        <Skeleton height={72} />
        <Skeleton height={54} radius={16} />
        <Skeleton height={24} width={96} />
        <SkeletonList rowCount={5} rowHeight={82} />
      </Screen>
    );
  }
  return (
    <PlanEditor
      key={planId}
      navigation={navigation}
      planId={planId}
      initialSport={sport ?? inputs.bestSport ?? sports[0] ?? "kite"}
      inputs={inputs}
    />
  );
}
