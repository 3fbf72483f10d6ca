import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useAccountStore } from "../../account/AccountContext";
import { Banner, Button, LightStatusBar, TextField } from "../../components";
import { useIsOffline } from "../../hooks/useIsOffline";
import { HERO_GRADIENT } from "../../theme";
import { describeSignInError } from "./describeSignInError";
import type { SignInScreenProps } from "./params";
import { SignInHero } from "./SignInHero";
import { SocialButtons } from "./SocialButtons";
import { MAX_EMAIL_LENGTH, parseEmail } from "./signInInput";
import { TermsNotice } from "./TermsNotice";
import { useSendCode } from "./useSendCode";

function StatusBanner(): ReactElement | null {
  const { t } = useTranslation("auth");
  const isOffline = useIsOffline();
  const reason = useStore(useAccountStore().state, (state) =>
    state.status === "signedOut" ? state.reason : null,
  );
  if (isOffline) return <Banner kind="offline" message={t("offline")} />;
  return reason && <Banner kind="info" message={t(`signedOut.${reason}`)} />;
}

function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation("auth");
  const sendCode = useSendCode();
  const [text, setText] = useState("");
  const [error, setError] = useState<string | null>(null);

  function submitEmail(): void {
    if (sendCode.isPending) return;
    const email = parseEmail(text);
    if (!email) {
      setError(t(text.trim() ? "email.invalid" : "email.missing"));
      return;
    }
    setError(null);
    sendCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (cause) => setError(describeSignInError(cause)),
    });
  }

  return (
    <>
      <TextField
        label={t("email.label")}
        placeholder={t("email.placeholder")}
        hint={t("email.hint")}
        error={error}
        value={text}
        onChangeText={(value) => {
          setText(value);
          setError(null);
        }}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        maxLength={MAX_EMAIL_LENGTH}
      />
      <Button label={t("email.submit")} onPress={submitEmail} isBusy={sendCode.isPending} />
    </>
  );
}

export function EmailScreen({ navigation }: SignInScreenProps<"Email">): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <LightStatusBar />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View style={{ height: insets.top, backgroundColor: HERO_GRADIENT[0] }} />
        <ScrollView
          contentContainerClassName="grow"
          keyboardShouldPersistTaps="handled"
          bounces={false}
        >
          <SignInHero />
          <View className="gap-3 px-4 pt-1" style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
            <StatusBanner />
            <EmailForm onCodeSent={(email) => navigation.navigate("Code", { email })} />
            <SocialButtons />
            <TermsNotice onOpenPrivacy={() => navigation.navigate("Privacy")} />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
