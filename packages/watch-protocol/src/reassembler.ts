import { computeChecksum } from "./checksum";
import type { DataFrame, OfferFrame } from "./frame";

/** The interrupted message, and the shorter ones that precede it after a reconnection. */
const MAX_PARTIAL_COUNT = 3;

export type PartialMessage = { checksum: number; bytes: Uint8Array; receivedSize: number };

/** Collects data frames. It outlives a connection, so that an interrupted transfer resumes. */
export class Reassembler {
  private partials: PartialMessage[] = [];

  /** Returns the interrupted message that `offer` describes, or a new empty one. */
  openMessage({ checksum, size }: OfferFrame): PartialMessage {
    const existing = this.partials.find(
      (partial) => partial.checksum === checksum && partial.bytes.length === size,
    );
    if (existing) return existing;

    if (this.partials.length === MAX_PARTIAL_COUNT) {
      // Evicts the message that is cheapest to receive again.
      this.partials.sort((a, b) => b.receivedSize - a.receivedSize).pop();
    }
    const partial = { checksum, bytes: new Uint8Array(size), receivedSize: 0 };
    this.partials.push(partial);
    return partial;
  }

  /** Returns true when `frame` completes `partial`. A checksum mismatch restarts the message. */
  appendData(partial: PartialMessage, { offset, payload }: DataFrame): boolean {
    const isNext = offset === partial.receivedSize;
    if (!isNext || offset + payload.length > partial.bytes.length) return false;

    partial.bytes.set(payload, offset);
    partial.receivedSize += payload.length;
    if (partial.receivedSize < partial.bytes.length) return false;

    if (computeChecksum(partial.bytes) !== partial.checksum) {
      partial.receivedSize = 0;
      return false;
    }
    this.partials = this.partials.filter((other) => other !== partial);
    return true;
  }
}
