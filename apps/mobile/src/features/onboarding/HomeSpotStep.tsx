import type { Spot } from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ErrorText, Screen, TextField } from "../../components";
import { useLocalWrite } from "../../hooks/useLocalWrite";
import { useServices } from "../../services/ServicesContext";
import { revealCards } from "../bag";
import { PositionPicker, spotNameSchema } from "../spots";
import { completeOnboarding } from "./completeOnboarding";
import { useDraft } from "./DraftContext";
import type { StepProps } from "./params";
import { StepHeader } from "./StepHeader";

export function HomeSpotStep({ navigation }: StepProps): ReactElement {
  const { t } = useTranslation("onboarding");
  const { clock } = useServices();
  const { draft, updateDraft } = useDraft();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = spotNameSchema.safeParse(draft.spotName.trim() || t("homeSpot.defaultName"));

  // The write unmounts this screen, so the reveal cannot be a callback of `mutate`.
  const completion = useLocalWrite(async (database, homeSpot: Spot | null) => {
    revealCards(
      await completeOnboarding(database, { draft, homeSpot, completedAt: clock.getTime() }),
    );
  });

  function submitSpot(): void {
    setIsSubmitted(true);
    if (!draft.spotPosition || !name.success) return;
    const { lat, lon } = draft.spotPosition;
    // A spot without ranges of its own uses each sport's default.
    completion.mutate({
      id: draft.spotId,
      name: name.data,
      lat,
      lon,
      tideStationId: null,
      sportRanges: [],
    });
  }

  const footer = (
    <>
      {isSubmitted && !draft.spotPosition && (
        <ErrorText message={t("homeSpot.missingPosition")} className="text-center" />
      )}
      <Button label={t("homeSpot.finish")} onPress={submitSpot} isBusy={completion.isPending} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StepHeader
        stepName="HomeSpot"
        title={t("homeSpot.title")}
        subtitle={t("homeSpot.subtitle")}
        onBack={() => navigation.popTo("LandedTricks")}
        action={{
          label: t("homeSpot.skip"),
          onPress: () => completion.mutate(null),
          isDisabled: completion.isPending,
        }}
      />
      <View className="min-h-[300px] flex-1">
        <PositionPicker
          position={draft.spotPosition}
          onChange={(spotPosition) => updateDraft({ spotPosition })}
        />
      </View>
      <TextField
        label={t("homeSpot.nameLabel")}
        placeholder={t("homeSpot.defaultName")}
        error={name.error?.issues[0]?.message}
        value={draft.spotName}
        onChangeText={(spotName) => updateDraft({ spotName })}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Screen>
  );
}
