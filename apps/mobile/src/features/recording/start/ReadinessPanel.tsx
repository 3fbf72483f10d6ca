import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Heart from "lucide-react-native/icons/heart";
import Satellite from "lucide-react-native/icons/satellite";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Divider, ListRow, Panel } from "../../../components";
import type { LocationPermission } from "../../../services/location";
import { useThemeColors } from "../../../theme";
import { LocationWarning } from "../LocationWarning";
import { findLocationProblem } from "../locationProblem";
import { useLocationPermission } from "../useLocationPermission";
import { useHeartRate } from "../useRecorder";

function getLocationState(
  permission: LocationPermission,
): "unasked" | "ready" | "screenOn" | "off" {
  const problem = findLocationProblem(permission);
  if (problem === "denied" && permission.foreground === "undetermined") return "unasked";
  if (problem === "backgroundDenied") return "screenOn";
  return problem ? "off" : "ready";
}

function HeartRateRow(): ReactElement {
  const { t } = useTranslation("recording");
  const navigation = useNavigation();
  const { sensor, bpm } = useHeartRate();
  const name = sensor?.name ?? t("sensor.unnamed");
  const sensorStatus = bpm
    ? t("sensor.connectedAt", { name, bpm })
    : t("sensor.searchingFor", { name });
  return (
    <ListRow
      icon={Heart}
      title={t("start.heartRate")}
      subtitle={sensor ? sensorStatus : t("start.noSensor")}
      onPress={() => navigation.navigate("HeartRateSensor")}
    />
  );
}

/** Shows nothing for a permission that the start of the session will request. */
export function ReadinessWarning(): ReactElement | null {
  const { permission } = useLocationPermission();
  return permission && getLocationState(permission) !== "unasked" ? <LocationWarning /> : null;
}

/** What the session will record, and what is missing. */
export function ReadinessPanel(): ReactElement {
  const { t } = useTranslation("recording");
  const colors = useThemeColors();
  const { permission } = useLocationPermission();
  const locationState = permission && getLocationState(permission);
  return (
    <Panel padding="rows">
      <ListRow
        icon={Satellite}
        title={t("start.location")}
        subtitle={locationState && t(`start.locationState.${locationState}`)}
        trailing={locationState === "ready" && <CircleCheck size={20} color={colors.success} />}
      />
      <Divider />
      <HeartRateRow />
    </Panel>
  );
}
