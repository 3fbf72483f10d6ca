import { describe, expect, it } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildProfile } from "../../../test/builders";
import { createErrorResponse } from "../../../test/fakeApi";
import { pressButton } from "../../../test/interactions";
import { createTestPhone } from "../../../test/phone";
import { launchApp } from "../../../test/renderApp";
import { authStrings } from "./strings";

const profile = buildProfile({ isOnboarded: false, sports: [] });

async function openSignIn() {
  const phone = createTestPhone({ profile });
  phone.api.handle("POST /auth/verify", () => ({ token: "issued-token", profile }));
  launchApp(phone);
  await screen.findByLabelText("Email");
  return phone;
}

async function submitEmail(text) {
  fireEvent.changeText(screen.getByLabelText("Email"), text);
  await pressButton("Continue with email");
}

async function openCodeStep() {
  const phone = await openSignIn();
  await submitEmail("rider@example.com");
  await screen.findByLabelText("Sign-in code");
  return phone;
}

function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText("Sign-in code"), text);
}

describe("email step", () => {
  it("sends the address without capitals or spaces", async () => {
    const { api } = await openSignIn();
    await submitEmail(" Rider@Example.com ");
    await screen.findByText("Check your email");
    expect(api.listRequests("POST /auth/code").map(({ body }) => body)).toEqual([
      { email: "rider@example.com" },
    ]);
  });

  it("names a malformed address without asking the server", async () => {
    const { api } = await openSignIn();
    await submitEmail("rider@example");
    expect(screen.getByText(authStrings.email.invalid)).toBeOnTheScreen();
    expect(api.listRequests("POST /auth/code")).toEqual([]);
  });

  it("explains a rate limit and keeps the address", async () => {
    const { api } = await openSignIn();
    api.handle("POST /auth/code", () => createErrorResponse(429, "rate_limited"));
    await submitEmail("rider@example.com");
    await screen.findByText(authStrings.error.rate_limited);
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("rider@example.com");
  });

  it("says when the phone is offline", async () => {
    const { controls } = await openSignIn();
    act(() => controls.network.setConnected(false));
    expect(screen.getByText(authStrings.offline)).toBeOnTheScreen();
  });

  it("says why a rider with a revoked token is here", async () => {
    const phone = createTestPhone();
    await phone.services.credentials.save({ userId: phone.userId, token: "revoked" });
    phone.api.handle("GET /sync", () => createErrorResponse(401, "unauthorized"));
    launchApp(phone);
    expect(await screen.findByText(authStrings.signedOut.expired)).toBeOnTheScreen();
  });
});

describe("code step", () => {
  it("signs in as soon as a whole code is pasted", async () => {
    const { services } = await openCodeStep();
    enterCode("123 456");
    await screen.findByText("What do you ride?");
    expect(await services.credentials.load()).toEqual({
      userId: profile.id,
      token: "issued-token",
    });
  });

  it("asks for all digits instead of using up a try", async () => {
    const { api } = await openCodeStep();
    enterCode("123");
    await pressButton("Sign in");
    expect(screen.getByText(authStrings.code.incomplete)).toBeOnTheScreen();
    expect(api.listRequests("POST /auth/verify")).toEqual([]);
  });

  it("clears a wrong code", async () => {
    const { api } = await openCodeStep();
    api.handle("POST /auth/verify", () => createErrorResponse(400, "invalid_code"));
    enterCode("000000");
    await screen.findByText(authStrings.error.invalid_code);
    expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
  });

  it.each([
    [400, "code_expired"],
    [429, "too_many_attempts"],
  ])("offers a new code at once after %i %s", async (status, errorCode) => {
    const { api } = await openCodeStep();
    api.handle("POST /auth/verify", () => createErrorResponse(status, errorCode));
    enterCode("123456");
    await screen.findByText(authStrings.error[errorCode]);
    expect(await screen.findByRole("button", { name: "Send a new code" })).toBeOnTheScreen();
  });

  it("keeps the code for a retry after a network failure", async () => {
    const { controls } = await openCodeStep();
    act(() => controls.network.setConnected(false));
    enterCode("123456");
    await screen.findByRole("alert");
    act(() => controls.network.setConnected(true));
    fireEvent.press(await screen.findByRole("button", { name: "Sign in", busy: false }));
    expect(await screen.findByText("What do you ride?")).toBeOnTheScreen();
  });

  it("does not offer a new code in the first 30 seconds", async () => {
    await openCodeStep();
    expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();
  });

  it("sends a new code after 30 seconds", async () => {
    const { api, controls } = await openCodeStep();
    controls.clock.advance(30_000);
    await pressButton("Send a new code");
    await screen.findByText("New code sent");
    expect(api.listRequests("POST /auth/code")).toHaveLength(2);
  });
});
