import { describe, expect, it, jest } from "@jest/globals";
import { setTelemetryEnabled } from "@rnmapbox/maps";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useImperativeHandle } from "react";
import { Platform, View } from "react-native";

import type { MapViewProps } from "../services/map";
import { createMapService } from "./map";

function MockMapView({ ref, ...props }: { ref: never }) {
  useImperativeHandle(ref, () => ({ takeSnap: async () => "file:///map.png" }));
  return <View {...props} testID="mapbox" />;
}

jest.mock("@rnmapbox/maps", () => {
  const hostNames = [
    "Camera",
    "HeatmapLayer",
    "Image",
    "Images",
    "LineLayer",
    "ShapeSource",
    "SymbolLayer",
  ];
  return {
    ...Object.fromEntries(hostNames.map((name) => [name, `Mapbox${name}`])),
    MapView: MockMapView,
    StyleURL: { Satellite: "satellite" },
    setAccessToken: async () => null,
    setTelemetryEnabled: jest.fn(),
  };
});

jest.mock("./temporaryFiles", () => ({
  moveToTemporaryDirectory: async (uri: string) => uri.replace("file:///", "file:///temporary/"),
}));

const PIN = {
  id: "pin",
  kind: "landed",
  lat: 36,
  lon: -5.6,
  accessibilityLabel: "Back roll",
} as const;

function renderMap(props: Partial<MapViewProps>, accessToken: string | undefined = "token") {
  const { MapView } = createMapService(accessToken);
  const createMap = () => (
    <MapView
      accessibilityLabel="Map"
      camera={{ center: { ...PIN }, zoom: 14 }}
      pins={[PIN]}
      {...props}
    />
  );
  render(createMap());
  return { rerender: () => screen.rerender(createMap()) };
}

function emitMapEvent(name: string, event?: object) {
  return act(async () => screen.getByTestId("mapbox").props[name](event));
}

function getCameraProps() {
  return screen.UNSAFE_getByType("MapboxCamera" as never).props;
}

describe("with a token", () => {
  it("switches telemetry off", async () => {
    renderMap({});
    await act(async () => undefined);
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it("passes coordinates as longitude, latitude", () => {
    const padding = { top: 1, right: 2, bottom: 3, left: 4 };
    renderMap({ camera: { bounds: { south: 36, west: -6, north: 37, east: -5 }, padding } });
    expect(getCameraProps().bounds).toEqual({ ne: [-5, 37], sw: [-6, 36] });
  });

  it("does not move the camera on a render with an equal camera", () => {
    const { rerender } = renderMap({});
    const { centerCoordinate } = getCameraProps();
    rerender();
    expect(getCameraProps().centerCoordinate).toBe(centerCoordinate);
  });

  it("reports a pressed pin", () => {
    const onPinPress = jest.fn();
    renderMap({ onPinPress });
    const { shape, onPress } = screen.UNSAFE_getByProps({ id: "pins" }).props;
    onPress({ features: shape.features });
    expect(onPinPress).toHaveBeenCalledWith("pin");
  });

  it("reports the centre only after the rider's gesture", async () => {
    const onCenterChange = jest.fn();
    renderMap({ onCenterChange });
    await emitMapEvent("onMapIdle", { properties: { center: [0, 0] } });
    await emitMapEvent("onCameraChanged", { gestures: { isGestureActive: true } });
    await emitMapEvent("onMapIdle", { properties: { center: [190, 36] } });
    expect(onCenterChange.mock.calls).toEqual([[{ lat: 36, lon: -170 }]]);
  });

  it("draws without tiles when the map fails to load", async () => {
    const onLoadError = jest.fn();
    renderMap({ onLoadError });
    await emitMapEvent("onMapLoadingError");
    expect(onLoadError).toHaveBeenCalledTimes(1);
    expect(screen.getByRole("button", { name: "Back roll" })).toBeTruthy();
  });

  it("keeps a loaded map when one tile fails", async () => {
    renderMap({});
    await emitMapEvent("onDidFinishLoadingMap");
    await emitMapEvent("onMapLoadingError");
    expect(screen.getByTestId("mapbox")).toBeTruthy();
  });

  it("adds the logo that only Android's snapshot lacks", async () => {
    renderMap({ mode: "snapshot" });
    await emitMapEvent("onDidFinishLoadingMap");
    expect(screen.queryAllByTestId("map-logo")).toHaveLength(Platform.OS === "android" ? 1 : 0);
  });

  it("keeps its snapshot in the directory that a sign-out clears", async () => {
    renderMap({ mode: "snapshot" });
    await emitMapEvent("onDidFinishLoadingMap");
    expect(screen.getByTestId("map-snapshot").props.source.uri).toBe("file:///temporary/map.png");
  });

  it("is ready for capture only when its snapshot has loaded", async () => {
    const onReady = jest.fn();
    renderMap({ mode: "snapshot", onReady });
    await emitMapEvent("onDidFinishLoadingMap");
    expect(onReady).not.toHaveBeenCalled();
    fireEvent(screen.getByTestId("map-snapshot"), "load");
    expect(onReady).toHaveBeenCalled();
  });
});

it("creates no Mapbox view without a token", () => {
  const onLoadError = jest.fn();
  renderMap({ onLoadError }, "");
  expect(screen.queryByTestId("mapbox")).toBeNull();
  expect(onLoadError).toHaveBeenCalled();
});
