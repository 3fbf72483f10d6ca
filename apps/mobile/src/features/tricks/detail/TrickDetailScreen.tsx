import { findTrick } from "@spindrift/catalog";
import { isTrickOpen, type Trick } from "@spindrift/domain";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import SearchX from "lucide-react-native/icons/search-x";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, EmptyState, Screen, Text } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { useIsPaid } from "../../../hooks/useIsPaid";
import type { RootScreenProps } from "../../../navigation/params";
import { SPORT_COLORS, useThemeColors } from "../../../theme";
import { AddClipButton, ClipSection, UploadList } from "../../clips";
import { GoalPanel } from "./GoalPanel";
import { LandedButton } from "./LandedButton";
import { RelatedTricks } from "./RelatedTricks";
import { RoadToGold } from "./RoadToGold";
import { TrickHero } from "./TrickHero";

function CoachingCue({ cue }: { cue: string }): ReactElement {
  const { t } = useTranslation("tricks");
  const colors = useThemeColors();
  return (
    <View className="flex-row gap-3 rounded-panel bg-progress/10 p-4">
      <Lightbulb size={20} color={colors.link} />
      <View className="flex-1 gap-0.5">
        <Text variant="overline" tone="link">
          {t("detail.coachingCue")}
        </Text>
        <Text variant="label">{cue}</Text>
      </View>
    </View>
  );
}

type TrickDetailProps = { trick: Trick; navigation: RootScreenProps<"TrickDetail">["navigation"] };

function TrickDetail({ trick, navigation }: TrickDetailProps): ReactElement {
  const { t } = useTranslation("tricks");
  const entry = useBag().get(trick.id);
  const isPaid = useIsPaid();
  // A card collected before a membership lapsed stays the rider's own.
  const isPreview = !entry && !isTrickOpen(trick, isPaid);
  const openTrick = (trickId: string): void => navigation.push("TrickDetail", { trickId });

  return (
    <Screen
      title={trick.name}
      onBack={navigation.goBack}
      hero={<TrickHero trick={trick} />}
      heroColor={SPORT_COLORS[trick.sport].deep}
      footer={
        <View className="flex-row gap-2">
          <LandedButton trick={trick} entry={entry} isPreview={isPreview} />
          {!isPreview && (
            <AddClipButton trickId={trick.id} variant={entry ? "primary" : "outline"} />
          )}
        </View>
      }
    >
      <UploadList trickId={trick.id} />
      {isPreview && <Banner kind="info" icon={Sparkles} message={t("detail.earlyAccess")} />}
      <View className="gap-1">
        <Text>{trick.description}</Text>
        {trick.aliases.length > 0 && (
          <Text variant="caption" tone="muted">
            {t("detail.aliases", { names: trick.aliases.join(", ") })}
          </Text>
        )}
      </View>
      <CoachingCue cue={trick.coachingCue} />
      {!isPreview && <RoadToGold trickId={trick.id} entry={entry} />}
      {!isPreview && <GoalPanel trick={trick} />}
      <RelatedTricks
        title={t("detail.learnFirst")}
        trickIds={trick.prerequisiteIds}
        onOpen={openTrick}
      />
      <RelatedTricks title={t("detail.leadsTo")} trickIds={trick.nextIds} onOpen={openTrick} />
      <RelatedTricks
        title={t("detail.otherSports")}
        trickIds={trick.crossSportTrickIds}
        onOpen={openTrick}
        showsSport
      />
      <ClipSection source={{ trickId: trick.id }} />
    </Screen>
  );
}

export function TrickDetailScreen({
  route,
  navigation,
}: RootScreenProps<"TrickDetail">): ReactElement {
  const { t } = useTranslation("tricks");
  const trick = findTrick(route.params.trickId);
  if (trick) return <TrickDetail key={trick.id} trick={trick} navigation={navigation} />;
  return (
    <Screen onBack={navigation.goBack}>
      <EmptyState
        icon={SearchX}
        title={t("detail.missingTitle")}
        message={t("detail.missingMessage")}
      />
    </Screen>
  );
}
