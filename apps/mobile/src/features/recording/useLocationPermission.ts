import { useQuery } from "@tanstack/react-query";

import type { LocationPermission } from "../../services/location";
import { useServices } from "../../services/ServicesContext";

/** Read again when the app returns to the foreground, as it does from the Settings app. */
export function useLocationPermission(): {
  permission: LocationPermission | undefined;
  refresh: () => void;
} {
  const { location } = useServices();
  const query = useQuery({
    queryKey: ["recording", "permission"],
    queryFn: location.getPermission,
  });
  return { permission: query.data, refresh: () => void query.refetch() };
}
