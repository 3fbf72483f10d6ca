import { describe, expect, it } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildMark } from "../../test/builders";
import { createErrorResponse } from "../../test/fakeApi";
import { createTestPhone } from "../../test/phone";
import { launchApp, renderApp } from "../../test/renderApp";
import { getBag } from "../repositories/bag";

describe("the first launch on a new phone", () => {
  it("opens with the rider's bag pulled", async () => {
    const app = await renderApp({ marks: [buildMark("kite-back-roll")] });

    expect([...(await getBag(app.database)).keys()]).toEqual(["kite-back-roll"]);
  });

  it("says why the first pull failed", async () => {
    const phone = createTestPhone();
    phone.api.handle("GET /sync", () => createErrorResponse(500, "internal"));
    await phone.services.credentials.save({ userId: phone.userId, token: "test-token" });

    launchApp(phone);

    expect(await screen.findByText(/having trouble right now/)).toBeOnTheScreen();
  });

  it("continues when the connection returns", async () => {
    const phone = createTestPhone();
    phone.controls.network.setConnected(false);
    await phone.services.credentials.save({ userId: phone.userId, token: "test-token" });
    const navigation = launchApp(phone);
    await screen.findByText(/can’t be reached/);

    act(() => phone.controls.network.setConnected(true));

    await waitFor(() => expect(navigation.isReady()).toBe(true));
  });
});

it("keeps the rider signed in when the token store cannot be read", async () => {
  const phone = createTestPhone();
  const { credentials } = phone.services;
  const { load } = credentials;
  await credentials.save({ userId: phone.userId, token: "test-token" });
  credentials.load = () => Promise.reject(new Error("The keychain is locked."));
  const navigation = launchApp(phone);
  const retryButton = await screen.findByRole("button", { name: "Try again" });

  credentials.load = load;
  fireEvent.press(retryButton);

  await waitFor(() => expect(navigation.isReady()).toBe(true));
});
