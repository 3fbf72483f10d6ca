import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { WatchData } from "./library/WatchData";
import { listOptions } from "./navigation/listOptions";
import type { NavigationState, Option } from "./navigation/screen";
import type { WatchController } from "./WatchController";

export const WatchContext = createContext<WatchController | null>(null);

export function useController(): WatchController {
  const controller = useContext(WatchContext);
  if (!controller) throw new Error("useController was called outside WatchContext.");
  return controller;
}

/** Renders again whenever the stored data changes. */
export function useWatchData(): WatchData {
  const { data } = useController();
  useStore(data.library.pairing);
  useStore(data.library.catalog);
  useStore(data.library.rider);
  useStore(data.sessions.store);
  useStore(data.link);
  return data;
}

export function useNavigationState(): NavigationState {
  return useStore(useController().navigator.store);
}

export function useSelection(): NavigationState & { options: Option[] } {
  const state = useNavigationState();
  return { ...state, options: listOptions(state.screen, useWatchData()) };
}
