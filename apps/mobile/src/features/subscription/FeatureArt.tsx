import { getTrick } from "@spindrift/catalog";
import Check from "lucide-react-native/icons/check";
import InfinityIcon from "lucide-react-native/icons/infinity";
import LockOpen from "lucide-react-native/icons/lock-open";
import Play from "lucide-react-native/icons/play";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { CardArt, type IconComponent, TrickCard } from "../../components";
import { BarSeries, createChartScale, LineSeries } from "../../components/charts";
import { FIXED_COLORS } from "../../theme";
import { CardHand } from "./CardHand";
import type { PaidFeature } from "./paidFeatures";

const CHART_SIZE = { width: 116, height: 68 };
const HOURLY_WIND_KT = [9, 11, 14, 18, 22, 24, 21, 17, 13];
const LANDING_RATES = [18, 30, 24, 44, 38, 58, 76];
const PLAN_TRICK_IDS = ["kite-pop", "kite-sent-jump", "kite-back-roll"];

function CornerMark({ icon: Icon }: { icon: IconComponent }): ReactElement {
  return (
    <View className="absolute -bottom-1.5 -right-2.5 h-7 w-7 items-center justify-center rounded-full bg-accent">
      <Icon size={17} strokeWidth={2.5} color={FIXED_COLORS.ink} />
    </View>
  );
}

function WatchArt(): ReactElement {
  return (
    <View className="items-center justify-center">
      <View className="absolute h-24 w-10 rounded-lg bg-white/20" />
      <View className="absolute -right-1.5 h-4 w-3 rounded bg-accent" />
      <View className="h-[76px] w-[76px] gap-1 overflow-hidden rounded-full border-4 border-border-strong bg-black">
        <View className="flex-1 items-center justify-center bg-landed">
          <Check size={20} strokeWidth={3} color={FIXED_COLORS.ink} />
        </View>
        <View className="flex-1 items-center justify-center bg-bailed">
          <X size={20} strokeWidth={3} color={FIXED_COLORS.ink} />
        </View>
      </View>
    </View>
  );
}

function BriefingArt(): ReactElement {
  const { width, height } = CHART_SIZE;
  const domain = { pointCount: HOURLY_WIND_KT.length, min: 0, max: Math.max(...HOURLY_WIND_KT) };
  const bars = HOURLY_WIND_KT.map((value, index) => ({
    index,
    value,
    color: value < 15 ? FIXED_COLORS.marginal : FIXED_COLORS.go,
  }));
  return (
    <Svg {...CHART_SIZE}>
      <BarSeries scale={createChartScale(width, height, domain)} bars={bars} />
    </Svg>
  );
}

function AnalyticsArt(): ReactElement {
  const { width, height } = CHART_SIZE;
  const domain = { pointCount: LANDING_RATES.length, min: 0, max: Math.max(...LANDING_RATES) };
  return (
    <Svg {...CHART_SIZE}>
      <LineSeries
        scale={createChartScale(width, height, domain)}
        values={LANDING_RATES}
        color={FIXED_COLORS.accent}
        hasArea
        markedIndex={LANDING_RATES.length - 1}
      />
    </Svg>
  );
}

function PlansArt(): ReactElement {
  return (
    <View>
      <CardHand trickIds={PLAN_TRICK_IDS} cardWidth={44} />
      <CornerMark icon={InfinityIcon} />
    </View>
  );
}

function ClipsArt(): ReactElement {
  return (
    <View>
      <View className="h-[72px] w-24 overflow-hidden rounded-xl border-2 border-white">
        <View className="-mt-2 h-32">
          <CardArt trick={getTrick("wing-frontside-360")} />
        </View>
      </View>
      <CornerMark icon={Play} />
    </View>
  );
}

function EarlyAccessArt(): ReactElement {
  return (
    <View>
      <TrickCard trick={getTrick("surf-frontside-air-reverse")} state="landed" width={54} />
      <CornerMark icon={LockOpen} />
    </View>
  );
}

const ARTWORKS: Record<PaidFeature, () => ReactElement> = {
  watch: WatchArt,
  briefing: BriefingArt,
  analytics: AnalyticsArt,
  plans: PlansArt,
  clips: ClipsArt,
  earlyAccess: EarlyAccessArt,
};

/** A decorative picture of `feature`, 96 high, for a hero gradient. */
export function FeatureArt({ feature }: { feature: PaidFeature }): ReactElement {
  const Artwork = ARTWORKS[feature];
  return (
    <View aria-hidden className="h-24 items-center justify-center">
      <Artwork />
    </View>
  );
}
