import { useNavigation } from "@react-navigation/native";
import type { Verdict } from "@spindrift/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Skeleton, Text, type TextTone } from "../../components";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useThemeColors } from "../../theme";
import {
  describeSummary,
  formatSnapshotAge,
  type SpotConditions,
  VerdictBars,
} from "../conditions";
import { CurrentReadings } from "./CurrentReadings";

const VERDICT_STYLES: Record<Verdict, { tone: TextTone; fontSize: number }> = {
  go: { tone: "success", fontSize: 76 },
  marginal: { tone: "warning", fontSize: 56 },
  noGo: { tone: "danger", fontSize: 56 },
  unknown: { tone: "muted", fontSize: 48 },
};

function CardSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t("loading")} className="gap-3 opacity-60">
      <Skeleton height={72} width={240} />
      <Skeleton height={48} />
      <Skeleton height={86} />
    </View>
  );
}

/** The verdict, the summary and the next hours. A press opens Conditions. */
export function ConditionsCard({ conditions }: { conditions: SpotConditions }): ReactElement {
  const { t } = useTranslation(["home", "shared"]);
  const navigation = useNavigation();
  const colors = useThemeColors();
  const isOffline = useIsOffline();
  const { snapshot, summary, clock, isLoading, isFetching } = conditions;
  if (isLoading) return <CardSkeleton />;

  const { best } = summary;
  const { tone, fontSize } = VERDICT_STYLES[best.verdict];
  const { headline, detail } = describeSummary(summary, clock);
  const isReplacingStaleSnapshot = isFetching && !isOffline && best.reason === "stale";
  return (
    // Screen readers get the figures one by one, and the link at the end.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => navigation.navigate("Conditions")}
      className="gap-2.5 active:opacity-70"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text
          variant="display"
          role="heading"
          tone={tone}
          className="pr-1"
          style={{ fontSize, lineHeight: fontSize * 1.06 }}
        >
          {t(`shared:badge.${best.verdict}`)}
        </Text>
        <View className="shrink grow basis-44">
          <Text variant="heading">{isReplacingStaleSnapshot ? t("updating") : headline}</Text>
          {detail !== "" && <Text tone="muted">{detail}</Text>}
        </View>
      </View>
      <CurrentReadings hours={best.hours} />
      {best.hours.length > 0 && <VerdictBars outlook={best} clock={clock} />}
      <Pressable
        role="link"
        onPress={() => navigation.navigate("Conditions")}
        className="-my-3 min-h-11 flex-row items-center active:opacity-60"
      >
        <Text variant="caption" tone="muted" className="flex-1">
          {snapshot && formatSnapshotAge(snapshot, clock.now)}
        </Text>
        <Text variant="captionStrong">{t("openConditions")}</Text>
        <ChevronRight size={16} color={colors.text} />
      </Pressable>
    </Pressable>
  );
}
