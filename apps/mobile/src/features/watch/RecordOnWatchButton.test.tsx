import { expect, it } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";

import { buildPaidProfile } from "../../../test/builders";
import { pressButton } from "../../../test/interactions";
import { renderApp } from "../../../test/renderApp";
import { renderAppWithWatch } from "../../../test/watch";

async function recordOnWatch(app) {
  await app.navigate("StartSession");
  await pressButton("Record on watch");
}

it("starts the session on the watch", async () => {
  const { app, watch } = await renderAppWithWatch();

  await recordOnWatch(app);

  await waitFor(() => expect(watch.listSessions()).toMatchObject([{ isRecording: true }]));
});

it("asks the rider to open a watch app that is in the background", async () => {
  const { app, watch } = await renderAppWithWatch();
  watch.device.setState({ isInForeground: false });

  await recordOnWatch(app);

  expect(await screen.findByText("Open it on your watch")).toBeOnTheScreen();
});

it("leads a member without a watch to pairing", async () => {
  await recordOnWatch(await renderApp({ profile: buildPaidProfile() }));

  expect(await screen.findByRole("button", { name: "Find my watch" })).toBeOnTheScreen();
});
