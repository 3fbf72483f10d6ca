import { hasLocalData } from "./support/account";
import { createCrew, createCrewmate, getMessage, putMessage, sendMessage } from "./support/crews";
import { expect, test } from "./support/fixtures";
import { completeOnboarding, FIRST_KITE_TRICK_IDS, signInByEmail } from "./support/onboarding";
import { navigateTo, openTab, setConnected } from "./support/phone";
import { createEmail } from "./support/riders";
import { waitForSharedItem } from "./support/sessions";

async function createPair() {
  const [maya, noor] = await Promise.all([createCrewmate("Maya"), createCrewmate("Noor")]);
  return { maya, noor, crew: await createCrew(maya, [noor]) };
}

test("a shared invite link survives a relaunch, sign-in and onboarding", async ({ openPhone }) => {
  const owner = await openPhone(await createCrewmate("Maya"));
  await openTab(owner, "Crews");
  await owner.getByRole("button", { name: "Create a crew" }).click();
  await owner.getByLabel("Crew name").fill("  Dawn   Raiders ");
  await owner.getByRole("button", { name: "Create", exact: true }).click();
  await owner.getByRole("button", { name: "Share invite" }).click();
  const [url] =
    /spindrift:\/\/join\/\w+/.exec(JSON.stringify(await waitForSharedItem(owner))) ?? [];

  const guest = await openPhone();
  await guest.getByLabel("Email", { exact: true }).waitFor();
  await guest.evaluate((link) => window.spindrift.links.openUrl(String(link)), url);
  await guest.reload();
  await signInByEmail(guest, createEmail());
  await completeOnboarding(guest, FIRST_KITE_TRICK_IDS);
  await guest.getByRole("button", { name: "Join crew" }).click();

  await expect(guest.getByRole("heading", { name: "Dawn Raiders" })).toBeVisible();
  await expect(owner.getByText("Alex", { exact: true })).toBeVisible();
});

test("an offline message survives a relaunch, and both sides catch up", async ({ openPhone }) => {
  const { maya, noor, crew } = await createPair();
  const page = await openPhone(maya);
  await navigateTo(page, "Crew", { crewId: crew.crewId });
  await sendMessage(page, "Before");
  await getMessage(page, "Before").waitFor();
  await setConnected(page, false);
  await sendMessage(page, "Queued");
  await page.getByText("Waiting for a connection").waitFor();
  await putMessage(noor, crew, "Missed");
  // The offline copy of the chat is saved after a delay.
  await expect.poll(() => hasLocalData(page, '"text":"Before"')).toBe(true);

  await page.reload();
  await navigateTo(page, "Crew", { crewId: crew.crewId });
  await page.getByText("Waiting for a connection").waitFor();
  await setConnected(page, true);

  await expect(getMessage(page, "Missed")).toBeVisible();
  await expect(getMessage(page, "Queued")).toHaveCount(1);
  const { data } = await noor.api.GET("/crews/{crewId}/messages", {
    params: { path: { crewId: crew.crewId } },
  });
  expect(data?.messages.map(({ text }) => text)).toEqual(["Before", "Missed", "Queued"]);
});

test("a long chat opens at its end and pages back to its start", async ({ openPhone }) => {
  const { maya, noor, crew } = await createPair();
  for (let index = 1; index <= 110; index++)
    await putMessage(index % 2 ? maya : noor, crew, `Message ${index}`);
  const page = await openPhone(maya);

  await navigateTo(page, "Crew", { crewId: crew.crewId });
  await expect(getMessage(page, "Message 110")).toBeInViewport();
  await putMessage(noor, crew, "Live");
  await expect(getMessage(page, "Live")).toBeInViewport();

  await page.getByTestId("message-list").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getMessage(page, "Message 1")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test("a tapped notification opens its chat", async ({ openPhone }) => {
  const { maya, noor, crew } = await createPair();
  await putMessage(noor, crew, "Wind is on");
  const page = await openPhone(maya);
  await openTab(page, "Home");

  await page.evaluate((crewId) => window.spindrift.push.tapNotification({ crewId }), crew.crewId);

  await expect(getMessage(page, "Wind is on")).toBeVisible();
});

test("chat works after push is refused", async ({ openPhone }) => {
  const { maya, noor, crew } = await createPair();
  const page = await openPhone(maya);
  await navigateTo(page, "Crew", { crewId: crew.crewId });
  await page.evaluate(() => window.spindrift.push.store.setState({ promptResult: "denied" }));
  await page.getByRole("button", { name: "Turn on" }).click();

  await putMessage(noor, crew, "Wind is on");

  await expect(getMessage(page, "Wind is on")).toBeVisible();
});

test("a removed member loses the open chat", async ({ openPhone }) => {
  const { maya, noor, crew } = await createPair();
  const [owner, member] = await Promise.all([openPhone(maya), openPhone(noor)]);
  await navigateTo(member, "Crew", { crewId: crew.crewId });
  await navigateTo(owner, "Crew", { crewId: crew.crewId, tab: "members" });

  await owner.getByRole("button", { name: "Remove Noor" }).click();
  await owner.getByRole("button", { name: "Remove", exact: true }).click();

  await expect(member.getByText("You’re not in this crew")).toBeVisible();
  await expect(owner.getByTestId("invite-code")).not.toHaveText(crew.code);
});

test("blocking hides a rider's messages until they are unblocked", async ({ openPhone }) => {
  const { maya, noor, crew } = await createPair();
  await putMessage(noor, crew, "Buy my kite");
  const page = await openPhone(maya);
  await navigateTo(page, "Crew", { crewId: crew.crewId });

  await getMessage(page, "Buy my kite").click();
  await page.getByRole("button", { name: "Block", exact: true }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Block", exact: true }).click();
  await expect(getMessage(page, "Buy my kite")).toBeHidden();

  await navigateTo(page, "BlockedRiders");
  await page.getByRole("button", { name: "Unblock Noor" }).click();
  await page.getByRole("button", { name: "Unblock", exact: true }).click();
  await page.getByText("No one is blocked").waitFor();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(getMessage(page, "Buy my kite")).toBeVisible();
});
