import { beforeEach, expect, it, jest } from "@jest/globals";
import * as Sentry from "@sentry/react-native";

import { createCrashReporter } from "./crashReporter";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));

const dsn = "https://key@sentry.example.com/1";
const error = new Error("render failed");

beforeEach(() => void jest.clearAllMocks());

it("does not touch Sentry without a DSN", () => {
  createCrashReporter(undefined).reportError(error);
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it("sends an error to Sentry", () => {
  createCrashReporter(dsn).reportError(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it("collects no breadcrumbs or personal data", () => {
  createCrashReporter(dsn);
  expect(Sentry.init).toHaveBeenCalledWith({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
});
