import { formatDistance, TRAVEL_DISTANCE_M } from "@spindrift/domain";
import Plane from "lucide-react-native/icons/plane";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Panel, SwitchRow } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import { updateProfile } from "../../../repositories/profile";
import { useActiveSpot, useTravel } from "./useTravel";

export function TravelSwitch({ onChange }: { onChange?: () => void }): ReactElement {
  const { t } = useTranslation("conditions");
  const { units } = useProfile();
  const { isEnabled, blocker, position, requestPermission } = useTravel();
  const isAway = useActiveSpot()?.isTravel ?? false;
  const profileUpdate = useLocalWrite(updateProfile);

  async function setTravelMode(travelMode: boolean): Promise<void> {
    if (travelMode) await requestPermission();
    profileUpdate.mutate({ travelMode });
    onChange?.();
  }

  function getStatus(): "off" | "blocked" | "locating" | "away" | "nearHome" {
    if (!isEnabled) return "off";
    if (blocker) return "blocked";
    if (!position) return "locating";
    return isAway ? "away" : "nearHome";
  }

  const { value, unit } = formatDistance(TRAVEL_DISTANCE_M, units);
  const distance = `${Math.round(Number(value))}\u00a0${unit}`;
  return (
    <Panel padding="rows">
      <SwitchRow
        icon={Plane}
        title={t("travel.title")}
        subtitle={t(`travel.status.${getStatus()}`, { distance })}
        value={isEnabled}
        onChange={setTravelMode}
      />
    </Panel>
  );
}
