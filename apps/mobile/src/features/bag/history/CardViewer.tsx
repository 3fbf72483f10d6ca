import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  Button,
  CARD_ASPECT_RATIO,
  IconButton,
  LightStatusBar,
  ThemedModal,
  TrickCard,
} from "../../../components";
import { useServices } from "../../../services/ServicesContext";
import type { BagCard } from "../bagCards";
import { FlipCard } from "../FlipCard";
import { CardHistory } from "./CardHistory";

const MAX_CARD_WIDTH = 320;
/** The close button, the action row and their margins. */
const CONTROLS_HEIGHT = 170;

type CardViewerProps = {
  card: BagCard;
  onOpenTrick: (trickId: string) => void;
  onClose: () => void;
};

export function CardViewer({ card, onOpenTrick, onClose }: CardViewerProps): ReactElement {
  const { t } = useTranslation(["bag", "shared"]);
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [isFlipped, setIsFlipped] = useState(false);
  const angleDeg = useSharedValue(0);

  const availableHeight = window.height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const width = Math.min(MAX_CARD_WIDTH, window.width - 56, availableHeight / CARD_ASPECT_RATIO);

  function flipCard(): void {
    haptics.play("selection");
    angleDeg.set(withTiming(isFlipped ? 0 : 180, { duration: 450 }));
    setIsFlipped(!isFlipped);
  }

  return (
    <ThemedModal isOpen palette="dark" onClose={onClose} className="bg-background">
      <LightStatusBar />
      <View
        className="flex-1 px-4"
        style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 16 }}
      >
        <View className="items-end">
          <IconButton icon={X} label={t("shared:action.close")} onPress={onClose} />
        </View>
        <View className="flex-1 items-center justify-center">
          {/* Screen readers read the faces and use the button below. */}
          <Pressable accessible={false} tabIndex={-1} onPress={flipCard}>
            <FlipCard
              angleDeg={angleDeg}
              activeFace={isFlipped ? "back" : "front"}
              front={
                <TrickCard
                  trick={card.trick}
                  state={card.entry.state}
                  width={width}
                  hasMovingSheen
                />
              }
              back={<CardHistory card={card} width={width} />}
            />
          </Pressable>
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
