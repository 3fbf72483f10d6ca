import { deflateSync, inflateSync } from "fflate";

import { DecodeError } from "./errors";
import { type ByteReader, writeVarint } from "./varint";

/** The default of 6 takes up to three times as long on a track, and saves at most 3%. */
const COMPRESSION_LEVEL = 3;

/** Appends the original size, the deflated size and the deflated `content`. */
export function writeBlock(output: number[], content: Uint8Array): void {
  const deflated = deflateSync(content, { level: COMPRESSION_LEVEL });
  writeVarint(output, content.length);
  writeVarint(output, deflated.length);
  for (const byte of deflated) output.push(byte);
}

/** Allocates at most `maxSize` bytes, whatever the block declares or inflates to. */
export function readBlock(reader: ByteReader, maxSize: number): Uint8Array {
  const size = reader.readVarint();
  if (size > maxSize) throw new DecodeError(`Block size ${size} exceeds ${maxSize} bytes.`);
  const deflated = reader.readBytes(reader.readVarint());
  try {
    return inflateSync(deflated, { out: new Uint8Array(size) });
  } catch (cause) {
    throw new DecodeError("A block is not valid DEFLATE data.", { cause });
  }
}
