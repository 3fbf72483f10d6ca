import type { Page } from "@playwright/test";

import { confirmDeletion, waitForDeletionNotice } from "../support/account";
import { apiUrl } from "../support/environment";
import { test } from "../support/fixtures";
import { navigateTo, setConnected } from "../support/phone";
import { endSession, simulateRide, startSession } from "../support/recording";
import { createRider } from "../support/riders";
import { captureScreen } from "../support/screenshots";

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).last().click();
}

async function failRequests(page: Page, path: string, status: number, code: string) {
  const headers = { "Access-Control-Allow-Origin": "*" };
  await page.route(`${apiUrl}${path}`, (route) =>
    route.fulfill({ status, headers, json: { code, message: code } }),
  );
}

async function recordSessionOffline(page: Page): Promise<void> {
  await setConnected(page, false);
  await startSession(page);
  await simulateRide(page, 60);
  await endSession(page);
}

test("settings", async ({ openPhone }) => {
  const page = await openPhone(
    await createRider({ preset: "beginner", displayName: "Sam Okafor" }),
  );
  await navigateTo(page, "Settings");
  await captureScreen(page, "settings", "default");

  await pressButton(page, /Edit your name/);
  await page.getByLabel("Name", { exact: true }).fill("S");
  await pressButton(page, "Save");
  await captureScreen(page, "settings", "name-invalid");
  await page.getByLabel("Name", { exact: true }).fill("Maximiliana Wolkenstein-Okafor");
  await pressButton(page, "Save");
  await page.getByRole("button", { name: /Edit your name, Maximiliana/ }).waitFor();
  await captureScreen(page, "settings", "long-name");
  await pressButton(page, /^Sports/);
  await captureScreen(page, "settings", "sports");
  await pressButton(page, "Cancel");

  await page.getByText(/^Spindrift \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings", "end");
  await failRequests(page, "/me/export", 500, "internal");
  await pressButton(page, /Export my data/);
  await page.getByText(/couldn’t be exported/).waitFor();
  await captureScreen(page, "settings", "export-failed");
  await page.getByText(/couldn’t be exported/).waitFor({ state: "hidden" });
  await pressButton(page, "Sign out");
  await captureScreen(page, "settings", "sign-out");
});

test("privacy and licences", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  await navigateTo(page, "Privacy");
  await captureScreen(page, "privacy", "default");
  await navigateTo(page, "Licences");
  await captureScreen(page, "licences", "default");
  await page.getByLabel("Search libraries").fill("no such name");
  await captureScreen(page, "licences", "no-match");
  await page.getByLabel("Search libraries").fill("zustand");
  await pressButton(page, /zustand/);
  await captureScreen(page, "licences", "text");
});

test("sync status", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  await navigateTo(page, "SyncStatus");
  await page.getByText("All synced").waitFor();
  await captureScreen(page, "sync-status", "synced");

  await recordSessionOffline(page);
  await navigateTo(page, "Settings");
  await page.getByRole("tab", { name: "Imperial" }).click();
  await pressButton(page, "Sign out");
  await page.getByText("1 session hasn’t synced yet. 1 change hasn’t synced yet.").waitFor();
  await captureScreen(page, "settings", "sign-out-unsent");
  await pressButton(page, "Cancel");
  await navigateTo(page, "SyncStatus");
  await page.getByText("Your profile").last().waitFor();
  await captureScreen(page, "sync-status", "offline");

  await failRequests(page, "/sessions", 400, "invalid_request");
  await failRequests(page, "/me", 503, "unavailable");
  await setConnected(page, true);
  await page.getByText("Couldn’t be saved").last().waitFor();
  await captureScreen(page, "sync-status", "failed");
  await pressButton(page, /^Discard: /);
  await captureScreen(page, "sync-status", "discard");
});

test("delete account", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "expert", isPaid: true }));
  await page.route(`${apiUrl}/me/data-counts`, () => undefined);
  await navigateTo(page, "DeleteAccount");
  await captureScreen(page, "delete-account", "loading");

  await failRequests(page, "/me/data-counts", 500, "internal");
  await page.reload();
  await navigateTo(page, "DeleteAccount");
  await page.getByText(/totals couldn’t be loaded/).waitFor();
  await captureScreen(page, "delete-account", "counts-failed");
  await page.unrouteAll();
  await pressButton(page, "Try again");
  await page.getByRole("group", { name: /^Sessions \d/ }).waitFor();
  await captureScreen(page, "delete-account", "default");

  await pressButton(page, "Delete my account");
  await captureScreen(page, "delete-account", "confirm");
  await failRequests(page, "/me", 500, "internal");
  await confirmDeletion(page);
  await page.getByText(/wasn’t deleted/).waitFor();
  await captureScreen(page, "delete-account", "failed");
  await page.unrouteAll();
  await confirmDeletion(page);
  await waitForDeletionNotice(page);
  await captureScreen(page, "sign-in", "account-deleted");
});

test("delete account offline with an unsent session", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  await navigateTo(page, "Tabs");
  await recordSessionOffline(page);
  await navigateTo(page, "DeleteAccount");
  await page.getByRole("group", { name: "Sessions –" }).waitFor();
  await captureScreen(page, "delete-account", "offline");
});

test("social sign-in", async ({ openPhone }) => {
  const page = await openPhone();
  await page.getByRole("button", { name: "Continue with Google" }).waitFor();
  await captureScreen(page, "sign-in", "social");

  await failRequests(page, "/auth/social", 400, "invalid_id_token");
  await pressButton(page, "Continue with Google");
  await page.getByText(/Google couldn’t sign you in/).waitFor();
  await captureScreen(page, "sign-in", "social-failed");
});
