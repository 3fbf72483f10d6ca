import fc from "fast-check";
import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createRideTrack } from "../test/rideTrack";
import { createTransportPair } from "../test/transportPair";
import { downloadSession } from "./downloadSession";
import { LinkError } from "./errors";
import { acceptPhoneConnection } from "./phoneConnection";
import { Reassembler } from "./reassembler";
import { decodeTrack, encodeTrack } from "./trackCodec";
import { WatchClient } from "./watchClient";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createSession(pointCount, index = 0) {
  const id = `session-${index}`;
  const attempt = { id: "a", trickId: "kite-back-roll", result: "landed", at: 5, lat: 36, lon: -5 };
  return {
    session: { id, sport: "kite", startedAt: 1, endedAt: 9, timeZone: "UTC", attempts: [attempt] },
    track: decodeTrack(encodeTrack(createRideTrack(pointCount))),
  };
}

/** A watch that holds `sessions`, and a phone that stores them, across any number of connections. */
function createDevices(sessions) {
  const onWatch = new Map(sessions.map((entry) => [entry.session.id, entry]));
  const onPhone = new Map();
  const deletedBeforeStoredIds = [];
  const phoneReassembler = new Reassembler();
  const watchReassembler = new Reassembler();

  async function handleRequest({ type, sessionId }) {
    const { session, track } = onWatch.get(sessionId);
    if (type === "getSession") return { type: "session", session, attachment: encodeTrack(track) };
    if (!onPhone.has(sessionId)) deletedBeforeStoredIds.push(sessionId);
    onWatch.delete(sessionId);
    return { type: "done" };
  }

  async function storeOnce(session, track) {
    if (!onPhone.has(session.id)) onPhone.set(session.id, { session, track });
  }

  /** Resolves with the error that ended the connection early, if any. */
  async function connect(mtu, filterFrame, storeSession = storeOnce) {
    const { phone, watch } = createTransportPair(mtu, filterFrame);
    acceptPhoneConnection(watch, watchReassembler, {
      handleRequest,
      onError: expect.unreachable,
      onClose: () => {},
    });
    const client = new WatchClient(phone, phoneReassembler);
    const downloadAll = async () => {
      for (const id of [...onWatch.keys()]) await downloadSession(client, id, { storeSession });
    };
    const outcome = downloadAll().catch((error) => error);
    await vi.runAllTimersAsync();
    return outcome;
  }

  return { onWatch, onPhone, deletedBeforeStoredIds, connect };
}

function createFaultFilter(faults) {
  const faultsByFrameIndex = new Map(faults.map((fault) => [fault.frameIndex, fault]));
  let frameIndex = 0;
  return (frame) => {
    const fault = faultsByFrameIndex.get(frameIndex++);
    if (!fault) return [frame];
    const offset = fault.offset % frame.length;
    return {
      cut: "cut",
      drop: [],
      duplicate: [frame, frame],
      truncate: [frame.subarray(0, offset)],
      corrupt: [frame.with(offset, frame[offset] ^ fault.mask)],
    }[fault.kind];
  };
}

const faultyConnections = fc.array(
  fc.record({
    mtu: fc.oneof(fc.constant(23), fc.integer({ min: 23, max: 517 })),
    faults: fc.array(
      fc.record({
        kind: fc.constantFrom("cut", "drop", "duplicate", "truncate", "corrupt", "corrupt"),
        frameIndex: fc.oneof(fc.nat(30), fc.nat(300)),
        offset: fc.nat(),
        mask: fc.integer({ min: 1, max: 255 }),
      }),
      { maxLength: 25, size: "max" },
    ),
  }),
  { minLength: 1, maxLength: 6 },
);

it("moves each session whole and exactly once over faulty connections", async () => {
  const pointCounts = fc.array(fc.nat(400), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(pointCounts, faultyConnections, async (counts, connections) => {
      const sessions = counts.map(createSession);
      const devices = createDevices(sessions);

      for (const { mtu, faults } of connections) {
        const error = await devices.connect(mtu, createFaultFilter(faults));
        if (error) expect(error).toBeInstanceOf(LinkError);
      }
      expect(await devices.connect(23)).toBeUndefined();

      expect([...devices.onPhone.values()]).toEqual(sessions);
      expect(devices.onWatch.size).toBe(0);
      expect(devices.deletedBeforeStoredIds).toEqual([]);
    }),
  );
}, 60_000);

it("finishes on one connection although every seventh frame is lost", async () => {
  const devices = createDevices([createSession(300)]);
  let frameCount = 0;

  await devices.connect(23, (frame) => (++frameCount % 7 === 0 ? [] : [frame]));

  expect(devices.onPhone.size).toBe(1);
});

it("stores once when every frame is duplicated", async () => {
  const storeSession = vi.fn(async () => {});

  await createDevices([createSession(300)]).connect(23, (frame) => [frame, frame], storeSession);

  expect(storeSession).toHaveBeenCalledOnce();
});

it("resumes an interrupted transfer at another MTU", async () => {
  const entry = createSession(2_000);
  const devices = createDevices([entry]);
  const trackSize = encodeTrack(entry.track).length;
  let sentSize = 0;
  const countBytes = (frame) => {
    sentSize += frame.length;
    return [frame];
  };

  await devices.connect(185, (frame) => (sentSize > 0.8 * trackSize ? "cut" : countBytes(frame)));
  sentSize = 0;
  await devices.connect(247, countBytes);

  expect(devices.onPhone.get("session-0")).toEqual(entry);
  expect(sentSize).toBeLessThan(0.35 * trackSize);
});

it("leaves the session on the watch when the phone cannot store it", async () => {
  const devices = createDevices([createSession(10)]);

  await devices.connect(185, undefined, () => Promise.reject(new Error("The disk is full.")));

  expect(devices.onWatch.size).toBe(1);
});

it("fails with LinkError when the watch never answers", async () => {
  const error = await createDevices([createSession(10)]).connect(185, () => []);

  expect(error).toBeInstanceOf(LinkError);
});
