import { useEffect } from "react";

import { useAccount } from "../../../account/AccountContext";
import { useServices } from "../../../services/ServicesContext";
import { deleteTravelPosition, recordTravelPosition } from "./travelPosition";
import { useTravel } from "./useTravel";

/** Follows the phone's position while travel mode is on, and forgets it when the mode is off. */
export function TravelHost(): null {
  const { database } = useAccount();
  const { location, crashReporter } = useServices();
  const { isEnabled, blocker } = useTravel();

  useEffect(() => {
    if (!isEnabled || blocker) {
      deleteTravelPosition(database).catch(crashReporter.reportError);
      return;
    }
    return location.watchPosition((position) => {
      recordTravelPosition(database, position).catch(crashReporter.reportError);
    });
  }, [isEnabled, blocker, database, location, crashReporter]);

  return null;
}
