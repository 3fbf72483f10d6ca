import { createNavigationContainerRef } from "@react-navigation/native";
import { act, render, waitFor } from "@testing-library/react-native";

import { App } from "../src/App";
import { openAccountDatabase } from "../src/db/accountDatabase";
import type { Database } from "../src/db/database";
import type { RootNavigationRef, RootStackParams } from "../src/navigation/params";
import { createTestPhone, type RiderData, type TestPhone } from "./phone";

export type RenderedApp = TestPhone & {
  database: Database;
  navigation: RootNavigationRef;
  navigate: <Name extends keyof RootStackParams>(
    name: Name,
    params?: RootStackParams[Name],
  ) => Promise<void>;
};

/** Launches the app on `phone` as it is, signed in or not, and waits for nothing. */
export function launchApp(phone: TestPhone): RootNavigationRef {
  const navigation = createNavigationContainerRef<RootStackParams>();
  render(<App services={phone.services} navigationRef={navigation} />);
  return navigation;
}

/** Launches the whole app signed in, and waits until Home shows. Pass a phone to prepare it first. */
export async function renderApp(source: RiderData | TestPhone = {}): Promise<RenderedApp> {
  const phone = "services" in source ? source : createTestPhone(source);
  await phone.services.credentials.save({ userId: phone.userId, token: "test-token" });
  const navigation = launchApp(phone);
  await waitFor(() => {
    if (!navigation.isReady()) throw new Error("The root navigator has not mounted.");
  });

  return {
    ...phone,
    database: await openAccountDatabase(phone.sqlite, phone.userId),
    navigation,
    navigate: (name, params) =>
      act(async () => navigation.dispatch({ type: "NAVIGATE", payload: { name, params } })),
  };
}
