import { expect, it } from "@jest/globals";

import { readSettings } from "./settings";

it("drops a trailing slash from the API address", () => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.example.com/";
  expect(readSettings().apiUrl).toBe("https://api.example.com");
});

it("reads the URL of the terms of use", () => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.example.com";
  process.env.EXPO_PUBLIC_TERMS_URL = "https://example.com/terms";
  expect(readSettings().termsUrl).toBe("https://example.com/terms");
});

it("names the missing API address variable", () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  expect(readSettings).toThrow("EXPO_PUBLIC_API_URL");
});
