import type { ComponentType } from "react";

export type IdentityProvider = "apple" | "google";

export type IdentityService = {
  /** The providers that this build and this phone support. The server has its own list. */
  listProviders: () => Promise<IdentityProvider[]>;
  /** Resolves with an ID token that holds `nonce`, or with null when the rider cancels. */
  requestIdToken: (provider: IdentityProvider, nonce: string) => Promise<string | null>;
  /** The system's Sign in with Apple button, 54 high. */
  AppleButton: ComponentType<{ onPress: () => void }>;
};
