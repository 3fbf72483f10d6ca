import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { getErrorCode } from "../../api/apiError";
import { Banner, Text } from "../../components";
import type { IdentityProvider } from "../../services/identity";
import { useServices } from "../../services/ServicesContext";
import { useThemeColors } from "../../theme";
import { describeSignInError } from "./describeSignInError";
import { GoogleButton } from "./GoogleButton";
import { useIdentityProviders, useSocialSignIn } from "./useSocialSignIn";

export function SocialButtons(): ReactElement | null {
  const { t } = useTranslation("auth");
  const colors = useThemeColors();
  const { AppleButton } = useServices().identity;
  const providers = useIdentityProviders();
  const signIn = useSocialSignIn();
  if (providers.length === 0) return null;

  function startSignIn(provider: IdentityProvider): void {
    if (!signIn.isPending) signIn.mutate(provider);
  }

  const errorCode = getErrorCode(signIn.error);
  const hasProviderFailed = errorCode === null || errorCode === "invalid_id_token";
  return (
    <>
      <View className="min-h-5 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        {signIn.isPending ? (
          <ActivityIndicator aria-label={t("social.busy")} color={colors.link} />
        ) : (
          <Text variant="caption" tone="muted">
            {t("social.or")}
          </Text>
        )}
        <View className="h-px flex-1 bg-border" />
      </View>
      {signIn.isError && (
        <Banner
          kind="error"
          message={
            hasProviderFailed
              ? t(`social.failed.${signIn.variables}`)
              : describeSignInError(signIn.error)
          }
        />
      )}
      <View className={`gap-2 ${signIn.isPending ? "opacity-40" : ""}`}>
        {providers.includes("apple") && <AppleButton onPress={() => startSignIn("apple")} />}
        {providers.includes("google") && <GoogleButton onPress={() => startSignIn("google")} />}
      </View>
    </>
  );
}
