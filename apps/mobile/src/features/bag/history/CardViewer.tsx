import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  Button,
  CARD_ASPECT_RATIO,
  IconButton,
  LightStatusBar,
  Text,
  ThemedModal,
} from "../../../components";
import { useServices } from "../../../services/ServicesContext";
import { FIXED_COLORS, SPORT_COLORS } from "../../../theme";
import type { BagCard } from "../bagCards";
import { Rays } from "../Rays";
import { ViewerCaption } from "./ViewerCaption";
import { ViewerCard } from "./ViewerCard";

const MAX_CARD_WIDTH = 320;
/** Leaves the edges of the neighbouring cards on screen. */
const CARD_WINDOW_RATIO = 0.77;
/** The rows above and below the card, with their margins. */
const CONTROLS_HEIGHT = 206;

type CardViewerProps = {
  cards: readonly BagCard[];
  initialIndex: number;
  onOpenTrick: (trickId: string) => void;
  onClose: () => void;
};

/** Pages through `cards`, one at a time. */
export function CardViewer({
  cards,
  initialIndex,
  onOpenTrick,
  onClose,
}: CardViewerProps): ReactElement | null {
  const { t } = useTranslation(["bag", "shared"]);
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<BagCard>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [flippedIndex, setFlippedIndex] = useState<number | null>(null);

  const availableHeight = window.height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const width = Math.floor(
    Math.min(MAX_CARD_WIDTH, window.width * CARD_WINDOW_RATIO, availableHeight / CARD_ASPECT_RATIO),
  );
  const isFlipped = flippedIndex === currentIndex;
  const lastIndex = cards.length - 1;
  const card = cards[currentIndex];
  if (!card) return null;

  function flipCard(): void {
    haptics.play("selection");
    setFlippedIndex(isFlipped ? null : currentIndex);
  }

  function scrollToCard(index: number): void {
    listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  function selectCardAt(scrollX: number): void {
    setCurrentIndex(Math.max(0, Math.min(lastIndex, Math.round(scrollX / width))));
  }

  const isGold = card.entry.state === "mastered";
  return (
    <ThemedModal isOpen palette="dark" onClose={onClose} className="overflow-hidden bg-background">
      <LightStatusBar />
      <Rays color={isGold ? FIXED_COLORS.gold : SPORT_COLORS[card.trick.sport].light} />
      <View
        className="flex-row items-center justify-between px-4"
        style={{ paddingTop: insets.top + 8 }}
      >
        <Text variant="numberSmall">
          {t("viewer.position", { number: currentIndex + 1, count: cards.length })}
        </Text>
        <IconButton icon={X} label={t("shared:action.close")} onPress={onClose} />
      </View>
      <FlatList
        ref={listRef}
        testID="card-pager"
        data={cards}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width}
        decelerationRate="fast"
        disableIntervalMomentum
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        keyExtractor={({ trick }) => trick.id}
        onScroll={({ nativeEvent }) => selectCardAt(nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
        style={{ flex: 1 }}
        contentContainerStyle={{
          alignItems: "center",
          paddingHorizontal: (window.width - width) / 2,
        }}
        renderItem={({ item, index }) => (
          <ViewerCard
            card={item}
            width={width}
            isCurrent={index === currentIndex}
            isFlipped={index === flippedIndex}
            onPress={index === currentIndex ? flipCard : () => scrollToCard(index)}
          />
        )}
      />
      <View className="gap-2.5 px-4" style={{ paddingBottom: insets.bottom + 12 }}>
        <View className="flex-row items-center gap-2">
          <IconButton
            icon={ChevronLeft}
            label={t("viewer.previous")}
            isDisabled={currentIndex === 0}
            onPress={() => scrollToCard(currentIndex - 1)}
          />
          <ViewerCaption trick={card.trick} />
          <IconButton
            icon={ChevronRight}
            label={t("viewer.next")}
            isDisabled={currentIndex === lastIndex}
            onPress={() => scrollToCard(currentIndex + 1)}
          />
        </View>
        <View className="flex-row gap-2">
          <Button
            label={t("viewer.openTrick")}
            variant="outline"
            onPress={() => onOpenTrick(card.trick.id)}
            className="flex-1"
          />
          <Button
            label={t(isFlipped ? "viewer.showFront" : "viewer.showHistory")}
            onPress={flipCard}
            className="flex-1"
          />
        </View>
      </View>
    </ThemedModal>
  );
}
