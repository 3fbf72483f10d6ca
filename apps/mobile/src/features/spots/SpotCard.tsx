import type { Spot } from "@spindrift/domain";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge, Hero, IconButton, Panel, Skeleton, Text } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { joinDetails } from "../../i18n/details";
import { describeReason, describeSummary, useSpotConditions, VerdictBars } from "../conditions";
import { WindDial } from "./WindDial";

type SpotCardProps = { spot: Spot; onOpen: () => void; onEdit: () => void };

/** A spot's wind, its best sport's verdict and the next 24 hours. The home spot stands out. */
export function SpotCard({ spot, onOpen, onEdit }: SpotCardProps): ReactElement | null {
  const { t } = useTranslation("spots");
  const { homeSpotId, units } = useProfile();
  const isHome = homeSpotId === spot.id;
  const conditions = useSpotConditions(useMemo(() => ({ ...spot, isTravel: false }), [spot]));
  if (!conditions) return null;

  const { summary, clock, isLoading } = conditions;
  const { best } = summary;
  const currentHour = best.verdict === "unknown" ? undefined : best.hours[0];
  const headline = !isLoading && describeSummary(summary, clock).headline;
  const content = (
    <>
      <Pressable role="button" onPress={() => onOpen()} className="gap-2 active:opacity-60">
        <Text variant="heading" numberOfLines={2} className="pr-9">
          {spot.name}
        </Text>
        <View className="flex-row items-center gap-3">
          <WindDial wind={currentHour ?? null} goodDirs={best.windRange?.goodDirs ?? []} />
          <View className="flex-1 items-start gap-0.5">
            {isLoading ? <Skeleton height={22} width={52} /> : <Badge kind={best.verdict} />}
            <Text variant="label">{joinDetails([isHome && t("home"), headline])}</Text>
            {currentHour && (
              <Text variant="caption" tone="muted">
                {describeReason(best, units)}
              </Text>
            )}
          </View>
        </View>
        {isLoading && <Skeleton height={64} radius={12} />}
        {currentHour && <VerdictBars outlook={best} clock={clock} />}
      </Pressable>
      <View className="absolute right-2 top-1.5">
        <IconButton
          icon={Pencil}
          variant="plain"
          label={t("edit", { name: spot.name })}
          onPress={onEdit}
        />
      </View>
    </>
  );
  return isHome ? (
    <Hero shape="panel" className="mb-3">
      {content}
    </Hero>
  ) : (
    <Panel className="mb-3">{content}</Panel>
  );
}
