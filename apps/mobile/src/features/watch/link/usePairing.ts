import { useStore } from "zustand";

import { useAccount } from "../../../account/AccountContext";
import { useServices } from "../../../services/ServicesContext";
import { getPairingStore, type WatchPairing } from "./pairings";

/** The signed-in rider's watch: null without one, undefined while the pairings load. */
export function usePairing(): WatchPairing | null | undefined {
  const { userId } = useAccount();
  const { pairings } = useStore(getPairingStore(useServices().preferences).state);
  if (!pairings) return undefined;
  return pairings.find((entry) => entry.accountId === userId && !entry.pendingRemoval) ?? null;
}
