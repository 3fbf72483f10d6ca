import { strFromU8, strToU8 } from "fflate";
import type { ZodType } from "zod/v3";

import { readBlock, writeBlock } from "./block";
import { computeChecksum } from "./checksum";
import { DecodeError, VersionError } from "./errors";
import type { PhoneMessage, WatchMessage } from "./messages";
import { ByteReader, writeVarint } from "./varint";

const PROTOCOL_VERSION = 1;
const MAX_JSON_SIZE = 1024 * 1024;

export function encodeMessage(message: PhoneMessage | WatchMessage): Uint8Array {
  const { attachment, ...fields } = { attachment: new Uint8Array(), ...message };
  const output: number[] = [];
  writeVarint(output, PROTOCOL_VERSION);
  writeBlock(output, strToU8(JSON.stringify(fields)));
  for (const byte of attachment) output.push(byte);
  return Uint8Array.from(output);
}

/** Throws DecodeError, or its subclass VersionError, for anything but a valid message. */
export function decodeMessage<Message>(bytes: Uint8Array, schema: ZodType<Message>): Message {
  const reader = new ByteReader(bytes);
  const version = reader.readVarint();
  if (version !== PROTOCOL_VERSION) {
    throw new VersionError(`Expected protocol version ${PROTOCOL_VERSION}, got ${version}.`);
  }
  const json = readBlock(reader, MAX_JSON_SIZE);
  try {
    return schema.parse({ ...JSON.parse(strFromU8(json)), attachment: reader.readRest() });
  } catch (cause) {
    throw new DecodeError("The message does not match its schema.", { cause });
  }
}

/** Identifies the content of `document`, so that the phone sends only what the watch lacks. */
export function computeRevision(document: object): number {
  return computeChecksum(strToU8(JSON.stringify(document)));
}
