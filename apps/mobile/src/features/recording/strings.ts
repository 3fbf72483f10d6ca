export const recordingStrings = {
  map: { zoomIn: "Zoom in", zoomOut: "Zoom out", attribution: "© Mapbox © Maxar" },
} as const;
