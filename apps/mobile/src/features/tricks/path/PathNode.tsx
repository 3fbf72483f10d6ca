import type { Trick, TrickState } from "@spindrift/domain";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text, TrickCard, TrickStateMark } from "../../../components";
import { useThemeColors } from "../../../theme";

/** A touch target's height. A caption of more than two lines is taller. */
export const MIN_CAPTION_HEIGHT = 48;

type PathNodeProps = {
  trick: Trick;
  state: TrickState;
  cardWidth: number;
  isFocused: boolean;
  isOnGoalPath: boolean;
  /** The missing prerequisites in other sets. The caption links to the first. */
  blockers: Trick[];
  onOpen: (trick: Trick) => void;
  onFocus: (trick: Trick) => void;
  onCaptionLayout: (height: number) => void;
};

export function PathNode({
  trick,
  state,
  cardWidth,
  isFocused,
  isOnGoalPath,
  blockers: [blocker, ...otherBlockers],
  onOpen,
  onFocus,
  onCaptionLayout,
}: PathNodeProps): ReactElement {
  const { t } = useTranslation("tricks");
  const colors = useThemeColors();
  const isAvailable = state === "available";
  return (
    <View className="items-center">
      <View>
        {(isAvailable || isFocused) && (
          <View
            className={`absolute -inset-1 rounded-[13px] ${isFocused ? "bg-text" : "bg-progress"}`}
          />
        )}
        <TrickCard trick={trick} state={state} width={cardWidth} onPress={() => onOpen(trick)} />
        {isOnGoalPath && (
          <View
            accessible
            role="img"
            aria-label={t("path.onGoalPath")}
            className="pointer-events-none absolute -bottom-2 -right-2 h-6 w-6 items-center justify-center rounded-full border-2 border-background bg-primary"
          >
            <Flag size={11} color={colors.onPrimary} fill={colors.onPrimary} />
          </View>
        )}
      </View>
      {/* The card's own label already names its state. */}
      <View aria-hidden className="pointer-events-none absolute -top-3.5">
        <TrickStateMark state={state} />
      </View>
      {blocker && (
        <Pressable
          role="link"
          onPress={() => onFocus(blocker)}
          onLayout={({ nativeEvent }) => onCaptionLayout(nativeEvent.layout.height)}
          className="justify-center self-stretch p-1 active:opacity-60"
          style={{ minHeight: MIN_CAPTION_HEIGHT }}
        >
          <Text
            variant="captionStrong"
            tone="link"
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {otherBlockers.length > 0
              ? t("path.needsSeveral", { name: blocker.name, count: otherBlockers.length })
              : t("path.needs", { name: blocker.name })}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
