import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from "expo-apple-authentication";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import type { Authorization, IdentityProvider, IdentityService } from "../services/identity";

const BUTTON_HEIGHT = 54;
const GOOGLE_DISCOVERY = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};
/** Google requires the application id of app.config.ts as the scheme. */
const GOOGLE_REDIRECT_URI = "app.spindrift:/oauthredirect";

function AppleButton({ onPress }: { onPress: () => void }): ReactElement {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  const buttonStyle = useColorScheme() === "dark" ? WHITE : BLACK;
  return (
    <AppleAuthenticationButton
      // The native view cannot change its style after it is created.
      key={buttonStyle}
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={buttonStyle}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ height: BUTTON_HEIGHT }}
      onPress={onPress}
    />
  );
}

async function requestAppleAuthorization(nonce: string): Promise<Authorization | null> {
  try {
    const requestedScopes = [AppleAuthenticationScope.EMAIL];
    const { identityToken, authorizationCode } = await signInAsync({ nonce, requestedScopes });
    if (!identityToken) throw new Error("Apple's credential has no identityToken.");
    return { idToken: identityToken, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

/** The authorization code flow with PKCE. The library adds no nonce to it by itself. */
async function requestGoogleAuthorization(
  clientId: string,
  nonce: string,
): Promise<Authorization | null> {
  const client = { clientId, redirectUri: GOOGLE_REDIRECT_URI };
  const request = new AuthRequest({
    ...client,
    scopes: ["openid", "email"],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(GOOGLE_DISCOVERY);
  if (result.type === "error" && result.params.error !== "access_denied") throw result.error;
  if (result.type !== "success") return null;

  const { idToken } = await exchangeCodeAsync(
    {
      ...client,
      code: result.params.code ?? "",
      extraParams: { code_verifier: request.codeVerifier ?? "" },
    },
    GOOGLE_DISCOVERY,
  );
  if (!idToken) throw new Error("Google's token response has no id_token.");
  return { idToken };
}

export function createIdentityService(googleClientId: string | undefined): IdentityService {
  return {
    AppleButton,
    listProviders: async () => {
      const providers: IdentityProvider[] = (await isAvailableAsync()) ? ["apple"] : [];
      return googleClientId ? [...providers, "google"] : providers;
    },
    requestAuthorization: async (provider, nonce) => {
      if (provider === "apple") return requestAppleAuthorization(nonce);
      if (!googleClientId) throw new Error("This build has no Google client id.");
      return requestGoogleAuthorization(googleClientId, nonce);
    },
  };
}
