import { useMemo, useRef, useState } from "react";
import { type GestureResponderHandlers, PanResponder } from "react-native";

import type { MapViewProps } from "../../services/map";
import { clampZoom, createViewport, panViewport, type Size, type Viewport } from "./viewport";

const MIN_PAN_DISTANCE = 4;

type MapViewport = {
  viewport: Viewport;
  panHandlers: GestureResponderHandlers;
  changeZoom: (step: number) => void;
};

/** The viewport of `camera`, moved by the rider's gestures until `camera` or `size` changes. */
export function useMapViewport({ camera, onCenterChange }: MapViewProps, size: Size): MapViewport {
  const key = JSON.stringify([camera, size]);
  const [moved, setMoved] = useState<{ key: string; viewport: Viewport } | null>(null);
  if (moved && moved.key !== key) setMoved(null);
  const viewport = moved?.viewport ?? createViewport(camera, size);

  // The responder outlives renders, because replacing it would reset a gesture in progress.
  const latest = useRef({ key, viewport, onCenterChange });
  latest.current = { key, viewport, onCenterChange };
  const panHandlers = useMemo(() => {
    let start = latest.current.viewport;
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.hypot(dx, dy) > MIN_PAN_DISTANCE,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => {
        start = latest.current.viewport;
      },
      onPanResponderMove: (_, { dx, dy }) =>
        setMoved({ key: latest.current.key, viewport: panViewport(start, { x: dx, y: dy }) }),
      onPanResponderRelease: (_, { dx, dy }) =>
        latest.current.onCenterChange?.(panViewport(start, { x: dx, y: dy }).center),
    }).panHandlers;
  }, []);

  function changeZoom(step: number): void {
    setMoved({ key, viewport: { ...viewport, zoom: clampZoom(viewport.zoom + step) } });
  }

  return { viewport, panHandlers, changeZoom };
}
