import type { Page } from "@playwright/test";

import { createCrew, createCrewmate, getMessage, putMessage, sendMessage } from "../support/crews";
import { test } from "../support/fixtures";
import { navigateTo, openTab, setConnected } from "../support/phone";
import { holdThenFailRequests } from "../support/requests";
import { createRider } from "../support/riders";
import { captureScreen } from "../support/screenshots";

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

async function createFullCrew() {
  const [maya, teo, noor, ines, kai, sol] = await Promise.all([
    createCrewmate("Maya Keller"),
    createRider({ preset: "expert", displayName: "Teo Bianchi", isPaid: true }),
    createCrewmate("Noor Amrani"),
    createCrewmate("Ines Rocha"),
    createCrewmate("Kai Lund"),
    createCrewmate("Maximiliana Featherstonehaugh"),
  ]);
  return { maya, teo, noor, ines, kai, crew: await createCrew(maya, [teo, noor, ines, kai, sol]) };
}

test("crews: a first crew", async ({ openPhone }) => {
  const page = await openPhone(await createCrewmate("Maya Keller"));
  await openTab(page, "Crews");
  await page.getByText("Ride with your crew").waitFor();
  await captureScreen(page, "crews", "empty");

  await pressButton(page, "Join with a code");
  await page.getByLabel("Invite code").fill("ZZZZ99");
  await pressButton(page, "Join crew");
  await page.getByText(/No crew has this code/).waitFor();
  await captureScreen(page, "join-crew", "wrong-code");
  await page.evaluate(() => window.spindrift.links.openUrl("spindrift://join/DAWN24"));
  await page.getByText("You’re invited").waitFor();
  await captureScreen(page, "join-crew", "invited");

  await navigateTo(page, "BlockedRiders");
  await page.getByText("No one is blocked").waitFor();
  await captureScreen(page, "blocked-riders", "empty");

  await openTab(page, "Crews");
  await pressButton(page, "Create a crew");
  await page.getByLabel("Crew name").fill("Lagoon Lappers");
  await captureScreen(page, "crews", "create");
  await pressButton(page, "Create");
  await page.getByRole("tab", { name: "Chat" }).click();
  await page.getByText("Say the first word").waitFor();
  await captureScreen(page, "crew-chat", "empty");

  await page.getByRole("tab", { name: "Leaderboard" }).click();
  await page.getByRole("tab", { name: "Surf" }).click();
  await page.getByText(/The podium is open/).waitFor();
  await captureScreen(page, "crew-leaderboard", "empty");

  await page.evaluate(() => window.spindrift.push.store.setState({ promptResult: "denied" }));
  await page.getByRole("tab", { name: "Members" }).click();
  await pressButton(page, /^Turn on/);
  await page.getByText(/Notifications are off/).waitFor();
  await captureScreen(page, "crew-members", "push-denied");
  await pressButton(page, "Delete crew");
  await captureScreen(page, "crew-members", "delete");
  await pressButton(page, "Delete");
  await page.getByText("Ride with your crew").waitFor();

  await navigateTo(page, "Crew", { crewId: "deleted" });
  await page.getByText("You’re not in this crew").waitFor();
  await captureScreen(page, "crew", "removed");
});

test("crews: loading and failures", async ({ openPhone }) => {
  const page = await openPhone(await createCrewmate("Maya Keller"));
  const releaseRequests = await holdThenFailRequests(page, "/crews");
  await page.reload();
  await openTab(page, "Crews");
  await captureScreen(page, "crews", "loading");

  releaseRequests();
  await page.getByText("That didn’t land").waitFor();
  await captureScreen(page, "crews", "error");

  await setConnected(page, false);
  await pressButton(page, "Try again");
  await page.getByRole("heading", { name: "You’re offline" }).waitFor();
  await captureScreen(page, "crews", "offline");
});

test("crews: tabs that do not load", async ({ openPhone }) => {
  const maya = await createCrewmate("Maya Keller");
  const { crewId } = await createCrew(maya);
  const page = await openPhone(maya);
  const tabs = ["chat", "leaderboard", "members"] as const;
  const releaseRequests = await holdThenFailRequests(page, "/crews/*/*");
  for (const tab of tabs) {
    await navigateTo(page, "Crew", { crewId, tab });
    await page.getByRole("progressbar", { name: "Loading" }).last().waitFor();
    await captureScreen(page, `crew-${tab}`, "loading");
  }

  releaseRequests();
  for (const tab of tabs) {
    await navigateTo(page, "Crew", { crewId, tab });
    await page.getByRole("button", { name: "Try again" }).scrollIntoViewIfNeeded();
    await captureScreen(page, `crew-${tab}`, "error");
  }
});

test("crews: blocked riders that do not load", async ({ openPhone }) => {
  const page = await openPhone(await createCrewmate("Maya Keller"));
  const releaseRequests = await holdThenFailRequests(page, "/blocks");
  await navigateTo(page, "BlockedRiders");
  await captureScreen(page, "blocked-riders", "loading");

  releaseRequests();
  await page.getByText("That didn’t land").waitFor();
  await captureScreen(page, "blocked-riders", "error");
});

test("crews: list, leaderboard and members", async ({ openPhone }) => {
  const { maya, teo, noor, crew } = await createFullCrew();
  const mutedCrew = await createCrew(noor, [maya, teo], "Cable Park Thursdays");
  await createCrew(teo, [maya], "Downwind Wingers of the Strait");
  await maya.api.PATCH("/crews/{crewId}/membership", {
    params: { path: { crewId: mutedCrew.crewId } },
    body: { isMuted: true },
  });
  await putMessage(noor, mutedCrew, "New kicker is in");
  await putMessage(noor, crew, "Los Lances or Valdevaqueros?");
  await putMessage(teo, crew, "Levante is back tomorrow. 20 knots by ten.");
  const page = await openPhone(maya);
  await openTab(page, "Crews");
  await page.getByText("Dawn Raiders").waitFor();
  await captureScreen(page, "crews", "default");

  await pressButton(page, /^Turn on/);
  await navigateTo(page, "Crew", { crewId: crew.crewId, tab: "leaderboard" });
  await page.getByText("Points in the last 30 days").waitFor();
  await captureScreen(page, "crew-leaderboard", "default");

  await page.getByRole("tab", { name: "Members" }).click();
  await page.getByText("6 of 50").waitFor();
  await captureScreen(page, "crew-members", "owner");
  await setConnected(page, false);
  await captureScreen(page, "crew-members", "offline");
  await page.getByRole("tab", { name: "Leaderboard" }).click();
  await captureScreen(page, "crew-leaderboard", "offline");
  await setConnected(page, true);
  await navigateTo(page, "Crew", { crewId: mutedCrew.crewId, tab: "members" });
  await page.getByText("3 of 50").waitFor();
  await captureScreen(page, "crew-members", "member");
});

test("crews: chat and moderation", async ({ openPhone }) => {
  const { maya, teo, noor, ines, kai, crew } = await createFullCrew();
  await putMessage(ines, crew, "Levante is back. 20 knots by ten.");
  await putMessage(noor, crew, "Los Lances or Valdevaqueros?");
  await putMessage(maya, crew, "Los Lances, the lagoon should be full");
  await putMessage(teo, crew, "Finally stuck the front roll!");
  await putMessage(teo, crew, "Only took 31 tries");
  await putMessage(kai, crew, "Saw it from the beach, so clean. Tacos are on you.");
  const page = await openPhone(maya);
  // The server refuses nothing that the composer allows, and only staff can hide a message.
  let sendEvent = (_: object): void => undefined;
  await page.routeWebSocket(/\/socket/, (socket) => {
    const server = socket.connectToServer();
    sendEvent = (event) => socket.send(JSON.stringify(event));
    socket.onMessage((frame) => {
      const { type, crewId, messageId } = JSON.parse(String(frame));
      const error = { code: "invalid_request", message: "" };
      if (type === "join") server.send(frame);
      else sendEvent({ type: "error", crewId, messageId, status: 400, error });
    });
  });
  await page.reload();
  await navigateTo(page, "Crew", { crewId: crew.crewId });
  await pressButton(page, /^Turn on/);
  await getMessage(page, "Only took 31 tries").waitFor();
  await captureScreen(page, "crew-chat", "default");

  await getMessage(page, "Saw it from the beach, so clean. Tacos are on you.").click();
  await captureScreen(page, "crew-chat", "message-actions");
  await pressButton(page, "Report");
  await page.getByRole("radio", { name: "Spam or a scam" }).click();
  await captureScreen(page, "report", "default");
  await pressButton(page, "Cancel");

  await ines.api.DELETE("/me");
  const params = { path: { crewId: crew.crewId } };
  const { data } = await maya.api.GET("/crews/{crewId}/messages", { params });
  sendEvent({ type: "message:hidden", crewId: crew.crewId, messageId: data?.messages[1]?.id });
  await pressButton(page, "Block");
  await captureScreen(page, "crew-chat", "block");
  await page.getByRole("dialog").getByRole("button", { name: "Block", exact: true }).click();
  await page.getByText("Deleted rider", { exact: true }).waitFor();
  await page.getByText("Kai Lund is blocked.").waitFor();
  await page.getByText("Kai Lund is blocked.").waitFor({ state: "hidden" });
  await sendMessage(page, "On my way");
  await page.getByText("Not sent").waitFor();
  await captureScreen(page, "crew-chat", "moderated-and-failed");

  await setConnected(page, false);
  await pressButton(page, "Try again");
  await page.getByText("Waiting for a connection").waitFor();
  await captureScreen(page, "crew-chat", "offline");

  await navigateTo(page, "SyncStatus");
  await page.getByText("Message to Dawn Raiders").waitFor();
  await captureScreen(page, "sync-status", "message");

  await navigateTo(page, "BlockedRiders");
  await page.getByRole("button", { name: "Unblock Kai Lund" }).waitFor();
  await captureScreen(page, "blocked-riders", "default");
});
