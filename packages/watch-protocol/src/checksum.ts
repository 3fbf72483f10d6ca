import CRC32 from "crc-32";

/** CRC-32 as an unsigned integer. */
export function computeChecksum(bytes: Uint8Array): number {
  return CRC32.buf(bytes) >>> 0;
}
