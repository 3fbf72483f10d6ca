import { useNavigation } from "@react-navigation/native";

import { useIsPaid } from "../../hooks/useIsPaid";
import { showUpgradePrompt } from "../subscription";
import { usePairing } from "./link/usePairing";

/** Returns a function that runs `action` for a member with a watch, and leads anyone else there. */
export function useWatchGate(): (action: () => void) => void {
  const navigation = useNavigation();
  const isPaid = useIsPaid();
  const pairing = usePairing();
  return (action) => {
    if (!isPaid) showUpgradePrompt("watch");
    else if (!pairing) navigation.navigate("WatchPairing");
    else action();
  };
}
