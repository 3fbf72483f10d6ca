import { useNavigation } from "@react-navigation/native";
import type { Sport } from "@spindrift/domain";
import Heart from "lucide-react-native/icons/heart";
import ListChecks from "lucide-react-native/icons/list-checks";
import Satellite from "lucide-react-native/icons/satellite";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Divider, ListRow, Panel } from "../../../components";
import { useTodaysPlan } from "../../../hooks/useTodaysPlan";
import type { LocationPermission } from "../../../services/location";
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
export function ReadinessPanel({ sport }: { sport: Sport }): ReactElement {
  const { t } = useTranslation("recording");
  const navigation = useNavigation();
  const plan = useTodaysPlan(sport);
  const { permission } = useLocationPermission();
  const locationState = permission && getLocationState(permission);
  return (
    <Panel padding="rows">
      <ListRow
        icon={Satellite}
        title={t("start.location")}
        subtitle={locationState && t(`start.locationState.${locationState}`)}
      />
      <Divider />
      <HeartRateRow />
      <Divider />
      <ListRow
        icon={ListChecks}
        title={t("start.plan")}
        subtitle={
          plan
            ? t("start.planDetail", { name: plan.name, count: plan.trickIds.length })
            : t("start.noPlan")
        }
        onPress={() => navigation.navigate("Planner", plan ? { planId: plan.id } : { sport })}
      />
    </Panel>
  );
}
