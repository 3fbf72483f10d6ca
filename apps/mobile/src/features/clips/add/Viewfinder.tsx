import type { Trick } from "@spindrift/domain";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { CardArt, Text } from "../../../components";
import { describeSportAndBand } from "../../../i18n/details";
import { FIXED_COLORS, ThemeScope } from "../../../theme";
import { MAX_DURATION_S } from "../limits";
import { DurationPill } from "../list/ClipTile";
import type { ClipDraft } from "../upload/staging";

const BACKDROP_BLUR_RADIUS = 30;
const SCRIM_COLORS = [`${FIXED_COLORS.ink}00`, `${FIXED_COLORS.ink}D9`, FIXED_COLORS.ink] as const;
const CORNER_CLASSES = [
  "left-3 top-3 rounded-tl-xl border-l-[3px] border-t-[3px]",
  "right-3 top-3 rounded-tr-xl border-r-[3px] border-t-[3px]",
  "bottom-3 left-3 rounded-bl-xl border-b-[3px] border-l-[3px]",
  "bottom-3 right-3 rounded-br-xl border-b-[3px] border-r-[3px]",
];

type FrameProps = { trick: Trick; picture: ReactNode; children?: ReactNode };

/** `picture` fills the frame, and `children` follow the trick's name. */
function Frame({ trick, picture, children }: FrameProps): ReactElement {
  return (
    <ThemeScope palette="hero" className="grow justify-end overflow-hidden rounded-panel bg-ink">
      <View className="absolute inset-0">{picture}</View>
      <View className="mt-20 gap-0.5 px-7 pb-7 pt-14">
        <LinearGradient
          colors={SCRIM_COLORS}
          locations={[0, 0.3, 1]}
          style={StyleSheet.absoluteFill}
        />
        <Text variant="overline" tone="muted">
          {describeSportAndBand(trick)}
        </Text>
        <Text variant="titleSmall">{trick.name}</Text>
        {children}
      </View>
      {CORNER_CLASSES.map((classes) => (
        <View key={classes} className={`absolute h-7 w-7 border-white ${classes}`} />
      ))}
    </ThemeScope>
  );
}

export function DraftViewfinder({
  trick,
  draft,
}: {
  trick: Trick;
  draft: ClipDraft;
}): ReactElement {
  const { t } = useTranslation("clips");
  const source = { uri: draft.thumbnailUri };
  return (
    <View
      accessible
      role="img"
      aria-label={t("add.preview", { name: trick.name })}
      className="grow"
    >
      <Frame
        trick={trick}
        picture={
          <>
            <Image
              source={source}
              blurRadius={BACKDROP_BLUR_RADIUS}
              style={[StyleSheet.absoluteFill, { opacity: 0.5 }]}
            />
            <Image source={source} contentFit="contain" style={StyleSheet.absoluteFill} />
            <View className="items-end p-6">
              <DurationPill durationMs={draft.durationMs} />
            </View>
          </>
        }
      />
    </View>
  );
}

type EmptyViewfinderProps = { trick: Trick; isDisabled: boolean; onPress: () => void };

/** The trick's artwork stands in for the video until the rider has chosen one. */
export function EmptyViewfinder({
  trick,
  isDisabled,
  onPress,
}: EmptyViewfinderProps): ReactElement {
  const { t } = useTranslation("clips");
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className="grow active:opacity-80"
    >
      <Frame trick={trick} picture={<CardArt trick={trick} />}>
        <Text variant="label" tone="muted">
          {t("add.prompt", { maxDurationS: MAX_DURATION_S })}
        </Text>
      </Frame>
    </Pressable>
  );
}
