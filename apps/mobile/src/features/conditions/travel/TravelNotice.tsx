import { useNavigation } from "@react-navigation/native";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Plane from "lucide-react-native/icons/plane";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components";
import { useServices } from "../../../services/ServicesContext";
import { useActiveSpot, useTravel } from "./useTravel";

/** Says why travel mode stays on the home spot, or that an unsaved position uses default ranges. */
export function TravelNotice(): ReactElement | null {
  const { t } = useTranslation("conditions");
  const navigation = useNavigation();
  const { location } = useServices();
  const { blocker, requestPermission } = useTravel();
  const spot = useActiveSpot();

  if (blocker) {
    const action =
      blocker === "undetermined"
        ? { label: t("travel.allow"), onPress: requestPermission }
        : { label: t("travel.openSettings"), onPress: location.openSettings };
    return (
      <Banner
        kind="warning"
        icon={MapPinOff}
        message={t(`travel.blocker.${blocker}`)}
        action={action}
      />
    );
  }
  if (!spot || spot.id !== null) return null;
  const saveSpot = (): void => navigation.navigate("SpotEditor", { lat: spot.lat, lon: spot.lon });
  return (
    <Banner
      kind="info"
      icon={Plane}
      message={t("travel.defaultRanges")}
      action={{ label: t("travel.saveSpot"), onPress: saveSpot }}
    />
  );
}
