import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect } from "react";

import { useAccount } from "../../account/AccountContext";
import { useProfile } from "../../hooks/riderData";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useServices } from "../../services/ServicesContext";
import { deleteMessagesOutsideCrews } from "./chat/pendingMessages";
import { startChat } from "./chat/startChat";
import { useCrews } from "./crewList";
import { usePendingInvite } from "./invite/pendingInvite";
import { restoreOfflineCopy, startSavingOfflineCopy } from "./offlineCopy";
import { usePushDevice } from "./push/usePushDevice";

function useChatConnection(): void {
  const account = useAccount();
  const services = useServices();
  const isOffline = useIsOffline();
  // A string, so that the effect runs again only when the set of crews changes.
  const joinedCrewIds = useCrews()
    .data?.map((crew) => crew.id)
    .join();

  useEffect(() => {
    const { reportError } = services.crashReporter;
    const stopSaving = startSavingOfflineCopy(account, reportError);
    restoreOfflineCopy(account).catch(reportError);
    return stopSaving;
  }, [account, services]);

  useEffect(() => {
    if (joinedCrewIds === undefined) return;
    deleteMessagesOutsideCrews(account.database, joinedCrewIds.split(",")).catch(
      services.crashReporter.reportError,
    );
  }, [account, services, joinedCrewIds]);

  useEffect(() => {
    if (joinedCrewIds && !isOffline) return startChat(account, services, joinedCrewIds.split(","));
  }, [account, services, joinedCrewIds, isOffline]);
}

/** Opens the screen of an invite link or a tapped notification, once onboarding is complete. */
function useExternalNavigation(): void {
  const navigation = useNavigation();
  const { push } = useServices();
  const { isOnboarded } = useProfile();
  const openInvite = useCallback(
    (code: string) => navigation.navigate("JoinCrew", { code }),
    [navigation],
  );
  usePendingInvite(isOnboarded ? openInvite : null);

  useEffect(() => {
    if (!isOnboarded) return;
    // Without `pop`, a crew lower in the stack would move to its top, which the native stack cannot do.
    return push.onOpen(({ crewId }) =>
      navigation.navigate("Crew", { crewId, tab: "chat" }, { pop: true }),
    );
  }, [push, navigation, isOnboarded]);
}

export function CrewsHost(): null {
  useChatConnection();
  usePushDevice();
  useExternalNavigation();
  return null;
}
