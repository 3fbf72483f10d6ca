import { useEffect } from "react";
import { create } from "zustand";

import { useServices } from "../../../services/ServicesContext";
import { findLinkedCode } from "./inviteCode";

const PREFERENCE_KEY = "pendingInviteCode";

const usePendingCode = create<{ code: string | null }>(() => ({ code: null }));

/**
 * Captures invite links above the account gate. The code is stored, because the system may
 * terminate the app while the rider fetches the sign-in code from their mail.
 */
export function InviteLinkHost(): null {
  const { links, preferences, crashReporter } = useServices();
  useEffect(() => {
    preferences.getItem(PREFERENCE_KEY).then((storedCode) => {
      usePendingCode.setState(({ code }) => ({ code: code ?? storedCode }));
    }, crashReporter.reportError);

    return links.subscribe((url) => {
      const code = findLinkedCode(url);
      if (!code) return;
      preferences.setItem(PREFERENCE_KEY, code).catch(crashReporter.reportError);
      usePendingCode.setState({ code });
    });
  }, [links, preferences, crashReporter]);
  return null;
}

/** Passes each captured code to `openInvite` once. A code waits while `openInvite` is null. */
export function usePendingInvite(openInvite: ((code: string) => void) | null): void {
  const { preferences, crashReporter } = useServices();
  const { code } = usePendingCode();
  useEffect(() => {
    if (!code || !openInvite) return;
    usePendingCode.setState({ code: null });
    preferences.removeItem(PREFERENCE_KEY).catch(crashReporter.reportError);
    openInvite(code);
  }, [code, openInvite, preferences, crashReporter]);
}
