import { DISPLAY_NAME_LIMITS, parseDisplayName, type Sport } from "@spindrift/domain";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { useAccountStore } from "../../account/AccountContext";
import { Button, ErrorText, Screen, TextField } from "../../components";
import { useServices } from "../../services/ServicesContext";
import { useDraft } from "./DraftContext";
import type { StepProps } from "./params";
import { SportPicker } from "./SportPicker";
import { StepHeader } from "./StepHeader";

export function SportsStep({ navigation }: StepProps): ReactElement {
  const { t } = useTranslation("onboarding");
  const { haptics } = useServices();
  const { signOut } = useAccountStore();
  const { draft, updateDraft } = useDraft();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameInput = useRef<TextInput>(null);
  const { sports } = draft;
  const displayName = parseDisplayName(draft.displayName);

  function changeSports(changedSports: Sport[]): void {
    haptics.play("selection");
    updateDraft({ sports: changedSports });
  }

  function submitStep(): void {
    setIsSubmitted(true);
    if (sports.length === 0) return;
    if (!displayName) {
      nameInput.current?.focus();
      return;
    }
    updateDraft({ displayName });
    navigation.navigate("LandedTricks");
  }

  const footer = (
    <>
      {isSubmitted && sports.length === 0 && (
        <ErrorText message={t("sports.missing")} className="text-center" />
      )}
      <Button label={t("continue")} onPress={submitStep} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StepHeader
        stepName="Sports"
        title={t("sports.title")}
        subtitle={t("sports.subtitle")}
        action={{ label: t("sports.signOut"), onPress: () => void signOut() }}
      />
      <SportPicker sports={sports} onChange={changeSports} />
      <TextField
        ref={nameInput}
        label={t("sports.nameLabel")}
        hint={t("sports.nameHint")}
        error={isSubmitted && !displayName ? t("sports.nameInvalid", DISPLAY_NAME_LIMITS) : null}
        value={draft.displayName}
        onChangeText={(text) => updateDraft({ displayName: text })}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Screen>
  );
}
