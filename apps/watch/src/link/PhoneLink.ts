import {
  acceptPhoneConnection,
  type PhoneConnection,
  Reassembler,
  type Transport,
  type WatchStatus,
} from "@spindrift/watch-protocol";

import type { WatchData } from "../library/WatchData";
import type { WatchServices } from "../services/services";
import { type LinkDelegate, RequestHandler } from "./RequestHandler";

/** Accepts phones, and tells the paired one when the watch's status changes. */
export class PhoneLink {
  private readonly reassembler = new Reassembler();
  private readonly connections = new Map<RequestHandler, PhoneConnection>();
  private batteryPercent: number | null = null;
  private publishedStatus = "";

  constructor(
    private readonly services: WatchServices,
    private readonly data: WatchData,
    private readonly delegate: LinkDelegate,
  ) {}

  /** Returns the function that stops the link. */
  start(): () => void {
    const { peripheral, device } = this.services;
    const stopFunctions = [
      this.data.subscribe(() => this.publishStatus()),
      device.subscribeToBattery((percent) => {
        this.batteryPercent = percent;
        this.publishStatus();
      }),
      peripheral.start({
        onStateChange: (peripheralState) => this.data.link.setState({ peripheralState }),
        onConnection: (transport) => this.acceptConnection(transport),
      }),
    ];
    return () => {
      for (const stop of stopFunctions) stop();
    };
  }

  private getStatus(): WatchStatus {
    const { library, sessions } = this.data;
    return {
      batteryPercent: this.batteryPercent,
      isRecording: sessions.findRecording() !== undefined,
      pendingSessionIds: this.data.listPendingSessions().map(({ id }) => id),
      catalogRevision: library.catalog.getState()?.revision ?? null,
      riderRevision: library.rider.getState()?.revision ?? null,
    };
  }

  private acceptConnection(transport: Transport): void {
    const abortController = new AbortController();
    const handler = new RequestHandler({
      services: this.services,
      data: this.data,
      delegate: this.delegate,
      getStatus: () => this.getStatus(),
      signal: abortController.signal,
    });
    const connection = acceptPhoneConnection(transport, this.reassembler, {
      handleRequest: (request) =>
        handler.handleRequest(request).finally(() => this.updateIsConnected()),
      onError: this.services.reportError,
      onClose: () => {
        abortController.abort();
        this.connections.delete(handler);
        this.updateIsConnected();
      },
    });
    this.connections.set(handler, connection);
  }

  private updateIsConnected(): void {
    const isConnected = [...this.connections.keys()].some((handler) => handler.isAuthorized());
    this.data.link.setState({ isConnected });
  }

  private publishStatus(): void {
    const status = this.getStatus();
    const serializedStatus = JSON.stringify(status);
    if (serializedStatus === this.publishedStatus) return;
    this.publishedStatus = serializedStatus;
    for (const [handler, connection] of this.connections) {
      if (handler.isAuthorized()) connection.sendStatus(status);
    }
  }
}
