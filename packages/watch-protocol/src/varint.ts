import { DecodeError } from "./errors";

// Arithmetic replaces bitwise operators here, because epoch milliseconds exceed 32 bits.
const RADIX = 0x80;
export const MAX_VARINT_SIZE = 8;

/** Appends `value`, a non-negative safe integer, in LEB128. */
export function writeVarint(output: number[], value: number): void {
  if (!Number.isSafeInteger(value) || value < 0) {
    throw new RangeError(`value must be a non-negative safe integer, got ${value}.`);
  }
  let rest = value;
  while (rest >= RADIX) {
    output.push(RADIX + (rest % RADIX));
    rest = Math.floor(rest / RADIX);
  }
  output.push(rest);
}

export class ByteReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  readVarint(): number {
    let value = 0;
    for (let index = 0, weight = 1; index < MAX_VARINT_SIZE; index++, weight *= RADIX) {
      const byte = this.bytes[this.offset++];
      if (byte === undefined) throw new DecodeError("The input ends inside a varint.");
      value += (byte % RADIX) * weight;
      if (byte < RADIX) return value;
    }
    throw new DecodeError(`A varint exceeds ${MAX_VARINT_SIZE} bytes.`);
  }

  readBytes(size: number): Uint8Array {
    if (size > this.bytes.length - this.offset) {
      throw new DecodeError(`The input ends inside a block of ${size} bytes.`);
    }
    this.offset += size;
    return this.bytes.subarray(this.offset - size, this.offset);
  }

  readRest(): Uint8Array {
    return this.readBytes(this.bytes.length - this.offset);
  }
}

export function encodeZigzag(value: number): number {
  return value < 0 ? -2 * value - 1 : 2 * value;
}

export function decodeZigzag(value: number): number {
  return value % 2 === 0 ? value / 2 : -(value + 1) / 2;
}
