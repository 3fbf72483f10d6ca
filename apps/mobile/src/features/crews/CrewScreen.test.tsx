import { expect, it } from "@jest/globals";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { buildMessage, CREW_ID, createCrewPhone } from "../../../test/crews";
import { createErrorResponse } from "../../../test/fakeApi";
import { pressButton } from "../../../test/interactions";
import { type RenderedApp, renderApp } from "../../../test/renderApp";
import { countPendingMessages, savePendingMessage } from "./chat/pendingMessages";

async function openChat(phone = createCrewPhone([buildMessage(1)])): Promise<RenderedApp> {
  const app = await renderApp(phone);
  await waitFor(() => expect(app.socketServer.isOpen()).toBe(true));
  await app.navigate("Crew", { crewId: CREW_ID });
  await screen.findByText("Text 1");
  return app;
}

function sendText(text: string): void {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
}

async function waitForSentIds({ socketServer }: RenderedApp, count: number): Promise<string[]> {
  const listIds = () => socketServer.receivedEvents.flatMap(({ messageId }) => messageId ?? []);
  await waitFor(() => expect(listIds()).toHaveLength(count));
  return listIds();
}

it("shows Sending until the server acknowledges", async () => {
  const app = await openChat();
  sendText("Wind is on");
  const [id] = await waitForSentIds(app, 1);
  await screen.findByText("Sending…");

  const message = buildMessage(2, { id, text: "Wind is on", senderId: app.userId });
  act(() => app.socketServer.sendEvent({ type: "message:new", message }));

  await screen.findByRole("button", { name: /^You, .*Wind is on/ });
  expect(screen.queryByText("Sending…")).toBeNull();
});

it("retries a refused message with the same id", async () => {
  const app = await openChat();
  sendText("Wind is on");
  const [messageId] = await waitForSentIds(app, 1);
  const error = { code: "invalid_request", message: "" } as const;
  act(() =>
    app.socketServer.sendEvent({ type: "error", crewId: CREW_ID, messageId, status: 400, error }),
  );

  await pressButton("Try again");

  expect(await waitForSentIds(app, 2)).toEqual([messageId, messageId]);
});

it("sends over HTTP while no socket opens", async () => {
  const app = await openChat();
  app.api.handle("PUT /crews/{crewId}/messages/{messageId}", () => buildMessage(2));
  app.socketServer.setAccepting(false);
  act(app.socketServer.dropSocket);

  sendText("Text 2");

  expect(await screen.findByRole("button", { name: /Text 2/ })).toBeOnTheScreen();
});

it("fetches the messages that a sequence number skips", async () => {
  const messages = [buildMessage(1)];
  const app = await openChat(createCrewPhone(messages));
  messages.push(buildMessage(2), buildMessage(3));

  act(() => app.socketServer.sendEvent({ type: "message:new", message: buildMessage(3) }));

  expect(await screen.findByText("Text 2")).toBeOnTheScreen();
});

it("catches up after reconnecting", async () => {
  const messages = [buildMessage(1)];
  const app = await openChat(createCrewPhone(messages));
  messages.push(buildMessage(2));

  act(app.socketServer.dropSocket);

  expect(await screen.findByText("Text 2")).toBeOnTheScreen();
});

it("fetches only the messages after the last one on foregrounding", async () => {
  const messages = [buildMessage(1)];
  const app = await openChat(createCrewPhone(messages));
  const listRequests = () => app.api.listRequests("GET /crews/{crewId}/messages");
  act(() => focusManager.setFocused(false));
  const earlierCount = listRequests().length;
  messages.push(buildMessage(2));

  act(() => focusManager.setFocused(true));

  await screen.findByText("Text 2");
  const laterRequests = listRequests().slice(earlierCount);
  expect(laterRequests.map(({ query }) => query.get("after"))).toEqual(["1"]);
});

it("removes on foregrounding the text of a message that was hidden in the background", async () => {
  const messages = [buildMessage(1)];
  const app = await openChat(createCrewPhone(messages));
  act(() => focusManager.setFocused(false));
  messages[0] = buildMessage(1, { status: "hidden", text: "" });
  app.socketServer.setRedactionCount(1);

  act(() => focusManager.setFocused(true));

  expect(await screen.findByText("Removed by a moderator")).toBeOnTheScreen();
});

it("repeats a failed reload when a live message arrives", async () => {
  const app = await openChat();
  const route = "GET /crews/{crewId}/messages";
  app.api.handle(route, () => createErrorResponse(500, "internal"));
  app.socketServer.setRedactionCount(1);
  act(app.socketServer.dropSocket);
  await screen.findByRole("button", { name: "Try again" });
  const messages = [buildMessage(1, { status: "hidden", text: "" }), buildMessage(2)];
  app.api.handle(route, () => ({ messages, hasMore: false }));

  act(() => app.socketServer.sendEvent({ type: "message:new", message: buildMessage(2) }));

  expect(await screen.findByText("Removed by a moderator")).toBeOnTheScreen();
});

it("removes the text of a message that a moderator hides", async () => {
  const app = await openChat();

  act(() =>
    app.socketServer.sendEvent({ type: "message:hidden", crewId: CREW_ID, messageId: "message-1" }),
  );

  await screen.findByText("Removed by a moderator");
  expect(screen.queryByText("Text 1")).toBeNull();
});

it("names a message without a sender Deleted rider", async () => {
  await openChat(createCrewPhone([buildMessage(1, { senderId: null, senderName: "" })]));

  expect(screen.getByText("Deleted rider")).toBeOnTheScreen();
});

it("omits a blocked rider's messages that the phone already holds", async () => {
  const phone = createCrewPhone([buildMessage(1, { senderId: "teo" }), buildMessage(2)]);
  const riders = [{ userId: "noor", displayName: "Noor", avatarUrl: null }];
  phone.api.handle("GET /blocks", () => ({ riders }));

  await openChat(phone);

  await waitFor(() => expect(screen.queryByText("Text 2")).toBeNull());
});

it("marks the open chat as read", async () => {
  const app = await openChat(createCrewPhone([buildMessage(1)], 1));

  await waitFor(() =>
    expect(app.api.listRequests("PATCH /crews/{crewId}/membership")[0]?.body).toEqual({
      lastReadSequenceNumber: 1,
    }),
  );
});

it("refuses a message that is too long and keeps its text", async () => {
  await openChat();

  sendText("a".repeat(2001));

  expect(screen.getByText(/too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("a".repeat(2001));
});

it("keeps the draft when the rider switches tabs", async () => {
  await openChat();
  fireEvent.changeText(screen.getByLabelText("Message"), "Half a thought");

  fireEvent.press(screen.getByRole("tab", { name: "Members" }));
  fireEvent.press(screen.getByRole("tab", { name: "Chat" }));

  expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
});

it("suppresses only the notifications of the open chat", async () => {
  const { push } = (await openChat()).controls;

  for (const crewId of [CREW_ID, "crew-2"])
    act(() => push.deliverNotification({ id: crewId, crewId, title: "", body: "" }));

  expect(push.store.getState().notifications.map(({ isShown }) => isShown)).toEqual([false, true]);
});

it("opens the chat of the notification that launched the app", async () => {
  const phone = createCrewPhone([buildMessage(1)]);
  phone.controls.push.tapNotification({ crewId: CREW_ID });

  await renderApp(phone);

  expect(await screen.findByText("Text 1")).toBeOnTheScreen();
});

it("returns to a chat lower in the stack when its notification is tapped", async () => {
  const app = await openChat();
  await app.navigate("BlockedRiders");

  act(() => app.controls.push.tapNotification({ crewId: CREW_ID }));

  expect(app.navigation.getRootState().routes.map(({ name }) => name)).toEqual(["Tabs", "Crew"]);
});

it("opens the invite link that launched the app", async () => {
  const phone = createCrewPhone();
  phone.controls.links.openUrl("spindrift://join/DAWN24");

  await renderApp(phone);

  expect(await screen.findByDisplayValue("DAWN24")).toBeOnTheScreen();
});

it("hides the tabs while the keyboard is open", async () => {
  await openChat();
  const endCoordinates = { screenX: 0, screenY: 308, width: 320, height: 260 };

  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates }));

  expect(screen.queryByRole("tab", { name: "Members" })).toBeNull();
});

it("drops a failed message when the rider is removed from its crew", async () => {
  const app = await openChat();
  const message = { id: "failed", crewId: CREW_ID, text: "Hi", hasFailed: true };
  await act(() => savePendingMessage(app.database, message));
  app.api.handle("GET /crews", () => ({ crews: [] }));

  act(() => app.socketServer.sendEvent({ type: "crew:changed", crewId: CREW_ID }));

  await waitFor(async () => expect(await countPendingMessages(app.database)).toBe(0));
});

it("invalidates the push token when the sign-in is revoked", async () => {
  const phone = createCrewPhone([buildMessage(1)]);
  phone.controls.push.store.setState({ permission: "granted" });
  const app = await openChat(phone);
  await waitFor(() => expect(app.api.listRequests("PUT /push/device")).toHaveLength(1));
  app.api.handle("GET /crews", () => createErrorResponse(401, "unauthorized"));

  app.socketServer.setAccepting(false);
  act(app.socketServer.dropSocket);

  await waitFor(() => expect(app.controls.push.store.getState().token).toBeNull());
});

it("reports a message with its reason", async () => {
  const app = await openChat();

  fireEvent.press(screen.getByText("Text 1"));
  fireEvent.press(screen.getByRole("button", { name: "Report" }));
  fireEvent.press(screen.getByRole("radio", { name: "Spam or a scam" }));
  fireEvent.press(screen.getAllByRole("button", { name: "Report" }).at(-1) as never);

  await screen.findByText(/^Thanks/);
  expect(app.api.listRequests("POST /reports")[0]?.body).toEqual({
    targetType: "message",
    targetId: "message-1",
    reason: "spam",
  });
});

it("says why a crew cannot be joined", async () => {
  const app = await renderApp();
  app.api.handle("POST /crews/join", () => createErrorResponse(409, "crew_full"));
  await app.navigate("JoinCrew", { code: "DAWN24" });

  fireEvent.press(screen.getByRole("button", { name: "Join crew" }));

  expect(await screen.findByText(/This crew is full/)).toBeOnTheScreen();
});
