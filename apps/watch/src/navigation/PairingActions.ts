import type { WatchData } from "../library/WatchData";
import type { Recorder } from "../recording/Recorder";
import type { WatchServices } from "../services/services";
import type { Navigator } from "./Navigator";
import { HOME_SCREEN } from "./screen";

/** An account's deletion must take effect within 30 days, and an unpaired watch is not told of it. */
const UNPAIRED_RETENTION_MS = 30 * 86_400_000;

export class PairingActions {
  private resolveRequest: ((isAccepted: boolean) => void) | null = null;

  constructor(
    private readonly clock: WatchServices["clock"],
    private readonly data: WatchData,
    private readonly recorder: Recorder,
    private readonly navigator: Navigator,
  ) {}

  /** A second request is declined, so that it cannot replace the one that the rider is reading. */
  async confirm(riderName: string, code: string, signal: AbortSignal): Promise<boolean> {
    if (this.resolveRequest) return false;
    const decline = (): void => this.answer(false);
    signal.addEventListener("abort", decline);
    this.navigator.show({ name: "pairRequest", riderName, code });
    const isAccepted = await new Promise<boolean>((resolve) => {
      this.resolveRequest = resolve;
    });
    signal.removeEventListener("abort", decline);
    return isAccepted;
  }

  answer(isAccepted: boolean): void {
    this.resolveRequest?.(isAccepted);
    this.resolveRequest = null;
    if (this.navigator.store.getState().screen.name === "pairRequest") {
      this.navigator.show(HOME_SCREEN);
    }
  }

  /** Sessions that are kept stay hidden until their account pairs again. */
  unpair(shouldEraseSessions: boolean): void {
    const { sessions, library } = this.data;
    if (sessions.findRecording()) this.recorder.end();
    for (const session of this.data.listPendingSessions()) {
      if (shouldEraseSessions) sessions.delete(session.id);
      else sessions.save({ ...session, unpairedAt: this.clock.getTime() });
    }
    library.clear();
    this.navigator.show(HOME_SCREEN);
  }

  /** Deletes the sessions whose account has not paired again within UNPAIRED_RETENTION_MS. */
  deleteExpiredSessions(): void {
    const { sessions } = this.data;
    const now = this.clock.getTime();
    for (const { id, accountId, unpairedAt = now } of sessions.store.getState()) {
      const isExpired = now - unpairedAt >= UNPAIRED_RETENTION_MS;
      if (isExpired && accountId !== this.data.getAccountId()) sessions.delete(id);
    }
  }
}
