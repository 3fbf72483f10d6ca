import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createTransportPair } from "../test/transportPair";
import { Channel } from "./channel";
import { MAX_MESSAGE_SIZE } from "./frame";
import { Reassembler } from "./reassembler";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function openChannels(ackDelayMs = 0) {
  const { phone, watch } = createTransportPair(23);
  const received = [];
  const send = async (frame) => {
    await new Promise((resolve) => setTimeout(resolve, ackDelayMs));
    await phone.send(frame);
  };
  new Channel({ ...phone, send }, new Reassembler(), {
    onMessage: (bytes) => received.push(bytes),
    onClose: () => {},
  });
  const sender = new Channel(watch, new Reassembler(), { onMessage: () => {}, onClose: () => {} });
  return { sender, received, senderTransport: watch };
}

async function sendAll(sender, messages) {
  const deliveries = Promise.all(messages.map((message) => sender.send(message)));
  await vi.runAllTimersAsync();
  await deliveries;
}

it("delivers equal consecutive messages separately, past the sequence wrap", async () => {
  const { sender, received } = openChannels();
  await sendAll(sender, Array(300).fill(Uint8Array.of(7)));
  expect(received).toHaveLength(300);
});

it("delivers over a link that is slower than the first timeout", async () => {
  const { sender, received } = openChannels(3_000);
  const message = Uint8Array.from({ length: 1_000 }, (_, index) => index);
  await sendAll(sender, [message]);
  expect(received).toEqual([message]);
});

it("delivers the first message of a sender that restarted on the same transport", async () => {
  const { sender, received, senderTransport } = openChannels();
  await sendAll(sender, [Uint8Array.of(1)]);

  const listener = { onMessage: () => {}, onClose: () => {} };
  await sendAll(new Channel(senderTransport, new Reassembler(), listener), [Uint8Array.of(2)]);

  expect(received).toEqual([Uint8Array.of(1), Uint8Array.of(2)]);
});

it("refuses a message above the size limit", async () => {
  const message = new Uint8Array(MAX_MESSAGE_SIZE + 1);
  await expect(openChannels().sender.send(message)).rejects.toThrow(RangeError);
});
