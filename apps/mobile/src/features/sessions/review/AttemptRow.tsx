import { findTrick } from "@spindrift/catalog";
import {
  type Attempt,
  findRoutePointAt,
  formatLocalTime,
  formatSpeed,
  joinMeasurement,
  type RoutePoint,
  type Session,
} from "@spindrift/domain";
import Pencil from "lucide-react-native/icons/pencil";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge, ListRow, TrickCard } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { joinDetails } from "../../../i18n/details";
import { getTrickName } from "../sessionText";

type AttemptRowProps = {
  attempt: Attempt;
  session: Session;
  route: readonly RoutePoint[] | undefined;
  isSelected: boolean;
  /** Highlights the attempt's pin. Without it, a press on the row edits the attempt. */
  onSelect?: (attemptId: string) => void;
  onEdit: (attempt: Attempt) => void;
};

export const AttemptRow = memo(function AttemptRow({
  attempt,
  session,
  route = [],
  isSelected,
  onSelect,
  onEdit,
}: AttemptRowProps): ReactElement {
  const { t } = useTranslation(["sessions", "shared"]);
  const { units } = useProfile();
  const trick = findTrick(attempt.trickId);
  const trickName = getTrickName(attempt.trickId);
  const time = formatLocalTime(attempt.at, session.timeZone);
  const routePoint = findRoutePointAt(route, attempt.at);
  const subtitle = joinDetails([
    // The attempts of a manual session have nominal times.
    session.source === "manual" ? trick && t(`shared:band.${trick.band}`) : time,
    routePoint && joinMeasurement(formatSpeed(routePoint.speedKmh, units)),
    attempt.edited && t("attempts.edited"),
  ]);

  return (
    <View
      testID="attempt-row"
      aria-selected={isSelected}
      className={`rounded-2xl border px-2 ${isSelected ? "border-link bg-surface" : "border-transparent"}`}
    >
      <ListRow
        title={trickName}
        subtitle={subtitle}
        leading={trick && <TrickCard trick={trick} state="landed" width={36} />}
        accessibilityLabel={onSelect && t("attempts.showOnMap", { trick: trickName, time })}
        onPress={() => (onSelect ? onSelect(attempt.id) : onEdit(attempt))}
        actions={
          <Pressable
            role="button"
            aria-label={t("attempts.edit", {
              trick: trickName,
              result: t(`shared:result.${attempt.result}`),
            })}
            onPress={() => onEdit(attempt)}
            className="min-h-11 justify-center active:opacity-60"
          >
            <Badge kind={attempt.result} icon={Pencil} />
          </Pressable>
        }
      />
    </View>
  );
});
