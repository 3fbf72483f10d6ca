import { clearData, setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";

import { MapWithoutTiles } from "../components/map/VectorMap";
import type { MapService } from "../services/map";
import { MapboxMapView } from "./mapbox/MapboxMapView";

/** Without `accessToken` no Mapbox view is created, because the native SDK throws. */
export function createMapService(accessToken: string | undefined): MapService {
  if (!accessToken) return { MapView: MapWithoutTiles, clearCache: async () => undefined };
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return { MapView: MapboxMapView, clearCache: clearData };
}
