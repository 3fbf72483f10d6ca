import type { Route } from "@playwright/test";

import { test } from "../support/fixtures";
import { requestCode, signInByEmail } from "../support/onboarding";
import { setConnected } from "../support/phone";
import { createEmail, createRider } from "../support/riders";
import { captureScreen } from "../support/screenshots";

test("email step", async ({ openPhone }) => {
  const page = await openPhone();
  const emailField = page.getByLabel("Email", { exact: true });
  await emailField.waitFor();
  await captureScreen(page, "sign-in", "default");

  await emailField.fill("alex@example");
  await emailField.press("Enter");
  await captureScreen(page, "sign-in", "invalid-email");

  await emailField.fill("alex@example.com");
  await page.route("**/auth/code", (route) =>
    route.fulfill({ status: 500, json: { code: "internal", message: "internal" } }),
  );
  await emailField.press("Enter");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "sign-in", "error");

  await setConnected(page, false);
  await captureScreen(page, "sign-in", "offline");
});

test("terms and privacy", async ({ openPhone }) => {
  const page = await openPhone();
  const privacyButton = page.getByRole("button", { name: "Privacy" });
  await privacyButton.scrollIntoViewIfNeeded();
  await captureScreen(page, "sign-in", "terms");

  await privacyButton.click();
  await page.getByRole("heading", { name: "Only you see" }).waitFor();
  await captureScreen(page, "sign-in", "privacy");
});

test("signed out by the server", async ({ openPhone }) => {
  const rider = await createRider({ preset: "new" });
  await rider.api.POST("/auth/sign-out");
  const page = await openPhone(rider);
  await page.getByText("You’ve been signed out").waitFor();
  await captureScreen(page, "sign-in", "signed-out");
});

test("the first download on a new phone", async ({ openPhone }) => {
  const rider = await createRider({ preset: "new" });
  const page = await openPhone();
  const heldPull = new Promise<Route>((resolve) => page.route("**/sync?*", resolve, { times: 1 }));
  await signInByEmail(page, rider.email);
  await page.getByText("Fetching your bag").waitFor();
  await captureScreen(page, "first-download", "loading");

  await page.route("**/sync?*", (route) => route.abort());
  await (await heldPull).abort();
  await page.getByRole("button", { name: "Use another account" }).waitFor();
  await captureScreen(page, "first-download", "offline");
});

test("code step", async ({ openPhone }) => {
  const page = await openPhone();
  const codeField = page.getByLabel("Sign-in code");
  await requestCode(page, createEmail());
  await codeField.fill("482");
  await captureScreen(page, "sign-in", "code");

  for (const [stateName, status, code] of [
    ["wrong-code", 400, "invalid_code"],
    ["expired-code", 400, "code_expired"],
  ] as const) {
    await page.route("**/auth/verify", (route) =>
      route.fulfill({ status, json: { code, message: code } }),
    );
    await codeField.fill("482913");
    await page.getByRole("alert").waitFor();
    await captureScreen(page, "sign-in", stateName);
  }
});
