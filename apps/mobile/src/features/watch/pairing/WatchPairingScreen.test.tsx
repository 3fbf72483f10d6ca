import { expect, it } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";

import { buildPaidProfile } from "../../../../test/builders";
import { pressButton } from "../../../../test/interactions";
import { renderApp } from "../../../../test/renderApp";
import { launchWatch, renderAppWithWatch } from "../../../../test/watch";

async function openAsMember() {
  const app = await renderApp({ profile: buildPaidProfile() });
  await app.navigate("WatchPairing");
  return app;
}

async function selectWatch() {
  await pressButton("Find my watch");
  await pressButton(/Tap to pair/);
}

async function waitForPrompt({ controller }) {
  const getScreen = () => controller.navigator.store.getState().screen;
  await waitFor(() => expect(getScreen().name).toBe("pairRequest"));
  return getScreen();
}

async function unpairOnPhone(app) {
  await app.navigate("WatchPairing");
  await pressButton("Unpair watch");
  await pressButton("Unpair");
  await screen.findByRole("button", { name: "Find my watch" });
}

it("shows a free rider the supported watches instead of the scan", async () => {
  const app = await renderApp();
  await app.navigate("WatchPairing");

  expect(await screen.findByText(/Wear OS 4 or later/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Find my watch" })).toBeNull();
});

it("pairs once the rider confirms the same code on the watch", async () => {
  const watch = launchWatch(await openAsMember());
  await selectWatch();

  const { code } = await waitForPrompt(watch);
  expect(screen.getByText(`If your watch shows ${code}, choose Pair there.`)).toBeOnTheScreen();
  await act(async () => watch.controller.handleGesture("hold"));

  expect(await screen.findByText("Watch connected · battery 82%")).toBeOnTheScreen();
});

it("withdraws the watch's prompt on Cancel", async () => {
  const watch = launchWatch(await openAsMember());
  await selectWatch();
  await waitForPrompt(watch);

  await pressButton("Cancel");

  await waitFor(() => expect(watch.controller.navigator.store.getState().screen.name).toBe("home"));
});

it("explains a watch that belongs to another account", async () => {
  const watch = launchWatch(await openAsMember());
  watch.library.pairing.save({ accountId: "someone-else", pairingKey: "key" });

  await selectWatch();

  expect(await screen.findByText(/paired with another account/)).toBeOnTheScreen();
});

it.each([
  ["poweredOff", "Bluetooth is off"],
  ["unauthorized", "Allow Bluetooth"],
])("explains the Bluetooth state %s", async (bluetoothState, title) => {
  const app = await openAsMember();
  app.controls.watchLink.store.setState({ bluetoothState });

  await pressButton("Find my watch");

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it("tells an absent watch of the unpairing at its next contact", async () => {
  const { app, watch, setInRange } = await renderAppWithWatch();
  await act(async () => setInRange(false));
  await unpairOnPhone(app);

  await act(async () => setInRange(true));

  await waitFor(() => expect(watch.library.pairing.getState()).toBeNull());
});

it("receives an unsent session after pairing again", async () => {
  const { app, watch, setInRange } = await renderAppWithWatch();
  await act(async () => setInRange(false));
  watch.recordSession();
  await unpairOnPhone(app);
  await act(async () => setInRange(true));

  await selectWatch();
  await waitForPrompt(watch);
  await act(async () => watch.controller.handleGesture("hold"));

  expect(await screen.findByRole("button", { name: "Add to bag" })).toBeOnTheScreen();
});

it("forgets a watch that was unpaired on the watch", async () => {
  const { app, watch } = await renderAppWithWatch();
  await app.navigate("WatchPairing");

  await act(async () => watch.library.clear());

  expect(await screen.findByRole("button", { name: "Find my watch" })).toBeOnTheScreen();
});
