import { type Attempt, type CardAward, formatLocalTime } from "@spindrift/domain";
import { LinearGradient } from "expo-linear-gradient";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BrandMark, Text } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { FIXED_COLORS, SPORT_COLORS, ThemeScope } from "../../../theme";
import type { SessionContents } from "../queries";
import { type StatName, selectSessionStats } from "../sessionStats";
import { getSessionTitle, joinDetails } from "../sessionText";
import { StoryCards } from "./StoryCards";
import { StoryMap, type StoryMapContent } from "./StoryMap";

/** The layout size in points, a third of the image's size in pixels. */
export const STORY_SIZE = { width: 360, height: 640 } as const;

const STAT_NAMES: StatName[] = ["distance", "topSpeed", "landed", "time", "tricks"];
const STAT_COUNT = 3;
const FOOTER_HEIGHT = 128;
const CARD_ROW_HEIGHT = 140;
const MAX_LARGE_TITLE_LENGTH = 32;

type StoryImageProps = {
  contents: SessionContents;
  spotName: string | undefined;
  /** Null hides the map. */
  map: StoryMapContent | null;
  onMapReady: () => void;
};

/** The image looks the same at every system text size. */
function StoryText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text allowFontScaling={false} {...props} />;
}

function listLandedCards(attempts: readonly Attempt[]): CardAward[] {
  const landings = attempts.filter(({ result }) => result === "landed");
  const trickIds = new Set(landings.map(({ trickId }) => trickId));
  return [...trickIds].map((trickId) => ({ trickId, kind: "card" }));
}

export function StoryImage({ contents, spotName, map, onMapReady }: StoryImageProps): ReactElement {
  const { session, attempts, cards } = contents;
  const { t } = useTranslation(["sessions", "shared"]);
  const { units } = useProfile();

  const title = getSessionTitle(session);
  const { base, deep } = SPORT_COLORS[session.sport];
  const hasNewCards = cards.length > 0;
  const newCardsLabel = t("share.newCards", { count: cards.length });
  const featuredCards = hasNewCards ? cards : listLandedCards(attempts);
  const date = formatLocalTime(session.startedAt, session.timeZone, "D MMM");

  return (
    <ThemeScope palette="dark" className="flex-1 overflow-hidden bg-background">
      {map ? (
        <StoryMap
          {...map}
          height={STORY_SIZE.height}
          bottomInset={FOOTER_HEIGHT + (hasNewCards ? CARD_ROW_HEIGHT : 0)}
          onReady={onMapReady}
        />
      ) : (
        <LinearGradient
          colors={[deep, base, FIXED_COLORS.ink]}
          locations={[0, 0.42, 0.84]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="gap-1 px-5 pt-10">
        <StoryText variant="overline" numberOfLines={2}>
          {joinDetails([t(`shared:sport.${session.sport}`), spotName, date])}
        </StoryText>
        <StoryText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? "titleSmall" : "title"}
          numberOfLines={3}
        >
          {title}
        </StoryText>
      </View>
      {map ? (
        <View className="flex-1 justify-end px-5">
          {hasNewCards && (
            <View className="flex-row items-center gap-4" style={{ height: CARD_ROW_HEIGHT }}>
              <StoryCards cards={cards} cardWidth={90} overlap={cards.length > 2 ? 28 : 8} />
              <StoryText variant="titleSmall" className="w-20">
                {newCardsLabel}
              </StoryText>
            </View>
          )}
        </View>
      ) : (
        <View className="flex-1 items-center justify-center gap-7">
          {featuredCards.length > 0 ? (
            <StoryCards
              cards={featuredCards}
              cardWidth={featuredCards.length > 2 ? 132 : 160}
              overlap={featuredCards.length > 2 ? 48 : 24}
            />
          ) : (
            <BrandMark size={160} color={FIXED_COLORS.white} />
          )}
          {hasNewCards && <StoryText variant="titleSmall">{newCardsLabel}</StoryText>}
        </View>
      )}
      <View className="justify-end gap-3 px-5 pb-6" style={{ height: FOOTER_HEIGHT }}>
        <View className="flex-row">
          {selectSessionStats(contents, units, STAT_NAMES, STAT_COUNT).map(
            ({ name, value, unit }) => (
              <View key={name} className="w-1/3">
                <StoryText variant="overline" tone="muted">
                  {t(`stat.${name}`)}
                </StoryText>
                <View className="flex-row items-baseline gap-1">
                  <StoryText variant="number">{value}</StoryText>
                  <StoryText variant="captionStrong" tone="muted">
                    {unit}
                  </StoryText>
                </View>
              </View>
            ),
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <BrandMark size={24} color={FIXED_COLORS.accent} />
          <StoryText variant="titleSmall" tone="link" style={{ fontSize: 20, lineHeight: 24 }}>
            {t("share.brand")}
          </StoryText>
        </View>
      </View>
    </ThemeScope>
  );
}
