import { type ActiveSpot, type Position, resolveActiveSpot } from "@spindrift/domain";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useProfile, useSpots } from "../../../hooks/riderData";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import type { LocationPermission } from "../../../services/location";
import { useServices } from "../../../services/ServicesContext";
import { travelPositionQuery } from "./travelPosition";

/** What keeps travel mode from reading the phone's position. */
type TravelBlocker = "undetermined" | "denied" | "serviceOff";

type Travel = {
  isEnabled: boolean;
  blocker: TravelBlocker | null;
  /** Null while travel mode is off or blocked, and until the first fix. */
  position: Position | null;
  requestPermission: () => Promise<void>;
};

function findBlocker({ foreground, isServiceEnabled }: LocationPermission): TravelBlocker | null {
  if (foreground !== "granted") return foreground;
  return isServiceEnabled ? null : "serviceOff";
}

export function useTravel(): Travel {
  const { location } = useServices();
  const isEnabled = useProfile().travelMode;
  const storedPosition = useLocalQuery(travelPositionQuery).data ?? null;
  // The query runs again in the foreground, so a change in the Settings app takes effect.
  const permission = useQuery({
    queryKey: ["travel", "permission"],
    queryFn: location.getPermission,
    enabled: isEnabled,
  });
  const blocker = isEnabled && permission.data ? findBlocker(permission.data) : null;
  return {
    isEnabled,
    blocker,
    position: isEnabled && !blocker ? storedPosition : null,
    requestPermission: async () => {
      await location.requestForegroundPermission();
      await permission.refetch();
    },
  };
}

export function useActiveSpot(): ActiveSpot | null {
  const spots = useSpots();
  const { homeSpotId } = useProfile();
  const travelPosition = useTravel().position;
  return useMemo(
    () => resolveActiveSpot({ spots, homeSpotId, travelPosition }),
    [spots, homeSpotId, travelPosition],
  );
}
