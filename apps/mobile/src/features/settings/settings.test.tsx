import { describe, expect, it, jest } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildMark, buildPaidProfile, buildSession, buildSpot } from "../../../test/builders";
import { createErrorResponse } from "../../../test/fakeApi";
import { pressButton } from "../../../test/interactions";
import { createTestPhone, type RiderData } from "../../../test/phone";
import { launchApp, type RenderedApp, renderApp } from "../../../test/renderApp";
import { createRidePhone } from "../../../test/sessionScreens";
import { getBag } from "../../repositories/bag";
import { importSession } from "../../repositories/sessions";
import { listSpots, saveSpot } from "../../repositories/spots";

async function openScreen(name: "Settings" | "DeleteAccount" | "Licences", data: RiderData = {}) {
  const app = await renderApp(data);
  app.api.handle("GET /me/data-counts", () => ({ counts: [{ kind: "sessions", count: 12 }] }));
  await app.navigate(name);
  return app;
}

function waitForProfileChange(app: RenderedApp, expected: object) {
  return waitFor(() => expect(app.api.listRequests("PUT /me").at(-1)?.body).toEqual(expected));
}

async function queueSession(app: RenderedApp) {
  app.api.handle("POST /sessions", () => createErrorResponse(503, "unavailable"));
  await act(() => importSession(app.database, buildSession(), [], []));
}

describe("preferences", () => {
  async function submitName(name: string) {
    await pressButton(/Edit your name/);
    fireEvent.changeText(screen.getByLabelText("Name"), name);
    await pressButton("Save");
  }

  it("saves a name without its extra spaces", async () => {
    const app = await openScreen("Settings");
    await submitName("  Zoë   Brandt ");
    await waitForProfileChange(app, { displayName: "Zoë Brandt" });
  });

  it("names the limits of an invalid name", async () => {
    await openScreen("Settings");
    await submitName(" Z ");
    expect(screen.getByText("Enter a name of 2 to 30 characters.")).toBeOnTheScreen();
  });

  it("adds a sport after the existing ones", async () => {
    const app = await openScreen("Settings");
    await pressButton(/^Sports/);
    fireEvent.press(screen.getByRole("checkbox", { name: "Surfing" }));
    await pressButton("Save");
    await waitForProfileChange(app, { sports: ["kite", "surf"] });
  });

  it("cannot save without a sport", async () => {
    await openScreen("Settings");
    await pressButton(/^Sports/);
    fireEvent.press(screen.getByRole("checkbox", { name: "Kiteboarding" }));
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("applies imperial units to the story image", async () => {
    const { phone, session } = createRidePhone();
    const app = await renderApp(phone);
    await app.navigate("Settings");
    fireEvent.press(screen.getByRole("tab", { name: "Imperial" }));
    await waitForProfileChange(app, { units: "imperial" });

    await app.navigate("ShareSession", { sessionId: session.id });

    await screen.findByTestId("map");
    expect(screen.getByTestId("story")).toHaveTextContent(/3\.0mi.*17\.9mph/);
  });

  it("turns message previews off", async () => {
    const app = await openScreen("Settings");
    fireEvent(screen.getByLabelText("Message previews"), "valueChange", false);
    await waitForProfileChange(app, { showMessagePreviews: false });
  });
});

describe("the export", () => {
  it("shares the server's file", async () => {
    const app = await openScreen("Settings");
    app.api.handle("GET /me/export", ({ token }) => ({ token }));
    await pressButton(/Export my data/);
    await waitFor(() =>
      expect(app.controls.sharing.store.getState().items).toMatchObject([
        { mimeType: "application/json", content: '{"token":"test-token"}' },
      ]),
    );
  });

  it("shows a failure", async () => {
    const app = await openScreen("Settings");
    app.api.handle("GET /me/export", () => createErrorResponse(500, "internal"));
    await pressButton(/Export my data/);
    expect(await screen.findByText(/couldn’t be exported/)).toBeOnTheScreen();
  });
});

it("warns about an unsynced session before signing out", async () => {
  await queueSession(await openScreen("Settings"));
  await pressButton("Sign out");
  expect(await screen.findByText("1 session hasn’t synced yet.")).toBeOnTheScreen();
});

it("shows a library's licence text", async () => {
  await openScreen("Licences");
  fireEvent.changeText(screen.getByLabelText("Search libraries"), " Zustand");
  await pressButton(/zustand/);
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

describe("a refused write", () => {
  async function openRefusedSpot() {
    const app = await renderApp();
    app.api.handle("PUT /spots/{id}", () => createErrorResponse(400, "invalid_request"));
    await act(() => saveSpot(app.database, buildSpot({ name: "Balneario" })));
    await app.navigate("SyncStatus");
    await screen.findByText(/couldn’t accept it/);
    return app;
  }

  it("is sent again on request", async () => {
    const app = await openRefusedSpot();
    app.api.handle("PUT /spots/{id}", () => undefined);
    await pressButton("Try again: Balneario");
    expect(await screen.findByText("All synced")).toBeOnTheScreen();
  });

  it("is discarded after a confirmation", async () => {
    const app = await openRefusedSpot();
    await pressButton("Discard: Balneario");
    fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)!);
    await screen.findByText("All synced");
    expect(await listSpots(app.database)).toEqual([]);
  });
});

describe("deleting the account", () => {
  async function typeConfirmation(text: string) {
    await pressButton("Delete my account");
    fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), text);
  }

  it("shows the server's counts", async () => {
    await openScreen("DeleteAccount");
    expect(await screen.findByLabelText("Sessions 12")).toBeOnTheScreen();
  });

  it("warns about an unsynced session", async () => {
    await queueSession(await openScreen("DeleteAccount"));
    expect(await screen.findByText(/1 session hasn’t synced yet/)).toBeOnTheScreen();
  });

  it("tells a member to cancel in the store", async () => {
    await openScreen("DeleteAccount", { profile: buildPaidProfile() });
    expect(screen.getByText(/Cancel them in the store first/)).toBeOnTheScreen();
  });

  it("needs a connection", async () => {
    const app = await openScreen("DeleteAccount");
    act(() => app.controls.network.setConnected(false));
    expect(screen.getByText(/You need a connection/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  });

  it("needs the whole confirmation word", async () => {
    await openScreen("DeleteAccount");
    await typeConfirmation("DELET");
    expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  });

  it("erases the phone once the server confirms", async () => {
    const app = await openScreen("DeleteAccount");
    await typeConfirmation(" delete ");
    await pressButton("Delete");
    await screen.findByText("Your account has been deleted.");
    expect(app.sqlite.listFileNames()).toEqual([]);
  });

  it("stays signed in with its data after a 500", async () => {
    const app = await openScreen("DeleteAccount", { marks: [buildMark("kite-pop")] });
    app.api.handle("DELETE /me", () => createErrorResponse(500, "internal"));
    await typeConfirmation("DELETE");
    await pressButton("Delete");

    expect(await screen.findByText(/Your account wasn’t deleted/)).toBeOnTheScreen();
    expect(await app.services.credentials.load()).not.toBeNull();
    expect((await getBag(app.database)).size).toBe(1);
  });

  it("erases the phone when only the reply was lost", async () => {
    const app = await openScreen("DeleteAccount");
    app.api.handle("DELETE /me", () => {
      app.api.handle("GET /sync", () => createErrorResponse(401, "account_deleted"));
      throw new TypeError("Network request failed");
    });
    await typeConfirmation("DELETE");
    await pressButton("Delete");

    await screen.findByText("Your account has been deleted.");
    expect(app.sqlite.listFileNames()).toEqual([]);
  });
});

describe("social sign-in", () => {
  function launchSignIn(idToken: string | null) {
    const phone = createTestPhone();
    phone.api.handle("GET /auth/providers", () => ({ providers: ["google"] }));
    phone.api.handle("POST /auth/nonce", () => ({ nonce: "nonce-1" }));
    phone.api.handle("POST /auth/social", () => ({ token: "t", profile: { id: phone.userId } }));
    const request = jest
      .spyOn(phone.services.identity, "requestAuthorization")
      .mockResolvedValue(idToken === null ? null : { idToken });
    return { ...phone, request, navigation: launchApp(phone) };
  }

  it("shows no button for a provider that the server lacks", async () => {
    launchSignIn("id-token");
    await screen.findByRole("button", { name: "Continue with Google" });
    expect(screen.queryByRole("button", { name: "Continue with Apple" })).toBeNull();
  });

  it("signs in with an ID token for the server's nonce", async () => {
    const { api, request, navigation } = launchSignIn("id-token");
    await pressButton("Continue with Google");

    await waitFor(() => expect(navigation.isReady()).toBe(true));
    expect(request).toHaveBeenCalledWith("google", "nonce-1");
    expect(api.listRequests("POST /auth/social")).toMatchObject([
      { body: { idToken: "id-token" } },
    ]);
  });

  it("sends the provider's authorization code", async () => {
    const { api, request, navigation } = launchSignIn("id-token");
    request.mockResolvedValue({ idToken: "id-token", authorizationCode: "code-1" });
    await pressButton("Continue with Google");

    await waitFor(() => expect(navigation.isReady()).toBe(true));
    expect(api.listRequests("POST /auth/social")).toMatchObject([
      { body: { authorizationCode: "code-1" } },
    ]);
  });

  it("sends nothing after a cancel", async () => {
    const { api, request } = launchSignIn(null);
    await pressButton("Continue with Google");

    await waitFor(() => expect(request).toHaveBeenCalled());
    await waitFor(() => expect(screen.queryByLabelText("Signing you in")).toBeNull());
    expect(api.listRequests("POST /auth/social")).toEqual([]);
  });

  it("suggests email after a refused token", async () => {
    const { api } = launchSignIn("id-token");
    api.handle("POST /auth/social", () => createErrorResponse(400, "invalid_id_token"));
    await pressButton("Continue with Google");

    expect(await screen.findByText(/Google couldn’t sign you in/)).toBeOnTheScreen();
  });
});
