import type { WatchCatalog, WatchRider } from "@spindrift/watch-protocol";

import type { StorageService } from "../services/services";
import { createPersistedStore, type PersistedStore } from "./persistedStore";

type Pairing = { accountId: string; pairingKey: string };

type Revised<Content> = { revision: number; content: Content };

/** The pairing, and what the paired phone last sent. */
export class Library {
  readonly pairing: PersistedStore<Pairing | null>;
  readonly catalog: PersistedStore<Revised<WatchCatalog> | null>;
  readonly rider: PersistedStore<Revised<WatchRider> | null>;

  constructor(storage: StorageService) {
    this.pairing = createPersistedStore<Pairing | null>(storage, "pairing", null);
    this.catalog = createPersistedStore<Revised<WatchCatalog> | null>(storage, "catalog", null);
    this.rider = createPersistedStore<Revised<WatchRider> | null>(storage, "rider", null);
  }

  getCatalog(): WatchCatalog {
    return this.catalog.getState()?.content ?? { tricks: [], groupNames: {} };
  }

  getRider(): WatchRider | null {
    return this.rider.getState()?.content ?? null;
  }

  isPaidAt(now: number): boolean {
    return (this.getRider()?.paidUntil ?? 0) > now;
  }

  clear(): void {
    this.rider.save(null);
    this.catalog.save(null);
    this.pairing.save(null);
  }
}
