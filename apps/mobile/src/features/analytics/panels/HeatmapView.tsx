import {
  formatDistance,
  getBounds,
  getCompassPoint,
  joinMeasurement,
  type Spot,
  type SpotHeatmap,
} from "@spindrift/domain";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useProfile } from "../../../hooks/riderData";
import { useServices } from "../../../services/ServicesContext";
import type { HeatLayer } from "../heatSamples";
import { Takeaway } from "../InsightPanel";

export const HEATMAP_HEIGHT = 260;

const MAP_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };
const DISTANCE_STEP_M = 50;
/** A pin that is farther from the riding stays out of view, so that the heat keeps its detail. */
const MAX_PIN_DISTANCE_M = 2000;

type HeatmapViewProps = { heatmap: SpotHeatmap; spot: Spot; layer: HeatLayer };

export function HeatmapView({ heatmap, spot, layer }: HeatmapViewProps): ReactElement {
  const { t } = useTranslation("analytics");
  const { MapView } = useServices().map;
  const { units } = useProfile();
  const { cells, peak } = heatmap;
  const camera = useMemo(() => {
    const isPinNear = heatmap.peak.distanceM <= MAX_PIN_DISTANCE_M;
    const boundsWithPin = isPinNear ? getBounds([...heatmap.cells, spot]) : null;
    return { bounds: boundsWithPin ?? heatmap.bounds, padding: MAP_PADDING };
  }, [heatmap, spot]);

  const distanceM = Math.round(peak.distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M;
  const location =
    distanceM === 0
      ? t("heatmap.atPin")
      : t("heatmap.location", {
          distance: joinMeasurement(
            units === "metric" && distanceM < 1000
              ? { value: String(distanceM), unit: t("unit.metres") }
              : formatDistance(distanceM, units),
          ),
          direction: getCompassPoint(peak.bearingDeg),
        });
  const { id, lat, lon, name } = spot;
  return (
    <>
      <View className="overflow-hidden rounded-2xl" style={{ height: HEATMAP_HEIGHT }}>
        <MapView
          accessibilityLabel={t("heatmap.label", { spot: name })}
          mode="static"
          camera={camera}
          heatPoints={cells}
          pins={[
            { id, lat, lon, kind: "spot", accessibilityLabel: t("heatmap.pin", { spot: name }) },
          ]}
        />
      </View>
      <Takeaway
        text={peak.isDistinct ? t(`heatmap.peak.${layer}`, { location }) : t("heatmap.scattered")}
      />
    </>
  );
}
