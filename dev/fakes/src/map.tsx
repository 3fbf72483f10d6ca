import { MapWithoutTiles, VectorMap } from "@spindrift/mobile/src/components/map/VectorMap";
import type { MapService, MapViewProps } from "@spindrift/mobile/src/services/map";
import { type ReactElement, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";

import { CoastImagery } from "./CoastImagery";
import type { FakeNetwork } from "./network";

export type FakeMap = MapService & { store: StoreApi<{ areTilesFailing: boolean }> };

/** Draws an invented coast. Its "tiles" fail while offline, or when `areTilesFailing` is set. */
export function createFakeMap(network: FakeNetwork): FakeMap {
  const store = createStore(() => ({ areTilesFailing: false }));

  // biome-ignore lint/correctness/noComponentHookFactories: the factory runs once per launch.
  function MapView(props: MapViewProps): ReactElement {
    const { areTilesFailing } = useStore(store);
    const isConnected = useSyncExternalStore(network.subscribe, network.isConnected);
    if (areTilesFailing || !isConnected) return <MapWithoutTiles {...props} />;
    return <VectorMap {...props} Background={CoastImagery} />;
  }

  return { store, MapView, clearCache: async () => undefined };
}
