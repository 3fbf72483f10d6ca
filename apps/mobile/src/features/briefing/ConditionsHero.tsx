import { useNavigation } from "@react-navigation/native";
import {
  type Briefing,
  isWindSport,
  MIN_GROUP_ATTEMPT_COUNT,
  MIN_GROUP_SESSION_COUNT,
} from "@spindrift/domain";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Button, Hero, Stat, Text } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { describeSample, formatPercent, formatWindBin } from "../analytics";
import {
  describeReason,
  describeSummary,
  formatSnapshotAge,
  formatWindow,
  VerdictBars,
} from "../conditions";
import type { BriefingView } from "./briefingView";

function WindRecord({ windGroup }: Pick<Briefing, "windGroup">): ReactElement {
  const { t } = useTranslation("briefing");
  return (
    <Text variant="label" tone={windGroup ? "default" : "muted"}>
      {windGroup
        ? t("conditions.record", {
            wind: formatWindBin(windGroup.key),
            rate: formatPercent(windGroup.rate),
            sample: describeSample(windGroup.totals),
          })
        : t("conditions.recordWithheld", {
            attemptCount: MIN_GROUP_ATTEMPT_COUNT,
            sessionCount: MIN_GROUP_SESSION_COUNT,
          })}
    </Text>
  );
}

/** The verdict, the best window and the rider's record in that wind. */
export function ConditionsHero({ view }: { view: BriefingView }): ReactElement {
  const { t } = useTranslation("briefing");
  const navigation = useNavigation();
  const { units } = useProfile();
  const { sport, forecast, briefing } = view;
  if (!forecast) {
    return (
      <Hero shape="panel" className="gap-3">
        <Text variant="bodyStrong">{t("conditions.noSpot")}</Text>
        <Button
          variant="accent"
          icon={Plus}
          label={t("conditions.addSpot")}
          onPress={() => navigation.navigate("SpotEditor")}
        />
      </Hero>
    );
  }

  const { spotName, snapshot, outlook, clock } = forecast;
  const { window } = briefing;
  const summary = { best: outlook, others: [], window: outlook.windows[0] ?? null };
  const { headline, detail } = describeSummary(summary, clock);
  const windowText = window && formatWindow(window, clock);
  return (
    <Hero shape="panel" className="gap-2.5">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Badge kind={outlook.verdict} />
        <Text variant="captionStrong" className="shrink grow">
          {spotName}
        </Text>
        <Text variant="caption" tone="muted">
          {snapshot && formatSnapshotAge(snapshot, clock.now)}
        </Text>
      </View>
      <View>
        <Text variant="titleSmall" role="heading">
          {headline}
        </Text>
        <Text tone="muted">{describeReason(outlook, units)}</Text>
      </View>
      {outlook.verdict !== "unknown" && (
        <>
          <VerdictBars outlook={outlook} clock={clock} />
          <View className="gap-1 border-t border-text/20 pt-2.5">
            {windowText ? (
              <Stat
                label={t(window.isBestWind ? "conditions.bestWindWindow" : "conditions.window")}
                value={windowText.charAt(0).toUpperCase() + windowText.slice(1)}
              />
            ) : (
              <Text variant="bodyStrong">{detail}</Text>
            )}
            {isWindSport(sport) && briefing.conditions && (
              <WindRecord windGroup={briefing.windGroup} />
            )}
          </View>
        </>
      )}
    </Hero>
  );
}
