import type { Position } from "@spindrift/domain";
import { useMutation } from "@tanstack/react-query";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button, Text } from "../../components";
import type { MapCamera } from "../../services/map";
import { useServices } from "../../services/ServicesContext";

const WORLD_CENTER: Position = { lat: 30, lon: -10 };
const WORLD_ZOOM = 1.5;
const REGION_ZOOM = 9;
export const SPOT_ZOOM = 13;

type PositionPickerProps = {
  /** Null until the rider has moved the map or used their location. */
  position: Position | null;
  onChange: (position: Position) => void;
  /** Where the map opens without a `position`. The default is the whole world. */
  initialCenter?: Position;
};

function getInitialCamera({ position, initialCenter }: PositionPickerProps): MapCamera {
  if (position) return { center: position, zoom: SPOT_ZOOM };
  return initialCenter
    ? { center: initialCenter, zoom: REGION_ZOOM }
    : { center: WORLD_CENTER, zoom: WORLD_ZOOM };
}

/** A map under a fixed pin, and "Use my location". It fills a parent that does not scroll. */
export function PositionPicker(props: PositionPickerProps): ReactElement {
  const { onChange } = props;
  const { t } = useTranslation("spots");
  const { location, map } = useServices();
  const [camera, setCamera] = useState(() => getInitialCamera(props));

  const locating = useMutation({
    mutationFn: async (): Promise<"found" | "denied" | "noFix"> => {
      const { foreground } = await location.requestForegroundPermission();
      if (foreground !== "granted") return "denied";
      const position = await location.getCurrentPosition();
      if (!position) return "noFix";
      setCamera({ center: position, zoom: SPOT_ZOOM });
      onChange(position);
      return "found";
    },
  });
  const isDenied = locating.data === "denied";

  return (
    <View className="flex-1 gap-3">
      <View className="min-h-32 flex-1 overflow-hidden rounded-panel">
        <map.MapView
          accessibilityLabel={t("picker.map")}
          camera={camera}
          hasCenterPin
          onCenterChange={onChange}
        />
      </View>
      {isDenied && (
        <Banner
          kind="warning"
          message={t("picker.denied")}
          action={{ label: t("picker.openSettings"), onPress: location.openSettings }}
        />
      )}
      {(locating.data === "noFix" || locating.isError) && (
        <Banner kind="warning" message={t("picker.noFix")} />
      )}
      {(locating.isIdle || locating.isPending || locating.data === "found") && (
        <Text variant="caption" tone="muted" className="text-center">
          {t("picker.hint")}
        </Text>
      )}
      <Button
        variant="outline"
        size="small"
        icon={LocateFixed}
        label={t("picker.useLocation")}
        isBusy={locating.isPending}
        onPress={locating.mutate}
      />
    </View>
  );
}
