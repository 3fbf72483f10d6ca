import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { Screen, SkeletonList } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useServices } from "../../services/ServicesContext";
import { DraftProvider, useDraft } from "./DraftContext";
import { createDraft, draftQuery } from "./draft";
import { HomeSpotStep } from "./HomeSpotStep";
import { LandedTricksStep } from "./LandedTricksStep";
import type { OnboardingParams } from "./params";
import { SportsStep } from "./SportsStep";

const Stack = createNativeStackNavigator<OnboardingParams>();

function StepNavigator(): ReactElement {
  const { draft, updateDraft } = useDraft();
  return (
    <Stack.Navigator
      initialRouteName={draft.stepName}
      // Going back from a resumed step replaces it, because no earlier step is on the stack.
      screenOptions={{ headerShown: false, animationTypeForReplace: "pop" }}
      screenListeners={({ route }) => ({ focus: () => updateDraft({ stepName: route.name }) })}
    >
      <Stack.Screen name="Sports" component={SportsStep} />
      <Stack.Screen name="LandedTricks" component={LandedTricksStep} />
      <Stack.Screen name="HomeSpot" component={HomeSpotStep} />
    </Stack.Navigator>
  );
}

export function OnboardingScreen(): ReactElement {
  const profile = useProfile();
  const { createId } = useServices();
  const savedDraft = useLocalQuery(draftQuery);
  if (savedDraft.isPending) {
    return (
      <Screen>
        <SkeletonList rowCount={4} rowHeight={120} />
      </Screen>
    );
  }
  return (
    <DraftProvider initialDraft={savedDraft.data ?? createDraft(profile, createId())}>
      <StepNavigator />
    </DraftProvider>
  );
}
