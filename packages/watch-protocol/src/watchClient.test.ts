import { expect, it, vi } from "vitest";

import { createTransportPair } from "../test/transportPair";
import { Channel } from "./channel";
import { downloadSession } from "./downloadSession";
import { encodeMessage } from "./messageCodec";
import { Reassembler } from "./reassembler";
import { encodeTrack } from "./trackCodec";
import { WatchClient } from "./watchClient";

const DONE = { type: "done" };

function createSessionResponse(id) {
  const session = { id, sport: "kite", startedAt: 1, endedAt: 9, timeZone: "UTC", attempts: [] };
  return { type: "session", session, attachment: encodeTrack([]) };
}

/** A watch that sends the next list of `responseLists` after each request. */
function connectToWatch(responseLists) {
  const { phone, watch } = createTransportPair(185);
  const channel = new Channel(watch, new Reassembler(), {
    onMessage: () => {
      for (const response of responseLists.shift()) void channel.send(encodeMessage(response));
    },
    onClose: () => {},
  });
  return new WatchClient(phone, new Reassembler());
}

it("skips a stale response of another type", async () => {
  const client = connectToWatch([[createSessionResponse("earlier"), DONE]]);

  const response = await client.request({ type: "unpair", shouldEraseSessions: false }, "done");

  expect(response).toEqual(DONE);
});

it("stores the session that it acknowledges, although a stale one arrives first", async () => {
  const client = connectToWatch([
    [createSessionResponse("earlier"), createSessionResponse("requested")],
    [DONE],
  ]);
  const storeSession = vi.fn(async (_session) => {});

  await downloadSession(client, "requested", { storeSession });

  expect(storeSession.mock.calls.map(([session]) => session.id)).toEqual(["requested"]);
});
