import { expect, it } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { buildMessage, CREW_ID, createCrewPhone } from "../../../../test/crews";
import { pressButton } from "../../../../test/interactions";
import { renderApp } from "../../../../test/renderApp";

it.each([
  { width: 390, buttonName: "Turn on" },
  { width: 320, buttonName: "Turn on notifications" },
])("requests the permission from the chat at width $width", async ({ width, buttonName }) => {
  Dimensions.set({ window: { width, height: 700, scale: 1, fontScale: 1 } });
  const app = await renderApp(createCrewPhone([buildMessage(1)]));
  await app.navigate("Crew", { crewId: CREW_ID });
  await screen.findByText("Text 1");

  await pressButton(buttonName);

  await waitFor(() => expect(app.controls.push.store.getState().permission).toBe("granted"));
});
