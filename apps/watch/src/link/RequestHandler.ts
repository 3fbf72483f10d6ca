import type { Sport } from "@spindrift/domain";
import {
  encodeTrack,
  type PhoneMessage,
  type RefusalReason,
  type WatchResponse,
  type WatchStatus,
} from "@spindrift/watch-protocol";

import type { WatchData } from "../library/WatchData";
import type { WatchServices } from "../services/services";

/** What a phone's request can ask of the rider and the recorder. */
export type LinkDelegate = {
  /** Resolves with the rider's answer, or with false when `signal` aborts. */
  confirmPairing: (riderName: string, code: string, signal: AbortSignal) => Promise<boolean>;
  startSession: (sport: Sport, firstTrickId: string | null) => void;
  unpair: (shouldEraseSessions: boolean) => void;
};

type HandlerContext = {
  services: WatchServices;
  data: WatchData;
  delegate: LinkDelegate;
  getStatus: () => WatchStatus;
  /** Aborts when the connection closes. */
  signal: AbortSignal;
};

type Request<Type> = Extract<PhoneMessage, { type: Type }>;

const DONE: WatchResponse = { type: "done" };

function createRefusal(reason: RefusalReason): WatchResponse {
  return { type: "refused", reason };
}

/** Answers the requests of one connection. Only `pair` and `hello` need no pairing key. */
export class RequestHandler {
  private pairingKey: string | null = null;

  constructor(private readonly context: HandlerContext) {}

  isAuthorized(): boolean {
    return this.context.data.library.pairing.getState()?.pairingKey === this.pairingKey;
  }

  async handleRequest(request: PhoneMessage): Promise<WatchResponse> {
    const { data, delegate } = this.context;
    if (request.type === "pair") return this.handlePair(request);
    if (request.type === "hello") {
      this.pairingKey = request.accountId === data.getAccountId() ? request.pairingKey : null;
    }
    if (!this.isAuthorized()) {
      return createRefusal(request.type === "hello" ? "notPaired" : "helloRequired");
    }

    switch (request.type) {
      case "hello":
        return { type: "status", status: this.context.getStatus() };
      case "putCatalog":
        data.library.catalog.save({ revision: request.revision, content: request.catalog });
        return DONE;
      case "putRider":
        data.library.rider.save({ revision: request.revision, content: request.rider });
        return DONE;
      case "getSession":
      case "acknowledgeSession":
        return this.handleSessionRequest(request);
      case "startSession":
        return this.handleStart(request);
      case "unpair":
        delegate.unpair(request.shouldEraseSessions);
        return DONE;
    }
  }

  private async handlePair({
    accountId,
    riderName,
    code,
  }: Request<"pair">): Promise<WatchResponse> {
    const { services, data, delegate, signal } = this.context;
    if ((data.getAccountId() ?? accountId) !== accountId) {
      return createRefusal("pairedToOtherAccount");
    }
    const refusal = this.findInterruptionRefusal();
    if (refusal) return refusal;
    if (!(await delegate.confirmPairing(riderName, code, signal))) return createRefusal("declined");

    const pairingKey = services.createId();
    data.library.pairing.save({ accountId, pairingKey });
    return { type: "paired", pairingKey };
  }

  private handleSessionRequest(
    request: Request<"getSession" | "acknowledgeSession">,
  ): WatchResponse {
    const { data } = this.context;
    const stored = data.listPendingSessions().find(({ id }) => id === request.sessionId);
    if (request.type === "acknowledgeSession") {
      if (stored) data.sessions.delete(stored.id);
      return DONE;
    }
    if (!stored) return createRefusal("unknownSession");

    const { id, sport, startedAt, endedAt, timeZone, attempts } = stored;
    const track = data.sessions.readTrack(id).sort((a, b) => a.t - b.t);
    return {
      type: "session",
      session: { id, sport, startedAt, endedAt, timeZone, attempts },
      attachment: encodeTrack(track),
    };
  }

  private handleStart({ sport, firstTrickId }: Request<"startSession">): WatchResponse {
    const { services, data, delegate } = this.context;
    const refusal = this.findInterruptionRefusal();
    if (refusal) return refusal;
    if (!data.library.isPaidAt(services.clock.getTime())) {
      return createRefusal("subscriptionRequired");
    }
    delegate.startSession(sport, firstTrickId);
    return DONE;
  }

  /** Android lets a background app neither show a prompt nor start location updates. */
  private findInterruptionRefusal(): WatchResponse | null {
    const { services, data } = this.context;
    if (data.sessions.findRecording()) return createRefusal("alreadyRecording");
    return services.device.isInForeground() ? null : createRefusal("notInForeground");
  }
}
