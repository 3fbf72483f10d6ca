import type { WatchData } from "../library/WatchData";
import type { Recorder } from "../recording/Recorder";
import type { Navigator } from "./Navigator";
import { HOME_SCREEN } from "./screen";

export class PairingActions {
  private resolveRequest: ((isAccepted: boolean) => void) | null = null;

  constructor(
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
    if (shouldEraseSessions) {
      for (const { id } of this.data.listPendingSessions()) sessions.delete(id);
    }
    library.clear();
    this.navigator.show(HOME_SCREEN);
  }
}
