import { useNavigation } from "@react-navigation/native";
import type { CrossTrainingLink } from "@spindrift/domain";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text, TrickCard, useIsNarrowScreen } from "../../../components";
import { useThemeColors } from "../../../theme";
import { getLowerSportName } from "../formatFigures";
import { InsightPanel, WithheldNote } from "../InsightPanel";

const MAX_LINK_COUNT = 4;
const CARD_WIDTH = 46;

function LinkRow({ link }: { link: CrossTrainingLink }): ReactElement {
  const { t } = useTranslation(["analytics", "shared"]);
  const navigation = useNavigation();
  const colors = useThemeColors();
  const isNarrow = useIsNarrowScreen();
  const { source, sourceEntry, target, missingPrerequisiteCount } = link;
  const isReady = missingPrerequisiteCount === 0;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("TrickDetail", { trickId: target.id })}
      className={`active:opacity-60 ${isNarrow ? "gap-1" : "flex-row items-center gap-3"}`}
    >
      <View aria-hidden className="flex-row items-center gap-1">
        <TrickCard trick={source} state={sourceEntry.state} width={CARD_WIDTH} />
        <ArrowRight size={14} color={colors.textMuted} />
        <TrickCard trick={target} state={isReady ? "available" : "locked"} width={CARD_WIDTH} />
      </View>
      <View className={isNarrow ? undefined : "flex-1"}>
        <Text variant="bodyStrong">
          {t("links.target", { sport: t(`shared:sport.${target.sport}`), trick: target.name })}
        </Text>
        <Text variant="caption" tone="muted">
          {t("links.source", {
            count: sourceEntry.landCount,
            sport: getLowerSportName(source.sport),
            trick: source.name,
          })}
        </Text>
        <Text variant="captionStrong" tone={isReady ? "success" : "default"}>
          {t("links.missing", { count: missingPrerequisiteCount })}
        </Text>
      </View>
    </Pressable>
  );
}

export function CrossTrainingPanel({
  links,
}: {
  links: readonly CrossTrainingLink[];
}): ReactElement {
  const { t } = useTranslation("analytics");
  return (
    <InsightPanel title={t("links.title")} sample={t("links.detail", { count: links.length })}>
      {links.length === 0 && <WithheldNote text={t("links.withheld")} />}
      {links.slice(0, MAX_LINK_COUNT).map((link) => (
        <LinkRow key={link.target.id} link={link} />
      ))}
    </InsightPanel>
  );
}
