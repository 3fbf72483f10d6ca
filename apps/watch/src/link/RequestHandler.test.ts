import { beforeEach, describe, expect, it, jest } from "@jest/globals";
import { DAY_MS } from "@spindrift/domain";

import {
  buildRider,
  createUnpairedWatch,
  launchRide,
  launchWatch,
  PAIRING,
  restartWatch,
} from "../../test/testWatch";

const PAIR = { type: "pair", accountId: "account-1", riderName: "Maya", code: "0421" };
const START = { type: "startSession", sport: "kite", firstTrickId: null };

beforeEach(() => void jest.useFakeTimers());

async function connectAsOwner(watch) {
  const client = await watch.connectPhone();
  const { status } = await client.request({ type: "hello", ...PAIRING }, "status");
  return { client, status };
}

async function launchWithEndedSession() {
  const watch = await launchRide();
  watch.sensors.simulateRide(30);
  await watch.endSession();
  return { watch, sessionId: watch.getSessions()[0].id };
}

function expectRefusal(response, reason) {
  return expect(response).rejects.toMatchObject({ reason });
}

describe("pairing", () => {
  async function requestPairing() {
    const watch = createUnpairedWatch();
    watch.controller.attach();
    const client = await watch.connectPhone();
    const outcome = client.request(PAIR, "paired").catch((error) => error);
    await watch.wait(0);
    return { watch, client, outcome };
  }

  it("gives a key once the rider confirms", async () => {
    const { watch, outcome } = await requestPairing();
    await watch.choose("Pair");
    const { pairingKey } = await outcome;
    expect(watch.controller.data.library.pairing.getState()).toEqual({ ...PAIRING, pairingKey });
  });

  it("is refused when the rider declines", async () => {
    const { watch, outcome } = await requestPairing();
    await watch.choose("Don’t pair");
    expect((await outcome).reason).toBe("declined");
  });

  it("closes the prompt when the phone disconnects", async () => {
    const { watch, client } = await requestPairing();
    client.close();
    await watch.wait(0);
    expect(watch.getScreen().name).toBe("home");
  });

  it("is refused for another account", async () => {
    const client = await launchWatch().connectPhone();
    const response = client.request({ ...PAIR, accountId: "account-2" }, "paired");
    await expectRefusal(response, "pairedToOtherAccount");
  });
});

describe("access", () => {
  it.each([{ pairingKey: "key-2" }, { accountId: "account-2" }])(
    "refuses hello with %j",
    async (change) => {
      const client = await launchWatch().connectPhone();
      await expectRefusal(
        client.request({ type: "hello", ...PAIRING, ...change }, "status"),
        "notPaired",
      );
    },
  );

  it("serves no session before hello", async () => {
    const { watch, sessionId } = await launchWithEndedSession();
    const client = await watch.connectPhone();
    const response = client.request({ type: "getSession", sessionId }, "session");
    await expect(response).rejects.toThrow("has not authorized this connection");
  });

  it("hides an earlier account's session from the next account", async () => {
    const { watch, sessionId } = await launchWithEndedSession();
    const pairing = { accountId: "account-2", pairingKey: "key-2" };
    watch.controller.data.library.pairing.save(pairing);
    const client = await watch.connectPhone();
    await client.request({ type: "hello", ...pairing }, "status");
    await expectRefusal(
      client.request({ type: "getSession", sessionId }, "session"),
      "unknownSession",
    );
  });
});

describe("sessions", () => {
  it("keeps a session that was fetched but not acknowledged", async () => {
    const { watch, sessionId } = await launchWithEndedSession();
    const { client } = await connectAsOwner(watch);
    await client.request({ type: "getSession", sessionId }, "session");
    expect(watch.getSessions()).toHaveLength(1);
  });

  it("deletes an acknowledged session with its track", async () => {
    const { watch, sessionId } = await launchWithEndedSession();
    const { client } = await connectAsOwner(watch);
    await client.request({ type: "acknowledgeSession", sessionId }, "done");
    expect(watch.getSessions()).toEqual([]);
    expect(watch.controller.data.sessions.readTrack(sessionId)).toEqual([]);
  });

  it("does not offer the session that is recording", async () => {
    const { status } = await connectAsOwner(await launchRide());
    expect(status).toMatchObject({ isRecording: true, pendingSessionIds: [] });
  });

  it.each([
    [true, 0],
    [false, 1],
  ])("on unpair with shouldEraseSessions %s keeps %i", async (shouldEraseSessions, count) => {
    const watch = await launchRide();
    const { client } = await connectAsOwner(watch);
    await client.request({ type: "unpair", shouldEraseSessions }, "done");
    expect(watch.getSessions()).toHaveLength(count);
    expect(watch.controller.data.library.getRider()).toBeNull();
  });
});

it("keeps the unsent session of an unpaired account without a time limit", async () => {
  const { watch } = await launchWithEndedSession();
  const { client } = await connectAsOwner(watch);
  await client.request({ type: "unpair", shouldEraseSessions: false }, "done");
  expect(restartWatch(watch, 400 * DAY_MS).getSessions()).toHaveLength(1);
});

describe("a start from the phone", () => {
  it("leaves out a requested trick that is not of the session's sport", async () => {
    const watch = launchWatch();
    const { client } = await connectAsOwner(watch);
    await client.request({ ...START, sport: "wing", firstTrickId: "tail-grab" }, "done");
    expect(watch.getSessions()[0].selectedTrickId).toBeNull();
  });

  it("puts the requested trick before the plan", async () => {
    const watch = launchWatch();
    const { client } = await connectAsOwner(watch);
    await client.request({ ...START, firstTrickId: "tail-grab" }, "done");
    expect(watch.getSessions()[0].shortlistIds).toEqual(["tail-grab", "front-roll", "back-roll"]);
  });

  it("is refused while the app is in the background", async () => {
    const watch = launchWatch();
    watch.device.setState({ isInForeground: false });
    await expectRefusal(
      (await connectAsOwner(watch)).client.request(START, "done"),
      "notInForeground",
    );
  });

  it("is refused during a session", async () => {
    const { client } = await connectAsOwner(await launchRide());
    await expectRefusal(client.request(START, "done"), "alreadyRecording");
  });

  it("is refused without a subscription", async () => {
    const { client } = await connectAsOwner(
      launchWatch({ rider: buildRider({ paidUntil: null }) }),
    );
    await expectRefusal(client.request(START, "done"), "subscriptionRequired");
  });
});
