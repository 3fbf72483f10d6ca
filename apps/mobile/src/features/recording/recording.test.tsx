import { afterEach, describe, expect, it, jest } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildMark, buildPlan, buildProfile } from "../../../test/builders";
import { createErrorResponse } from "../../../test/fakeApi";
import { createForecastPhone } from "../../../test/forecast";
import { pressButton } from "../../../test/interactions";
import { createTestPhone, type RiderData, START_TIME, type TestPhone } from "../../../test/phone";
import { renderApp } from "../../../test/renderApp";
import { getBag } from "../../repositories/bag";
import { findRecordingSession } from "../../repositories/recording";
import { getRecorder } from "./recorder/getRecorder";

const phones: TestPhone[] = [];
afterEach(async () => {
  for (const phone of phones.splice(0))
    await act(() => getRecorder(phone.services).releaseAccount(phone.userId));
});

async function openApp(source: RiderData | TestPhone = {}) {
  const phone = "services" in source ? source : createTestPhone(source);
  phone.controls.location.store.setState({ playbackRate: 0 });
  phones.push(phone);
  return renderApp(phone);
}

async function openLiveSession(
  data: RiderData = {},
  access: "always" | "whileUsing" | "denied" = "always",
) {
  const phone = createTestPhone({ plans: [buildPlan({ plannedAt: START_TIME })], ...data });
  phone.controls.clock.setTime(START_TIME);
  const app = await openApp(phone);
  app.controls.location.setAccess(access);
  await app.navigate("StartSession");
  await pressButton("Start kite session");
  await screen.findByRole("timer");
  return app;
}

describe("Start session", () => {
  it("explains each permission before requesting it", async () => {
    const app = await openApp();
    await app.navigate("StartSession");
    await pressButton("Start kite session");
    await screen.findByText("Record your route");
    expect((await app.services.location.getPermission()).foreground).toBe("undetermined");

    await pressButton("Continue");
    await screen.findByText("Ride with it locked");
    await pressButton("Continue");
    await screen.findByRole("timer");
    expect(await app.services.location.getPermission()).toMatchObject({
      foreground: "granted",
      background: "granted",
    });
  });

  it("starts tracking when the rider allows location mid-session", async () => {
    const app = await openApp();
    await app.navigate("StartSession");
    await pressButton("Start kite session");
    await pressButton("Not now");
    await screen.findByText("No GPS");
    await pressButton("Allow");
    await waitFor(() => expect(app.controls.location.store.getState().isTracking).toBe(true));
  });

  it("shows no GPS when tracking fails to start", async () => {
    const app = await openApp();
    app.controls.location.setAccess("always");
    jest.spyOn(app.services.location, "startTracking").mockRejectedValue(new Error("no provider"));
    await app.navigate("StartSession");
    await pressButton("Start kite session");

    expect(await screen.findByText("No GPS")).toBeOnTheScreen();
  });

  it("shows the reason for the chosen sport's verdict", async () => {
    const profile = buildProfile({ sports: ["kite", "wake"] });
    const app = await openApp(createForecastPhone({ profile }));
    await app.navigate("StartSession");
    await screen.findByText("18 kt, gusts 22, inside 15–25");

    fireEvent.press(screen.getByRole("radio", { name: "Wake" }));

    expect(screen.getByText(/^Needs no wind or swell/)).toBeOnTheScreen();
  });

  it("shows the cards of today's plan and no others", async () => {
    const plan = buildPlan({ plannedAt: START_TIME, trickIds: ["kite-pop", "kite-back-roll"] });
    const phone = createTestPhone({ plans: [plan] });
    phone.controls.clock.setTime(START_TIME);
    const app = await openApp(phone);

    await app.navigate("StartSession");

    expect(await screen.findByRole("button", { name: /^Back roll, / })).toBeOnTheScreen();
    expect(screen.getAllByTestId("card-label")).toHaveLength(2);
  });

  it("records the chosen sport", async () => {
    const app = await openApp({ profile: buildProfile({ sports: ["kite", "surf"] }) });
    app.controls.location.setAccess("always");
    await app.navigate("StartSession");
    fireEvent.press(await screen.findByRole("radio", { name: "Surf" }));
    await pressButton("Start surf session");
    await screen.findByRole("timer");
    expect((await findRecordingSession(app.database))?.sport).toBe("surf");
  });
});

describe("Live session", () => {
  it.each([
    ["denied", /No location access/],
    ["whileUsing", /Keep the screen on/],
  ] as const)("warns when location access is %s", async (access, warning) => {
    await openLiveSession({}, access);
    expect(await screen.findByText(warning)).toBeTruthy();
  });

  it("offers today's plan first", async () => {
    await openLiveSession();
    expect(screen.getByText("Plan · 1 of 3")).toBeTruthy();
  });

  it("selects a neighbouring card on a press", async () => {
    await openLiveSession();
    await pressButton(/^Sent jump,/);
    expect(screen.getByRole("button", { name: "Landed: Sent jump" })).toBeTruthy();
  });

  it("keeps the screen awake only while it shows", async () => {
    const app = await openLiveSession();
    expect(app.controls.keepAwake.isActive()).toBe(true);
    await pressButton("Leave this screen and keep recording");
    expect(app.controls.keepAwake.isActive()).toBe(false);
  });

  it("gives Landed and Bailed different haptics", async () => {
    const app = await openLiveSession({ marks: [buildMark("kite-pop")] });
    await pressButton(/^Bailed: /);
    await pressButton(/^Landed: /);
    await waitFor(() => expect(app.controls.haptics.playedPatterns).toEqual(["bailed", "landed"]));
  });

  it("deals a first landing's card without blocking the buttons", async () => {
    await openLiveSession();
    await pressButton(/^Landed: /);
    await screen.findByText("New card");
    await pressButton(/^Bailed: /);
    expect(await screen.findByText("1/2")).toBeTruthy();
  });

  it("takes the card back on undo", async () => {
    const app = await openLiveSession();
    await pressButton(/^Landed: /);
    await pressButton("Undo");
    await screen.findByText(/Swipe to a trick/);
    expect((await getBag(app.database)).size).toBe(0);
  });

  it("shows a failed attempt instead of confirming it", async () => {
    const app = await openLiveSession();
    jest.spyOn(app.database, "write").mockRejectedValueOnce(new Error("disk full"));
    await pressButton(/^Landed: /);
    await screen.findByText("That wasn’t saved. Try again.");
    expect(app.controls.haptics.playedPatterns).toEqual([]);
  });

  it("stays locked until the unlock button is held", async () => {
    await openLiveSession();
    await pressButton("Lock the screen");
    await pressButton("Hold to unlock");
    expect(screen.queryByRole("button", { name: /^Landed: / })).toBeNull();

    fireEvent(screen.getByRole("button", { name: "Hold to unlock" }), "longPress");
    expect(screen.getByRole("button", { name: /^Landed: / })).toBeTruthy();
  });

  it("ends on a hold and opens the review", async () => {
    const app = await openLiveSession();
    const sessionId = (await findRecordingSession(app.database))?.id;
    fireEvent(screen.getByRole("button", { name: "Hold to end" }), "longPress");
    await waitFor(() =>
      expect(app.navigation.getCurrentRoute()).toMatchObject({
        name: "SessionReview",
        params: { sessionId },
      }),
    );
  });

  it("asks before ending on a short press", async () => {
    const app = await openLiveSession();
    await pressButton("Hold to end");
    expect(await findRecordingSession(app.database)).not.toBeNull();
    await pressButton("End session");
    await waitFor(() => expect(app.api.listRequests("POST /sessions")).toHaveLength(1));
  });

  it("keeps recording when ending fails", async () => {
    const app = await openLiveSession();
    jest.spyOn(app.database, "write").mockRejectedValueOnce(new Error("disk full"));
    fireEvent(screen.getByRole("button", { name: "Hold to end" }), "longPress");
    await screen.findByText(/your session is still here/);
    expect(app.controls.location.store.getState().isTracking).toBe(true);
  });

  it("discards only after a second question", async () => {
    const app = await openLiveSession();
    await pressButton("Hold to end");
    await pressButton("Discard session");
    expect(await findRecordingSession(app.database)).not.toBeNull();
    await pressButton("Discard");
    await waitFor(async () => expect(await findRecordingSession(app.database)).toBeNull());
  });

  it("keeps recording when the sign-in expires", async () => {
    const app = await openLiveSession();
    app.api.handle("GET /sync", () => createErrorResponse(401, "unauthorized"));
    act(() => app.controls.network.setConnected(false));
    act(() => app.controls.network.setConnected(true));
    await waitFor(async () => expect(await app.services.credentials.load()).toBeNull());
    await act(() => app.controls.location.simulateRide(3));
    expect((await getRecorder(app.services).endSession()).pointCount).toBe(3);
  });
});

describe("relaunch during a session", () => {
  it("resumes on the last trick attempted", async () => {
    const first = await openLiveSession();
    await pressButton(/^Sent jump,/);
    await pressButton(/^Bailed: /);
    await screen.findByText("0/1");
    screen.unmount();

    await openApp(first.restart());
    await pressButton("Resume session");
    expect(await screen.findByRole("button", { name: "Landed: Sent jump" })).toBeTruthy();
  });

  it("offers only to end a session that is older than 24 hours", async () => {
    const first = await openLiveSession();
    screen.unmount();
    const phone = first.restart();
    phone.controls.clock.advance(25 * 3_600_000);

    await openApp(phone);
    await screen.findByRole("button", { name: "End and review" });
    expect(screen.queryByRole("button", { name: "Resume session" })).toBeNull();
  });
});

describe("Heart-rate sensor", () => {
  it("shows the reading of a newly paired sensor", async () => {
    const app = await openApp();
    app.controls.heartRate.store.setState({ fixedBpm: 131 });
    await app.navigate("HeartRateSensor");
    await pressButton("Find my sensor");
    await pressButton(/^Pair Chest strap/);
    expect(await screen.findByText("131")).toBeTruthy();
  });

  it("forgets the sensor", async () => {
    const app = await openApp();
    await act(() =>
      getRecorder(app.services).sensors.heartRate.setSensor({ id: "armband", name: null }),
    );
    await app.navigate("HeartRateSensor");
    await pressButton("Forget this sensor");
    expect(await screen.findByText("Add your heart rate")).toBeTruthy();
  });

  it("says when Bluetooth is off", async () => {
    const app = await openApp();
    app.controls.heartRate.store.setState({ bluetoothState: "poweredOff" });
    await app.navigate("HeartRateSensor");
    await pressButton("Find my sensor");
    expect(await screen.findByText("Bluetooth is off")).toBeTruthy();
  });
});
