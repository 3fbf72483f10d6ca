import { useNavigation } from "@react-navigation/native";
import {
  BAND_POINTS,
  formatHeight,
  formatLocalTime,
  getDeviceTimeZone,
  joinMeasurement,
  type Trick,
} from "@spindrift/domain";
import type { TFunction } from "i18next";
import Check from "lucide-react-native/icons/check";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Lock from "lucide-react-native/icons/lock";
import Route from "lucide-react-native/icons/route";
import Waves from "lucide-react-native/icons/waves";
import Wind from "lucide-react-native/icons/wind";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Badge, Hero, IconButton, type IconComponent, Text, TrickCard } from "../../../components";
import { useBag, useProfile } from "../../../hooks/riderData";
import { describeSportAndBand } from "../../../i18n/details";
import { FIXED_COLORS, SPORT_COLORS } from "../../../theme";
import { useTrickHistory } from "../../bag";
import { useTrickStates } from "../useTrickStates";

const MAX_CARD_WIDTH = 150;
/** A longer name, or a narrower screen, uses the small title. */
const MAX_LARGE_TITLE_LENGTH = 14;
const MIN_LARGE_TITLE_SCREEN_WIDTH = 375;

function describeWindLimits(
  { minWindKt: minKt, maxWindKt: maxKt }: Trick,
  t: TFunction<"tricks">,
): string | null {
  if (minKt !== undefined && maxKt !== undefined) return t("detail.windRange", { minKt, maxKt });
  if (minKt !== undefined) return t("detail.windFrom", { minKt });
  return maxKt === undefined ? null : t("detail.windUpTo", { maxKt });
}

function HeroFact({ icon: Icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon size={16} color={FIXED_COLORS.white} />
      <Text variant="label" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function TrickHero({ trick }: { trick: Trick }): ReactElement {
  const { t } = useTranslation("tricks");
  const { t: tShared } = useTranslation();
  const navigation = useNavigation();
  const { units, sports } = useProfile();
  const bag = useBag();
  const getState = useTrickStates();
  const firstLanding = useTrickHistory(trick.id).data?.firstLanding;
  const screenWidth = useWindowDimensions().width;

  const entry = bag.get(trick.id);
  const state = getState(trick);
  const windLimits = describeWindLimits(trick, t);
  const { deep, base } = SPORT_COLORS[trick.sport];
  const isTitleLarge =
    trick.name.length <= MAX_LARGE_TITLE_LENGTH && screenWidth >= MIN_LARGE_TITLE_SCREEN_WIDTH;
  const isFromSession = entry?.source === "session";
  const timeZone =
    isFromSession && firstLanding ? firstLanding.session.timeZone : getDeviceTimeZone();

  return (
    <Hero colors={[deep, base]} className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconButton
          icon={ChevronLeft}
          variant="overlay"
          label={tShared("action.back")}
          onPress={navigation.goBack}
        />
        <View className="flex-1" />
        {state === "locked" && (
          <Badge kind="neutral" icon={Lock} label={tShared("trickState.locked")} />
        )}
        {state === "available" && <Badge kind="upNext" />}
        {state === "mastered" && <Badge kind="gold" label={tShared("trickState.mastered")} />}
        {sports.includes(trick.sport) && (
          <IconButton
            icon={Route}
            variant="overlay"
            label={t("detail.showOnPath")}
            onPress={() =>
              navigation.navigate(
                "Tabs",
                { screen: "Tricks", params: { focusTrickId: trick.id } },
                { pop: true },
              )
            }
          />
        )}
      </View>
      <View className="flex-row items-end gap-4">
        <View style={{ transform: [{ rotate: "-4deg" }] }}>
          <TrickCard
            trick={trick}
            state={state}
            width={Math.min(MAX_CARD_WIDTH, screenWidth * 0.37)}
            hasMovingSheen
          />
        </View>
        <View className="flex-1 gap-1">
          <Text variant="overline" tone="muted">
            {describeSportAndBand(trick)} · {tShared("points", { count: BAND_POINTS[trick.band] })}
          </Text>
          <Text variant={isTitleLarge ? "title" : "titleSmall"} role="heading">
            {trick.name}
          </Text>
          {windLimits && <HeroFact icon={Wind} text={windLimits} />}
          {trick.minWaveM !== undefined && (
            <HeroFact
              icon={Waves}
              text={t("detail.wavesFrom", {
                height: joinMeasurement(formatHeight(trick.minWaveM, units)),
              })}
            />
          )}
          {entry && (
            <HeroFact
              icon={Check}
              text={t(isFromSession ? "detail.firstLanded" : "detail.marked", {
                date: formatLocalTime(entry.firstLandedAt, timeZone, "D MMM YYYY"),
              })}
            />
          )}
        </View>
      </View>
    </Hero>
  );
}
