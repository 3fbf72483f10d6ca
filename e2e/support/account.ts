import { expect, type Page } from "@playwright/test";

import { navigateTo } from "./phone";

export async function openDeletionDialog(page: Page): Promise<void> {
  await navigateTo(page, "DeleteAccount");
  await page.getByRole("button", { name: "Delete my account" }).click();
}

export async function confirmDeletion(page: Page): Promise<void> {
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await page.getByRole("button", { name: "Delete", exact: true }).click();
}

export async function signOut(page: Page): Promise<void> {
  await navigateTo(page, "Settings");
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByLabel("Email", { exact: true })).toBeVisible();
}

export function waitForDeletionNotice(page: Page): Promise<void> {
  return expect(page.getByText("Your account has been deleted.")).toBeVisible();
}

/** Searches the key-value storage and the SQLite files, whose first bytes hold their name. */
export async function hasLocalData(page: Page, searchText: string): Promise<boolean> {
  let isFound = false;
  // Chromium fails the read of a file that the app writes meanwhile.
  await expect(async () => {
    isFound = await searchStorage(page, searchText);
  }).toPass({ timeout: 15_000 });
  return isFound;
}

function searchStorage(page: Page, searchText: string): Promise<boolean> {
  return page.evaluate(async (value) => {
    const texts = [JSON.stringify(localStorage)];
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const entry of directory.values()) {
        if (entry instanceof FileSystemDirectoryHandle) directories.push(entry);
        if (entry instanceof FileSystemFileHandle) texts.push(await (await entry.getFile()).text());
      }
    }
    return texts.some((text) => text.includes(value));
  }, searchText);
}
