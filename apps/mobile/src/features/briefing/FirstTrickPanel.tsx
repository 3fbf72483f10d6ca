import { useNavigation } from "@react-navigation/native";
import { type FirstTrick, getTrickState } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Panel, Text, TrickCard } from "../../components";
import { i18n } from "../../i18n/i18n";
import type { BriefingView } from "./briefingView";
import { CoachingCue } from "./CoachingCue";

function describeFirstTrick(firstTrick: FirstTrick): string {
  switch (firstTrick.reason) {
    case "leadUp": {
      const values = { ...firstTrick.tally, target: firstTrick.target.name };
      return i18n.t("briefing:firstTrick.reason.leadUp", values);
    }
    case "reliable":
      return i18n.t("briefing:firstTrick.reason.reliable", firstTrick.tally);
    case "nearGold":
      return i18n.t("briefing:firstTrick.reason.nearGold", {
        count: firstTrick.remainingLandCount,
      });
    default:
      return i18n.t(`briefing:firstTrick.reason.${firstTrick.reason}`);
  }
}

export function FirstTrickPanel({ view: { briefing, bag } }: { view: BriefingView }): ReactElement {
  const { t } = useTranslation("briefing");
  const navigation = useNavigation();
  const { firstTrick } = briefing;
  if (!firstTrick) return <Banner kind="info" message={t("firstTrick.none")} />;

  const { trick } = firstTrick;
  return (
    <Panel
      className="gap-3"
      onPress={() => navigation.navigate("TrickDetail", { trickId: trick.id })}
    >
      <View className="flex-row items-center gap-4">
        <View aria-hidden>
          <TrickCard trick={trick} state={getTrickState(trick, bag)} width={96} />
        </View>
        <View className="flex-1 gap-1">
          <Text variant="overline" tone="link">
            {t("firstTrick.overline")}
          </Text>
          <Text variant="titleSmall">{trick.name}</Text>
          <Text variant="label" tone="muted">
            {describeFirstTrick(firstTrick)}
          </Text>
        </View>
      </View>
      <CoachingCue trick={trick} />
    </Panel>
  );
}
