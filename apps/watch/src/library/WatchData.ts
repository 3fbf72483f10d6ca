import { type Bag, type Sport, type Suggestion, suggestTrick } from "@spindrift/domain";
import type { WatchTrick } from "@spindrift/watch-protocol";
import { createStore } from "zustand/vanilla";

import type { SessionRepository, StoredSession } from "../recording/SessionRepository";
import type { PeripheralState } from "../services/services";
import type { Library } from "./Library";
import { mergeBag } from "./mergeBag";

type LinkState = { peripheralState: PeripheralState; isConnected: boolean };

/** Queries that combine the library with the sessions of the paired account. */
export class WatchData {
  readonly link = createStore<LinkState>(() => ({
    peripheralState: "advertising",
    isConnected: false,
  }));

  constructor(
    readonly library: Library,
    readonly sessions: SessionRepository,
  ) {}

  getAccountId(): string | undefined {
    return this.library.pairing.getState()?.accountId;
  }

  listPendingSessions(): StoredSession[] {
    return this.sessions.listPending(this.getAccountId());
  }

  findTrick(trickId: string | null | undefined): WatchTrick | undefined {
    return this.library.getCatalog().tricks.find(({ id }) => id === trickId);
  }

  listTricks(sport: Sport | undefined): WatchTrick[] {
    return this.library.getCatalog().tricks.filter((trick) => trick.sport === sport);
  }

  getBag(): Bag {
    const phoneEntries = this.library.getRider()?.bag ?? [];
    return mergeBag(phoneEntries, this.sessions.listByAccount(this.getAccountId()));
  }

  /** The tricks of a session without a plan. */
  listUpNextIds(sport: Sport): string[] {
    const upNextIds = this.library.getRider()?.upNextIds ?? [];
    return upNextIds.filter((id) => this.findTrick(id)?.sport === sport);
  }

  /** Returns null when the suggested trick is selected already. */
  findSuggestion(): Suggestion | null {
    const session = this.sessions.findRecording();
    if (!session) return null;
    const suggestion = suggestTrick({
      attempts: session.attempts,
      tricksById: new Map(this.listTricks(session.sport).map((trick) => [trick.id, trick])),
      bag: this.getBag(),
    });
    return suggestion?.trickId === session.selectedTrickId ? null : suggestion;
  }

  subscribe(listener: () => void): () => void {
    const { pairing, catalog, rider } = this.library;
    const unsubscribers = [pairing, catalog, rider, this.sessions.store].map((store) =>
      store.subscribe(listener),
    );
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }
}
