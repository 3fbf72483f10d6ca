import {
  type Attempt,
  findRoutePointAt,
  formatLocalTime,
  getBounds,
  type Session,
} from "@spindrift/domain";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MapPin } from "../../../services/map";
import { useServices } from "../../../services/ServicesContext";
import { createAttemptPins } from "../attemptPins";
import type { SessionTrack } from "../useSessionTrack";
import { NoRouteHeader } from "./NoRouteHeader";
import type { ReviewSelection } from "./useReviewSelection";

/** How far the rounded top of the content covers the map. */
export const SHEET_OVERLAP = 24;

const TOOLBAR_HEIGHT = 60;
const MAP_HEIGHT_FRACTION = 0.31;
const POSITION_PIN_ID = "position";

type ReviewMapProps = {
  session: Session;
  attempts: readonly Attempt[];
  track: SessionTrack;
  selection: ReviewSelection;
};

export function ReviewMap({ session, attempts, track, selection }: ReviewMapProps): ReactElement {
  const { t } = useTranslation("sessions");
  const { MapView } = useServices().map;
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const { drawnRoute } = track;
  const { timeZone } = session;

  const attemptPins = useMemo(() => createAttemptPins(attempts, timeZone), [attempts, timeZone]);
  const bounds = useMemo(
    () => getBounds([...drawnRoute, ...attemptPins]),
    [drawnRoute, attemptPins],
  );
  if (!bounds) {
    const style = {
      paddingTop: insets.top + TOOLBAR_HEIGHT + 4,
      paddingBottom: SHEET_OVERLAP + 14,
    };
    return <NoRouteHeader session={session} attempts={attempts} style={style} />;
  }

  const route = track.query.data?.route ?? [];
  const position = selection.time === null ? null : findRoutePointAt(route, selection.time);
  const positionPin: MapPin | null = position && {
    ...position,
    id: POSITION_PIN_ID,
    kind: "spot",
    accessibilityLabel: t("review.position", { time: formatLocalTime(position.t, timeZone) }),
  };
  const padding = {
    top: insets.top + TOOLBAR_HEIGHT - 8,
    right: 36,
    bottom: SHEET_OVERLAP + 22,
    left: 36,
  };

  return (
    <MapView
      accessibilityLabel={t("review.map")}
      style={{ height: insets.top + windowHeight * MAP_HEIGHT_FRACTION + SHEET_OVERLAP }}
      camera={{ bounds, padding }}
      route={drawnRoute}
      pins={positionPin ? [positionPin] : attemptPins}
      selectedPinId={selection.attemptId}
      onPinPress={selection.selectPin}
      bottomInset={SHEET_OVERLAP}
    />
  );
}
