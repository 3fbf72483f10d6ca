import { type CardAward, formatLocalTime } from "@spindrift/domain";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BrandMark } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { joinDetails } from "../../../i18n/details";
import { FIXED_COLORS, SPORT_COLORS, ThemeScope } from "../../../theme";
import { AwardFan, listLandedCards } from "../AwardFan";
import type { SessionContents } from "../queries";
import { type StatName, selectSessionStats } from "../sessionStats";
import { getSessionTitle } from "../sessionText";
import { StoryMap, type StoryMapContent } from "./StoryMap";
import { StoryText } from "./StoryText";
import { toPoints } from "./storyLayout";

const STAT_NAMES: StatName[] = ["distance", "topSpeed", "landed", "time", "tricks"];
const STAT_COUNT = 3;
const MAX_LARGE_TITLE_LENGTH = 30;

// In story units.
const FOOTER_HEIGHT = 128;
const CARD_ROW_HEIGHT = 140;

/** The new cards in a row below the map. */
function CardRow({ cards }: { cards: readonly CardAward[] }): ReactElement {
  const { t } = useTranslation("sessions");
  return (
    <View
      className="flex-row items-center"
      style={{ height: toPoints(CARD_ROW_HEIGHT), gap: toPoints(16) }}
    >
      <AwardFan
        cards={cards}
        cardWidth={toPoints(90)}
        overlap={toPoints(cards.length > 2 ? 28 : 8)}
      />
      <View style={{ width: toPoints(80) }}>
        <StoryText variant="titleSmall">{t("share.newCards", { count: cards.length })}</StoryText>
      </View>
    </View>
  );
}

/** Replaces the map with the new cards, else the landed tricks' cards, else the brand mark. */
function FeaturedCards({ attempts, cards: newCards }: SessionContents): ReactElement {
  const { t } = useTranslation("sessions");
  const cards = newCards.length > 0 ? newCards : listLandedCards(attempts);
  return (
    <View className="flex-1 items-center justify-center" style={{ gap: toPoints(28) }}>
      {cards.length > 0 ? (
        <AwardFan
          cards={cards}
          cardWidth={toPoints(cards.length > 2 ? 132 : 160)}
          overlap={toPoints(cards.length > 2 ? 48 : 24)}
        />
      ) : (
        <BrandMark size={toPoints(160)} color={FIXED_COLORS.white} />
      )}
      {newCards.length > 0 && (
        <StoryText variant="titleSmall">
          {t("share.newCards", { count: newCards.length })}
        </StoryText>
      )}
    </View>
  );
}

function StoryFooter({ contents }: { contents: SessionContents }): ReactElement {
  const { t } = useTranslation("sessions");
  const stats = selectSessionStats(contents, useProfile().units, STAT_NAMES, STAT_COUNT);
  return (
    <View
      className="justify-end"
      style={{ height: toPoints(FOOTER_HEIGHT), gap: toPoints(12), paddingBottom: toPoints(24) }}
    >
      <View className="flex-row">
        {stats.map(({ name, value, unit }) => (
          <View key={name} className="w-1/3">
            <StoryText variant="overline" tone="muted">
              {t(`stat.${name}`)}
            </StoryText>
            <View className="flex-row items-baseline" style={{ gap: toPoints(4) }}>
              <StoryText variant="number">{value}</StoryText>
              <StoryText variant="unit" tone="muted">
                {unit}
              </StoryText>
            </View>
          </View>
        ))}
      </View>
      <View className="flex-row items-center" style={{ gap: toPoints(8) }}>
        <BrandMark size={toPoints(24)} color={FIXED_COLORS.accent} />
        <StoryText variant="brand" tone="link">
          {t("share.brand")}
        </StoryText>
      </View>
    </View>
  );
}

type StoryImageProps = {
  contents: SessionContents;
  spotName: string | undefined;
  /** Null hides the map. */
  map: StoryMapContent | null;
  onMapReady: () => void;
};

export function StoryImage({ contents, spotName, map, onMapReady }: StoryImageProps): ReactElement {
  const { session, cards } = contents;
  const { t } = useTranslation();

  const title = getSessionTitle(session);
  const { base, deep } = SPORT_COLORS[session.sport];
  const hasNewCards = cards.length > 0;
  const date = formatLocalTime(session.startedAt, session.timeZone, "D MMM");

  return (
    <ThemeScope palette="dark" className="flex-1 overflow-hidden bg-background">
      {map ? (
        <StoryMap
          {...map}
          bottomInset={toPoints(FOOTER_HEIGHT + (hasNewCards ? CARD_ROW_HEIGHT : 0))}
          onReady={onMapReady}
        />
      ) : (
        <LinearGradient
          colors={[deep, base, FIXED_COLORS.ink]}
          locations={[0, 0.42, 0.84]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        className="flex-1"
        style={{ paddingHorizontal: toPoints(20), paddingTop: toPoints(40) }}
      >
        <View style={{ gap: toPoints(4) }}>
          <StoryText variant="overline" numberOfLines={2}>
            {joinDetails([t(`sport.${session.sport}`), spotName, date])}
          </StoryText>
          <StoryText
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? "titleSmall" : "title"}
            numberOfLines={3}
          >
            {title}
          </StoryText>
        </View>
        {map ? (
          <View className="flex-1 justify-end">{hasNewCards && <CardRow cards={cards} />}</View>
        ) : (
          <FeaturedCards {...contents} />
        )}
        <StoryFooter contents={contents} />
      </View>
    </ThemeScope>
  );
}
