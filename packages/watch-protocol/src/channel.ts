import { computeChecksum } from "./checksum";
import { LinkError } from "./errors";
import {
  DATA_FRAME_OVERHEAD,
  type DataFrame,
  decodeFrame,
  encodeFrame,
  type Frame,
  MAX_MESSAGE_SIZE,
  type OfferFrame,
} from "./frame";
import type { PartialMessage, Reassembler } from "./reassembler";
import { TaskQueue } from "./taskQueue";
import { getMaxFrameSize, type Transport } from "./transport";

const WINDOW_FRAME_COUNT = 32;
/** Multiplied by the count of rounds without progress, so that a slow link is not flooded. */
const ACK_TIMEOUT_MS = 2_000;
const MAX_STALLED_ROUND_COUNT = 8;

type ChannelListener = {
  onMessage: (bytes: Uint8Array) => void;
  /** Reports the received fraction of the incoming message, once per window. */
  onProgress?: (fraction: number) => void;
  onClose: () => void;
};

/** The sequence alone does not suffice, because a sender that restarts counts from 1 again. */
function isSameMessage(a: OfferFrame, b: OfferFrame): boolean {
  return a.sequence === b.sequence && a.checksum === b.checksum && a.size === b.size;
}

/** Delivers whole messages once and in order, in both directions, over an unreliable transport. */
export class Channel {
  private readonly messageQueue = new TaskQueue();
  private readonly frameQueue = new TaskQueue();
  private sequence = 0;
  private round = 0;
  private resolveAck: ((offset: number | null) => void) | null = null;
  private incoming: { offer: OfferFrame; partial: PartialMessage } | null = null;
  private isClosed = false;

  constructor(
    private readonly transport: Transport,
    private readonly reassembler: Reassembler,
    private readonly listener: ChannelListener,
  ) {
    transport.listen({ onFrame: (frame) => this.receiveFrame(frame), onClose: () => this.close() });
  }

  /** Resolves once the other side holds all of `bytes`. Rejects with LinkError otherwise. */
  async send(bytes: Uint8Array): Promise<void> {
    if (bytes.length > MAX_MESSAGE_SIZE) {
      throw new RangeError(`Message size ${bytes.length} exceeds ${MAX_MESSAGE_SIZE} bytes.`);
    }
    await this.messageQueue.enqueue(() => this.transfer(bytes));
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.resolveAck?.(null);
    this.transport.close();
    this.listener.onClose();
  }

  private async transfer(bytes: Uint8Array): Promise<void> {
    this.sequence = (this.sequence + 1) % 256;
    const offer = { sequence: this.sequence, size: bytes.length, checksum: computeChecksum(bytes) };
    let furthestOffset = -1;
    let stalledRoundCount = 0;

    while (stalledRoundCount++ < MAX_STALLED_ROUND_COUNT) {
      if (this.isClosed) throw new LinkError("The connection is closed.");
      const offset = await this.requestOffset(offer, ACK_TIMEOUT_MS * stalledRoundCount);
      if (offset === null) continue;
      if (offset === bytes.length) return;
      if (offset > furthestOffset) {
        furthestOffset = offset;
        stalledRoundCount = 0;
      }
      await this.sendWindow(bytes, offset);
    }
    this.close();
    throw new LinkError(`The transfer made no progress in ${MAX_STALLED_ROUND_COUNT} rounds.`);
  }

  /** Resolves with the receiver's offset, or with null on a timeout or a closed connection. */
  private async requestOffset(
    offer: Omit<OfferFrame, "type" | "round">,
    timeoutMs: number,
  ): Promise<number | null> {
    this.round = (this.round + 1) % 256;
    const ack = new Promise<number | null>((resolve) => {
      this.resolveAck = resolve;
    });
    await this.sendFrame({ type: "offer", round: this.round, ...offer });
    const timer = setTimeout(() => this.resolveAck?.(null), timeoutMs);
    const offset = await ack;
    clearTimeout(timer);
    return offset;
  }

  private async sendWindow(bytes: Uint8Array, startOffset: number): Promise<void> {
    const payloadSize = getMaxFrameSize(this.transport.getMtu()) - DATA_FRAME_OVERHEAD;
    const endOffset = Math.min(bytes.length, startOffset + WINDOW_FRAME_COUNT * payloadSize);
    for (let offset = startOffset; offset < endOffset; offset += payloadSize) {
      const payload = bytes.subarray(offset, offset + payloadSize);
      await this.sendFrame({ type: "data", offset, payload });
    }
  }

  /** A failed write closes the channel. */
  private sendFrame(frame: Frame): Promise<void> {
    return this.frameQueue
      .enqueue(async () => {
        if (!this.isClosed) await this.transport.send(encodeFrame(frame));
      })
      .catch(() => this.close());
  }

  private receiveFrame(bytes: Uint8Array): void {
    const frame = decodeFrame(bytes);
    if (!frame || this.isClosed) return;
    if (frame.type === "offer") this.receiveOffer(frame);
    else if (frame.type === "data") this.receiveData(frame);
    else if (frame.round === this.round) this.resolveAck?.(frame.offset);
  }

  private receiveOffer(offer: OfferFrame): void {
    if (!this.incoming || !isSameMessage(this.incoming.offer, offer)) {
      this.incoming = { offer, partial: this.reassembler.openMessage(offer) };
    }
    const { receivedSize, bytes } = this.incoming.partial;
    if (receivedSize < bytes.length) this.listener.onProgress?.(receivedSize / bytes.length);
    void this.sendFrame({ type: "ack", round: offer.round, offset: receivedSize });
  }

  private receiveData(frame: DataFrame): void {
    const partial = this.incoming?.partial;
    if (partial && this.reassembler.appendData(partial, frame)) {
      this.listener.onMessage(partial.bytes);
    }
  }
}
