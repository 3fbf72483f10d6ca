import { expect, it } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { createClipPhone, openTrick, postClip } from "../../../../test/clipScreens";
import { CREW_ID, createCrewPhone } from "../../../../test/crews";
import { renderApp } from "../../../../test/renderApp";
import { savePendingMessage } from "../../crews/chat/pendingMessages";

async function openWithFailedMessage(routeName: "Settings" | "SyncStatus") {
  const app = await renderApp(createCrewPhone());
  const message = { id: "failed", crewId: CREW_ID, text: "On my way", hasFailed: true };
  await act(() => savePendingMessage(app.database, message));
  await app.navigate(routeName);
}

it("lists a queued clip", async () => {
  const app = await openTrick(createClipPhone().phone);
  act(() => app.controls.network.setConnected(false));
  await postClip();
  await screen.findByText("Waiting for a connection");

  await app.navigate("SyncStatus");

  await screen.findByText("Waiting to sync");
  expect(screen.getByText("Back roll")).toBeOnTheScreen();
});

it("opens the chat of a message that was not sent", async () => {
  await openWithFailedMessage("SyncStatus");

  fireEvent.press(await screen.findByText(/Not sent to Dawn Raiders/));

  expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});

it("counts a message that was not sent in Settings", async () => {
  await openWithFailedMessage("Settings");

  expect(await screen.findByText("1 needs you")).toBeOnTheScreen();
});
