import { describe, expect, it, jest } from "@jest/globals";
import { isAvailableAsync, signInAsync } from "expo-apple-authentication";
import { exchangeCodeAsync } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";

import { createIdentityService } from "./identity";

jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  isAvailableAsync: jest.fn(),
  signInAsync: jest.fn(),
}));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: {},
  CryptoEncoding: {},
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  digestStringAsync: async () => "challenge",
}));
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual<object>("expo-auth-session"),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "google-token" })),
}));

const identity = createIdentityService("client-id");

function redirectWith(query: string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => ({
    type: "success",
    url: `${redirectUri}?state=${new URL(url).searchParams.get("state")}&${query}`,
  }));
}

it.each([
  [true, "client-id", ["apple", "google"]],
  [false, "client-id", ["google"]],
  [true, undefined, ["apple"]],
])("with Apple available %s and client id %s lists %j", async (hasApple, clientId, expected) => {
  jest.mocked(isAvailableAsync).mockResolvedValue(hasApple);

  expect(await createIdentityService(clientId).listProviders()).toEqual(expected);
});

describe("Apple", () => {
  it("receives the nonce unhashed", async () => {
    jest.mocked(signInAsync).mockResolvedValue({ identityToken: "apple-token" } as never);

    expect(await identity.requestAuthorization("apple", "nonce-1")).toEqual({
      idToken: "apple-token",
    });
    expect(signInAsync).toHaveBeenLastCalledWith({ nonce: "nonce-1", requestedScopes: [1] });
  });

  it("passes on the authorization code", async () => {
    const credential = { identityToken: "apple-token", authorizationCode: "code-1" };
    jest.mocked(signInAsync).mockResolvedValue(credential as never);

    expect(await identity.requestAuthorization("apple", "nonce-1")).toMatchObject({
      authorizationCode: "code-1",
    });
  });

  it("resolves with null on cancel", async () => {
    jest.mocked(signInAsync).mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });

    expect(await identity.requestAuthorization("apple", "nonce-1")).toBeNull();
  });
});

describe("Google", () => {
  it("receives the nonce and a PKCE challenge", async () => {
    redirectWith("code=code-1");

    await identity.requestAuthorization("google", "nonce-1");

    const url = new URL(jest.mocked(openAuthSessionAsync).mock.lastCall![0]);
    expect(Object.fromEntries(url.searchParams)).toMatchObject({
      client_id: "client-id",
      response_type: "code",
      nonce: "nonce-1",
      code_challenge: "challenge",
    });
  });

  it("exchanges the code and its verifier for the ID token", async () => {
    redirectWith("code=code-1");

    expect(await identity.requestAuthorization("google", "nonce-1")).toEqual({
      idToken: "google-token",
    });
    expect(jest.mocked(exchangeCodeAsync).mock.lastCall![0]).toMatchObject({
      code: "code-1",
      extraParams: { code_verifier: expect.stringMatching(/^\w{43,}$/) },
    });
  });

  it("resolves with null when consent is denied", async () => {
    redirectWith("error=access_denied");

    expect(await identity.requestAuthorization("google", "nonce-1")).toBeNull();
  });

  it("rejects for any other error", async () => {
    redirectWith("error=invalid_request");

    await expect(identity.requestAuthorization("google", "nonce-1")).rejects.toMatchObject({
      code: "invalid_request",
    });
  });
});
