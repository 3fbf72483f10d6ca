import type { TrackPoint } from "@spindrift/domain";
import {
  downloadSession,
  LinkError,
  Reassembler,
  type Transport,
  WatchClient,
  type WatchPlan,
  type WatchSession,
  type WatchStatus,
} from "@spindrift/watch-protocol";

import type { Services } from "../../../services/services";
import type { WatchDocuments } from "./documents";
import { keepConnecting } from "./keepConnecting";
import { useLinkState } from "./linkState";
import type { WatchPairing } from "./pairings";

/** The radio link can outlive the watch app, and only a request shows that the app has gone. */
const HEARTBEAT_INTERVAL_MS = 30_000;

export type SyncDelegate = {
  storeSession: (session: WatchSession, track: TrackPoint[]) => Promise<void>;
  /** Called whenever the watch is known to hold exactly `plans`. */
  onPlansDelivered: (plans: WatchPlan[]) => Promise<void>;
};

/** Keeps one watch in step with the signed-in account, for as long as both are present. */
export class WatchSync {
  private readonly reassembler = new Reassembler();
  private readonly lifetime = new AbortController();
  private documents: WatchDocuments | null = null;
  /** Least recent first. They go last, so that a session that ends each connection blocks no other. */
  private interruptedSessionIds: string[] = [];
  private requestPass: () => void = () => undefined;

  constructor(
    private readonly services: Services,
    private readonly pairing: WatchPairing,
    private readonly delegate: SyncDelegate,
  ) {}

  start(): void {
    keepConnecting(this.services, this.pairing, {
      signal: this.lifetime.signal,
      handleConnection: (transport) => this.serveConnection(transport),
      onDisconnected: (disconnectReason) => useLinkState.setState({ disconnectReason }),
    }).catch(this.services.crashReporter.reportError);
  }

  stop(): void {
    this.lifetime.abort();
    useLinkState.setState(useLinkState.getInitialState());
  }

  setDocuments(documents: WatchDocuments): void {
    this.documents = documents;
    this.requestPass();
  }

  /** Ends only by rejecting: a pass on a closed connection throws LinkError. */
  private async serveConnection(transport: Transport): Promise<void> {
    const client = new WatchClient(transport, this.reassembler, {
      onStatusChange: () => this.requestPass(),
      onClose: () => this.requestPass(),
    });
    const heartbeat = setInterval(() => this.requestPass(), HEARTBEAT_INTERVAL_MS);
    try {
      for (;;) {
        const passRequest = new Promise<void>((resolve) => {
          this.requestPass = resolve;
        });
        await this.runPass(client);
        await passRequest;
      }
    } finally {
      clearInterval(heartbeat);
      client.close();
      useLinkState.setState({ client: null, transfer: null, failedSessionIds: [] });
    }
  }

  private async runPass(client: WatchClient): Promise<void> {
    const { accountId, pairingKey } = this.pairing;
    const { status } = await client.request({ type: "hello", accountId, pairingKey }, "status");
    useLinkState.setState({ client, status });
    await this.downloadSessions(client, status);
    if (this.documents) await this.uploadDocuments(client, status, this.documents);
  }

  private async downloadSessions(client: WatchClient, status: WatchStatus): Promise<void> {
    const failedSessionIds = [...useLinkState.getState().failedSessionIds];
    const sessionIds = status.pendingSessionIds
      .filter((id) => !failedSessionIds.includes(id))
      .sort(
        (a, b) => this.interruptedSessionIds.indexOf(a) - this.interruptedSessionIds.indexOf(b),
      );

    for (const [index, sessionId] of sessionIds.entries()) {
      const onProgress = (fraction: number): void =>
        useLinkState.setState({ transfer: { index, count: sessionIds.length, fraction } });
      onProgress(0);
      try {
        await downloadSession(client, sessionId, { ...this.delegate, onProgress });
      } catch (error) {
        if (error instanceof LinkError) {
          const otherIds = this.interruptedSessionIds.filter((id) => id !== sessionId);
          this.interruptedSessionIds = [...otherIds, sessionId];
          throw error;
        }
        this.services.crashReporter.reportError(error);
        failedSessionIds.push(sessionId);
      }
    }
    useLinkState.setState({ transfer: null, failedSessionIds });
  }

  private async uploadDocuments(
    client: WatchClient,
    status: WatchStatus,
    { catalogMessage, riderMessage }: WatchDocuments,
  ): Promise<void> {
    if (status.catalogRevision !== catalogMessage.revision) {
      await client.request(catalogMessage, "done");
    }
    if (status.riderRevision !== riderMessage.revision) await client.request(riderMessage, "done");
    await this.delegate.onPlansDelivered(riderMessage.rider.plans);
  }
}
