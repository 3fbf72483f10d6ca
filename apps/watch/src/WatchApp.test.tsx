import { beforeEach, expect, it, jest } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { buildRider, createPairedWatch, createUnpairedWatch } from "../test/testWatch";
import { WatchApp } from "./WatchApp";

beforeEach(() => void jest.useFakeTimers());

async function renderWatch(watch) {
  render(<WatchApp controller={watch.controller} />);
  await screen.findByText("Spindrift");
  return watch;
}

async function renderRide(options = {}) {
  const watch = await renderWatch(createPairedWatch(options));
  await act(async () => fireEvent.press(screen.getByRole("button")));
  return watch;
}

it("tells an unpaired rider where to pair", async () => {
  await renderWatch(createUnpairedWatch());
  expect(screen.getByText(/open Profile, then Watch/)).toBeOnTheScreen();
});

it("shows live values in the rider's units", async () => {
  const watch = await renderRide({ rider: buildRider({ units: "imperial" }) });
  watch.sensors.simulateRide(60);
  await act(() => watch.wait(1_000));

  expect(screen.getByText("mph")).toBeOnTheScreen();
  expect(screen.getByText(/^1:01 · 0\.\d\d$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Heart rate 1\d\d$/)).toBeOnTheScreen();
});

it("says that tricks still count without GPS", async () => {
  await renderRide();
  expect(screen.getByText("No GPS")).toBeOnTheScreen();
  expect(screen.getByText("Tricks still count")).toBeOnTheScreen();
});

it("shows the result, the card and the suggestion in turn", async () => {
  const watch = await renderRide();
  await act(() => watch.click());
  expect(screen.getByText("1 of 1 today")).toBeOnTheScreen();
  await act(() => watch.wait(2_000));
  expect(screen.getByText("New card")).toBeOnTheScreen();
  await act(() => watch.wait(3_000));
  expect(screen.getByText("Double roll")).toBeOnTheScreen();
});

it("offers to browse a deck", async () => {
  const watch = await renderRide();
  await act(() => watch.hold());
  await act(() => watch.choose("All tricks"));
  expect(screen.getByText("Hold to browse")).toBeOnTheScreen();
});

it("hints at the crown on a watch without an app key", async () => {
  await renderRide({ hasAppKey: false });
  expect(screen.getByText("Turn to log")).toBeOnTheScreen();
});
