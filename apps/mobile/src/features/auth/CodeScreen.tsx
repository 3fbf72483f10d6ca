import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Banner,
  BrandMark,
  Button,
  ErrorText,
  Hero,
  IconButton,
  Screen,
  Text,
} from "../../components";
import { useIsOffline } from "../../hooks/useIsOffline";
import { CodeField } from "./CodeField";
import type { SignInScreenProps } from "./params";
import { useCodeEntry } from "./useCodeEntry";

function CodeHero({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation(["auth", "shared"]);
  return (
    <Hero>
      <View className="flex-row items-center justify-between pb-3">
        <IconButton
          icon={ChevronLeft}
          variant="overlay"
          label={t("shared:action.back")}
          onPress={onBack}
        />
        <BrandMark size={40} />
      </View>
      <Text variant="title" role="heading">
        {t("code.title")}
      </Text>
      <Text tone="muted" className="pt-1">
        {t("code.sentTo")}
      </Text>
      <Text variant="bodyStrong" className="pb-1">
        {email}
      </Text>
    </Hero>
  );
}

export function CodeScreen({ navigation, route }: SignInScreenProps<"Code">): ReactElement {
  const { t } = useTranslation("auth");
  const { email } = route.params;
  const entry = useCodeEntry(email);
  const isOffline = useIsOffline();
  const resendButtonProps = {
    label: t("code.resend"),
    onPress: entry.resendCode,
    isBusy: entry.isResending,
  };

  return (
    <Screen hero={<CodeHero email={email} onBack={navigation.goBack} />}>
      <View className="gap-2 pt-2">
        <CodeField
          label={t("code.label")}
          code={entry.code}
          hasError={entry.error !== null}
          onChangeText={entry.changeCode}
        />
        {entry.error ? (
          <ErrorText message={entry.error} />
        ) : (
          <Text variant="caption" tone="muted">
            {t("code.hint")}
          </Text>
        )}
      </View>
      {isOffline && <Banner kind="offline" message={t("offline")} />}
      {entry.needsNewCode ? (
        <Button {...resendButtonProps} />
      ) : (
        <>
          <Button label={t("code.submit")} onPress={entry.submitCode} isBusy={entry.isVerifying} />
          {entry.resendDelayS > 0 ? (
            <Text variant="label" tone="muted" className="py-3 text-center">
              {t("code.resendIn", { seconds: entry.resendDelayS })}
            </Text>
          ) : (
            <Button {...resendButtonProps} variant="text" />
          )}
        </>
      )}
    </Screen>
  );
}
