import { Channel } from "./channel";
import type { WatchStatus } from "./documents";
import { LinkError } from "./errors";
import { decodeMessage, encodeMessage } from "./messageCodec";
import {
  type PhoneMessage,
  type RefusalReason,
  type WatchMessage,
  type WatchResponse,
  watchMessageSchema,
} from "./messages";
import type { Reassembler } from "./reassembler";
import { TaskQueue } from "./taskQueue";
import type { Transport } from "./transport";

const IDLE_TIMEOUT_MS = 30_000;

export class RefusedError extends Error {
  constructor(readonly reason: RefusalReason) {
    super(`The watch refused the request: ${reason}.`);
  }
}

type WatchClientListener = { onStatusChange?: (status: WatchStatus) => void; onClose?: () => void };

type RequestOptions = { onProgress?: (fraction: number) => void; idleTimeoutMs?: number };

type PendingRequest = {
  message: PhoneMessage;
  expectedType: WatchResponse["type"];
  resolve: (response: WatchResponse) => void;
  reject: (error: unknown) => void;
  reportProgress: (fraction: number) => void;
};

/**
 * False for the response to an earlier request: one that failed here, or one of the phone's
 * previous process when the watch has not noticed the reconnection.
 */
function isResponseTo({ message, expectedType }: PendingRequest, response: WatchResponse): boolean {
  if (response.type === "session" && message.type === "getSession") {
    return response.session.id === message.sessionId;
  }
  return response.type === expectedType || response.type === "refused";
}

/** The phone's end of one connection. Requests run one at a time, so responses need no id. */
export class WatchClient {
  private readonly channel: Channel;
  private readonly requestQueue = new TaskQueue();
  private pending: PendingRequest | null = null;

  constructor(
    transport: Transport,
    reassembler: Reassembler,
    private readonly listener: WatchClientListener = {},
  ) {
    this.channel = new Channel(transport, reassembler, {
      onMessage: (bytes) => this.receiveMessage(bytes),
      onProgress: (fraction) => this.pending?.reportProgress(fraction),
      onClose: () => {
        this.pending?.reject(new LinkError("The connection closed before the response."));
        listener.onClose?.();
      },
    });
  }

  /** Rejects with RefusedError, DecodeError or LinkError. */
  async request<Type extends WatchResponse["type"]>(
    message: PhoneMessage,
    expectedType: Type,
    options: RequestOptions = {},
  ): Promise<Extract<WatchResponse, { type: Type }>> {
    const response = await this.requestQueue.enqueue(() =>
      this.exchange(message, expectedType, options),
    );
    if (response.type === "refused") {
      if (response.reason !== "helloRequired") throw new RefusedError(response.reason);
      // The watch has dropped its end of the connection while the radio link stayed up.
      this.close();
      throw new LinkError("The watch has not authorized this connection.");
    }
    return response as Extract<WatchResponse, { type: Type }>;
  }

  close(): void {
    this.channel.close();
  }

  private async exchange(
    message: PhoneMessage,
    expectedType: WatchResponse["type"],
    options: RequestOptions,
  ): Promise<WatchResponse> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => this.close(), options.idleTimeoutMs ?? IDLE_TIMEOUT_MS);
    };
    const reportProgress = (fraction: number): void => {
      restartTimer();
      options.onProgress?.(fraction);
    };
    const response = new Promise<WatchResponse>((resolve, reject) => {
      this.pending = { message, expectedType, resolve, reject, reportProgress };
    });
    const delivery = this.channel.send(encodeMessage(message)).then(restartTimer);

    try {
      // The response can arrive before the request's last acknowledgement, and proves delivery.
      return await Promise.race([response, delivery.then(() => response)]);
    } finally {
      this.pending = null;
      await delivery.catch(() => undefined);
      clearTimeout(timer);
    }
  }

  private receiveMessage(bytes: Uint8Array): void {
    let message: WatchMessage;
    try {
      message = decodeMessage(bytes, watchMessageSchema);
    } catch (error) {
      this.pending?.reject(error);
      return;
    }
    if (message.type === "statusChanged") this.listener.onStatusChange?.(message.status);
    else if (this.pending && isResponseTo(this.pending, message)) this.pending.resolve(message);
  }
}
