import {
  type Analytics,
  computeSpotHeatmap,
  MIN_HEATMAP_SAMPLE_COUNT,
  type Spot,
} from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Chip, ChipRow, SegmentedControl, Skeleton, Text } from "../../../components";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import type { AnalyticsSource } from "../analyticsSource";
import type { HeatLayer } from "../heatSamples";
import { InsightPanel, WithheldNote } from "../InsightPanel";
import { HEATMAP_HEIGHT, HeatmapView } from "./HeatmapView";

const LAYERS = ["ride", "landed", "bailed"] as const;

type HeatmapPanelProps = { analytics: Analytics; source: AnalyticsSource };

function SpotHeatmapPanel({
  analytics,
  source,
  spot,
  onSpotChange,
}: HeatmapPanelProps & { spot: Spot; onSpotChange: (spotId: string) => void }): ReactElement {
  const { t } = useTranslation(["analytics", "shared"]);
  const [layer, setLayer] = useState<HeatLayer>("ride");
  const sessions = analytics.sessions.filter(({ spotId }) => spotId === spot.id);
  // With the connection in the key, reconnecting downloads the missing tracks.
  const { data, isError, isFetching, refetch } = useLocalQuery({
    key: ["analytics", "heatmap", spot, layer, sessions.map(({ id }) => id), useIsOffline()],
    tableNames: layer === "ride" ? [] : ["attempts"],
    read: async () => {
      const { samples, ...counts } = await source.loadHeatSamples(sessions, layer);
      return { ...counts, heatmap: computeSpotHeatmap(samples, spot) };
    },
  });
  const retry = { label: t("shared:action.retry"), onPress: refetch, isBusy: isFetching };
  const spots = analytics.spots.groups.map(({ key }) => key);

  return (
    <InsightPanel
      title={t("heatmap.title")}
      sample={data?.sourceCount ? t(`heatmap.sample.${layer}`, { count: data.sourceCount }) : ""}
    >
      {spots.length === 1 ? (
        <Text variant="label" tone="muted" className="-mt-2">
          {spot.name}
        </Text>
      ) : (
        <ChipRow>
          {spots.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === spot.id}
              onPress={() => onSpotChange(id)}
            />
          ))}
        </ChipRow>
      )}
      <SegmentedControl
        options={LAYERS.map((value) => ({ value, label: t(`heatmap.layer.${value}`) }))}
        isDense
        value={layer}
        onChange={setLayer}
      />
      {isError && <Banner kind="error" message={t("heatmap.failed")} action={retry} />}
      {!data && !isError && <Skeleton height={HEATMAP_HEIGHT + 56} radius={16} />}
      {data?.heatmap && <HeatmapView heatmap={data.heatmap} spot={spot} layer={layer} />}
      {data?.heatmap === null && data.missingTrackCount === 0 && (
        <WithheldNote
          text={t(`heatmap.withheld.${layer}`, { minimum: MIN_HEATMAP_SAMPLE_COUNT })}
        />
      )}
      {data && data.missingTrackCount > 0 && (
        <Banner
          kind="offline"
          message={t("heatmap.missing", { count: data.missingTrackCount })}
          action={retry}
        />
      )}
    </InsightPanel>
  );
}

/** Opens on the most ridden spot. Renders nothing when no session of the period has a spot. */
export function HeatmapPanel(props: HeatmapPanelProps): ReactElement | null {
  const [spotId, setSpotId] = useState<string | null>(null);
  const { groups } = props.analytics.spots;
  const group = groups.find(({ key }) => key.id === spotId) ?? groups[0];
  return group ? <SpotHeatmapPanel {...props} spot={group.key} onSpotChange={setSpotId} /> : null;
}
