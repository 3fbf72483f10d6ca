import { Channel } from "./channel";
import type { WatchStatus } from "./documents";
import { DecodeError, LinkError } from "./errors";
import { decodeMessage, encodeMessage } from "./messageCodec";
import {
  type PhoneMessage,
  phoneMessageSchema,
  type WatchMessage,
  type WatchResponse,
} from "./messages";
import type { Reassembler } from "./reassembler";
import type { Transport } from "./transport";

export type PhoneConnection = { sendStatus: (status: WatchStatus) => void };

type PhoneHandler = {
  handleRequest: (request: PhoneMessage) => Promise<WatchResponse>;
  onError: (error: unknown) => void;
  onClose: () => void;
};

/** The watch's end of one connection. It answers every request exactly once. */
export function acceptPhoneConnection(
  transport: Transport,
  reassembler: Reassembler,
  { handleRequest, onError, onClose }: PhoneHandler,
): PhoneConnection {
  const channel = new Channel(transport, reassembler, {
    onMessage: (bytes) => void createResponse(bytes).then(sendMessage),
    onClose,
  });

  async function createResponse(bytes: Uint8Array): Promise<WatchResponse> {
    try {
      return await handleRequest(decodeMessage(bytes, phoneMessageSchema));
    } catch (error) {
      if (error instanceof DecodeError) return { type: "refused", reason: "invalidMessage" };
      onError(error);
      return { type: "refused", reason: "internalError" };
    }
  }

  function sendMessage(message: WatchMessage): void {
    channel.send(encodeMessage(message)).catch((error) => {
      // After a LinkError the phone reconnects and repeats its request.
      if (!(error instanceof LinkError)) onError(error);
    });
  }

  return { sendStatus: (status) => sendMessage({ type: "statusChanged", status }) };
}
