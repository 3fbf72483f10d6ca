import { expect, it, jest } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createClipPhone, openTrick, postClip, pressLabel } from "../../../../test/clipScreens";
import { CREW_ID, createCrewPhone } from "../../../../test/crews";
import { renderApp } from "../../../../test/renderApp";
import { UploadQueue } from "../../clips/upload/UploadQueue";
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

it("runs the upload queue on Sync now", async () => {
  const app = await renderApp();
  await app.navigate("SyncStatus");
  await waitFor(() => expect(screen.getByLabelText("Sync now")).toBeEnabled());
  const run = jest.spyOn(UploadQueue.prototype, "run");

  await pressLabel("Sync now");

  expect(run).toHaveBeenCalled();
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
