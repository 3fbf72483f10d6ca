import { expect, it, jest } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { PixelRatio } from "react-native";

import { buildSpot } from "../../../../test/builders";
import { pressButton } from "../../../../test/interactions";
import { renderApp } from "../../../../test/renderApp";
import { createRidePhone } from "../../../../test/sessionScreens";

async function openShare() {
  const spot = buildSpot();
  const { phone, session } = createRidePhone({ spotId: spot.id }, { spots: [spot] });
  const app = await renderApp(phone);
  await app.navigate("ShareSession", { sessionId: session.id });
  await screen.findByTestId("map");
  return app;
}

function finishDrawingMap() {
  // fireEvent skips a view that refuses touches, as a snapshot map does.
  const layout = { width: 360, height: 640 };
  act(() => screen.getByTestId("map").props.onLayout({ nativeEvent: { layout } }));
}

it("shows the name, spot, stats and new cards", async () => {
  await openShare();
  expect(screen.getByTestId("story")).toHaveTextContent(
    /Kite · Los Lances · 16 May.*Sunday poniente.*1 new card.*4\.8km.*28\.8km\/h/,
  );
});

it("cannot share before the map is drawn", async () => {
  await openShare();
  expect(screen.getByRole("button", { name: "Share image" })).toBeDisabled();
});

it("shares a capture of 1080 x 1920 pixels", async () => {
  const app = await openShare();
  finishDrawingMap();
  await pressButton("Share image");

  await waitFor(() =>
    expect(app.controls.sharing.store.getState().items).toEqual([
      {
        kind: "image",
        uri: "file:///capture-1080x1920.jpg",
        fileName: "sunday-poniente-2026-05-16.jpg",
      },
    ]),
  );
});

it.each([
  [2, { width: 540, height: 960 }],
  [3, { width: 360, height: 640 }],
  [3.5, { width: 360, height: 640 }],
])("lays out at least 1080 x 1920 pixels at a pixel ratio of %d", async (ratio, expectedSize) => {
  const getPixelRatio = jest.spyOn(PixelRatio, "get").mockReturnValue(ratio);
  await openShare();
  expect(screen.getByTestId("story")).toHaveStyle(expectedSize);
  getPixelRatio.mockRestore();
});

it("hides the map", async () => {
  await openShare();
  fireEvent(screen.getByLabelText("Show map"), "valueChange", false);

  expect(screen.queryByTestId("map")).toBeNull();
  expect(screen.getByRole("button", { name: "Share image" })).toBeEnabled();
});

it("hides the spot name", async () => {
  await openShare();
  fireEvent(screen.getByLabelText("Show spot name"), "valueChange", false);
  expect(screen.getByTestId("story")).not.toHaveTextContent(/Los Lances/);
});

it("shows a failure of the share sheet", async () => {
  const app = await openShare();
  app.controls.sharing.store.setState({ isFailing: true });
  finishDrawingMap();
  await pressButton("Share image");

  expect(await screen.findByText("The share sheet didn’t open. Try again.")).toBeOnTheScreen();
});
