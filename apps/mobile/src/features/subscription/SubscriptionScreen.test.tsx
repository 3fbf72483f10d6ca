import { expect, it } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildPaidProfile, buildProfile } from "../../../test/builders";
import { createErrorResponse } from "../../../test/fakeApi";
import { pressButton } from "../../../test/interactions";
import { createTestPhone, type TestPhone } from "../../../test/phone";
import { renderApp } from "../../../test/renderApp";
import { showUpgradePrompt } from "./UpgradePrompt";

function acceptReceipts({ api, userId }: TestPhone): void {
  api.handle("POST /subscription/receipts", ({ body }) => {
    const { paidUntil } = JSON.parse((body as { receipt: string }).receipt);
    api.publishChanges({ kind: "profile", id: userId, data: buildPaidProfile({ paidUntil }) });
    return buildPaidProfile({ paidUntil });
  });
}

async function openSubscription(phone = createTestPhone()) {
  const app = await renderApp(phone);
  await app.navigate("Subscription");
  return app;
}

async function pressJoin(): Promise<void> {
  await pressButton(/^Join for/);
}

it("names the supported watches before the purchase", async () => {
  await openSubscription();

  expect(await screen.findByText(/Wear OS 4 or later/)).toBeOnTheScreen();
});

it("links to the privacy page", async () => {
  await openSubscription();

  await pressButton("Privacy");

  expect(await screen.findByText("Your rides are yours")).toBeOnTheScreen();
});

it("buys the selected offer", async () => {
  const app = await openSubscription();
  acceptReceipts(app);

  fireEvent.press(await screen.findByRole("radio", { name: /Monthly/ }));
  await pressJoin();

  await screen.findByText("You’re a member");
  expect(app.controls.subscription.store.getState().purchase?.planId).toBe("monthly");
});

it.each([
  ["pending", /waiting for approval/],
  ["cancelled", /You weren’t charged/],
  ["refused", /declined the payment/],
] as const)("explains a %s purchase", async (outcome, message) => {
  const app = await openSubscription();
  app.controls.subscription.store.setState({ outcome });

  await pressJoin();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it("does not unlock on the store's word alone", async () => {
  const app = await openSubscription();
  app.api.handle("POST /subscription/receipts", () => createErrorResponse(400, "invalid_receipt"));

  await pressJoin();

  await screen.findByText(/couldn’t verify this purchase/);
  expect(screen.queryByText("You’re a member")).toBeNull();
});

it("says when a restored membership belongs to another account", async () => {
  const app = await openSubscription();
  app.controls.subscription.grantPurchase("annual");
  app.api.handle("POST /subscription/receipts", () => createErrorResponse(409, "receipt_in_use"));

  fireEvent.press(screen.getByRole("button", { name: "Restore purchases" }));

  expect(await screen.findByText(/belongs to another Spindrift account/)).toBeOnTheScreen();
});

it("says when there is nothing to restore", async () => {
  await openSubscription();

  fireEvent.press(screen.getByRole("button", { name: "Restore purchases" }));

  expect(await screen.findByText(/no running membership/)).toBeOnTheScreen();
});

it("does not welcome a rider whose restored purchase was refunded", async () => {
  const app = await openSubscription();
  app.controls.subscription.grantPurchase("annual");
  app.api.handle("POST /subscription/receipts", () => buildProfile({ paidUntil: Date.now() - 1 }));

  fireEvent.press(screen.getByRole("button", { name: "Restore purchases" }));

  expect(await screen.findByText(/no running membership/)).toBeOnTheScreen();
});

it("drops an open upgrade prompt with its account", async () => {
  await renderApp();
  act(() => showUpgradePrompt("watch"));
  screen.unmount();

  await renderApp();

  expect(screen.queryByText("Go further as a member")).toBeNull();
});

it("submits a purchase that completed while the app was closed", async () => {
  const phone = createTestPhone();
  phone.controls.subscription.grantPurchase("annual");
  acceptReceipts(phone);

  await openSubscription(phone);

  expect(await screen.findByText("You’re a member")).toBeOnTheScreen();
});

it("reports an unavailable store", async () => {
  const phone = createTestPhone();
  phone.controls.subscription.store.setState({ isAvailable: false });

  await openSubscription(phone);

  expect(await screen.findByText(/The store isn’t available/)).toBeOnTheScreen();
});

it("tells a lapsed member that their data is kept", async () => {
  await openSubscription(
    createTestPhone({ profile: buildProfile({ paidUntil: Date.parse("2026-03-15T12:00:00Z") }) }),
  );

  expect(await screen.findByText(/ended on 15 March 2026. Your cards/)).toBeOnTheScreen();
});

it("opens the store for a member to manage the subscription", async () => {
  const app = await openSubscription(createTestPhone({ profile: buildPaidProfile() }));

  fireEvent.press(screen.getByRole("button", { name: "Manage in the store" }));

  await waitFor(() =>
    expect(app.controls.subscription.store.getState().isManagementOpened).toBe(true),
  );
});
