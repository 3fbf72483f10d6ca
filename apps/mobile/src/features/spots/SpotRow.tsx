import type { Spot } from "@spindrift/domain";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Badge, IconButton, ListRow, Panel, Skeleton } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { describeSummary, useSpotConditions } from "../conditions";

type SpotRowProps = { spot: Spot; onOpen: () => void; onEdit: () => void };

export function SpotRow({ spot, onOpen, onEdit }: SpotRowProps): ReactElement {
  const { t } = useTranslation("spots");
  const isHome = useProfile().homeSpotId === spot.id;
  const conditions = useSpotConditions(useMemo(() => ({ ...spot, isTravel: false }), [spot]));
  const isLoaded = conditions !== null && !conditions.isLoading;
  const headline = isLoaded && describeSummary(conditions.summary, conditions.clock).headline;
  return (
    <Panel padding="rows" className="mb-2">
      <ListRow
        icon={isHome ? House : MapPin}
        title={spot.name}
        subtitle={[isHome && t("home"), headline].filter(Boolean).join(" · ")}
        trailing={
          isLoaded ? (
            <Badge kind={conditions.summary.best.verdict} />
          ) : (
            <Skeleton height={22} width={52} />
          )
        }
        onPress={onOpen}
        actions={
          <IconButton
            icon={Pencil}
            variant="plain"
            label={t("edit", { name: spot.name })}
            onPress={onEdit}
          />
        }
      />
    </Panel>
  );
}
