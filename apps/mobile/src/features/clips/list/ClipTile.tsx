import { StackActions, useNavigation } from "@react-navigation/native";
import { findTrick } from "@spindrift/catalog";
import { formatDuration } from "@spindrift/domain";
import { LinearGradient } from "expo-linear-gradient";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import {
  Avatar,
  MediaImage,
  SCREEN_PADDING,
  Skeleton,
  Text,
  useIsNarrowScreen,
} from "../../../components";
import { FIXED_COLORS } from "../../../theme";
import type { Clip, ClipSource } from "../queries";

export const COLUMN_COUNT = 3;
export const TILE_GAP = 8;

const TILE_ASPECT_RATIO = 1.4;
const SCRIM_COLORS = [`${FIXED_COLORS.ink}00`, `${FIXED_COLORS.ink}E6`] as const;

function useTileSize(): { width: number; height: number } {
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const width = Math.floor((rowWidth - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT);
  return { width, height: Math.round(width * TILE_ASPECT_RATIO) };
}

export function DurationPill({ durationMs }: { durationMs: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-ink/75 px-2 py-0.5">
      <Play size={10} color={FIXED_COLORS.white} fill={FIXED_COLORS.white} />
      <Text variant="captionStrong" tone="white">
        {formatDuration(durationMs)}
      </Text>
    </View>
  );
}

/** A trick's tiles name the rider, and a rider's tiles name the trick. */
export function ClipTile({ clip, source }: { clip: Clip; source: ClipSource }): ReactElement {
  const { t } = useTranslation("clips");
  const navigation = useNavigation();
  const trickName = findTrick(clip.trickId)?.name ?? t("unknownTrick");
  const showsRider = "trickId" in source;
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Pressable
      role="button"
      aria-label={t("list.play", { trickName, riderName: clip.displayName })}
      onPress={() => navigation.dispatch(StackActions.push("ClipPlayer", { clipId: clip.id }))}
      className="overflow-hidden rounded-2xl bg-border active:opacity-70"
      style={useTileSize()}
    >
      <MediaImage url={clip.posterUrl} />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={[0.5, 0.95]}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 items-end justify-between p-2">
        <DurationPill durationMs={clip.durationS * 1000} />
        <View className="flex-row items-center gap-1.5 self-stretch">
          {showsRider && !isNarrowScreen && (
            <Avatar name={clip.displayName} url={clip.avatarUrl} size={22} />
          )}
          <Text
            variant="captionStrong"
            tone="white"
            numberOfLines={showsRider ? 1 : 2}
            className="flex-1"
          >
            {showsRider ? clip.displayName : trickName}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

export function ClipRowSkeleton(): ReactElement {
  const { t } = useTranslation();
  const size = useTileSize();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      className="flex-row justify-between"
    >
      <Skeleton {...size} radius={16} />
      <Skeleton {...size} radius={16} />
      <Skeleton {...size} radius={16} />
    </View>
  );
}
