import type { ComponentType } from "react";

export type IdentityProvider = "apple" | "google";

export type Authorization = {
  idToken: string;
  /** Apple only. The server needs it to revoke the authorization when the account is deleted. */
  authorizationCode?: string;
};

export type IdentityService = {
  /** The providers that this build and this phone support. The server has its own list. */
  listProviders: () => Promise<IdentityProvider[]>;
  /** The ID token holds `nonce`. Resolves with null when the rider cancels. */
  requestAuthorization: (
    provider: IdentityProvider,
    nonce: string,
  ) => Promise<Authorization | null>;
  /** The system's Sign in with Apple button, 54 high. */
  AppleButton: ComponentType<{ onPress: () => void }>;
};
