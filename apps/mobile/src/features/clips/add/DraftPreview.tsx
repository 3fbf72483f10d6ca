import { Image } from "expo-image";
import Video from "lucide-react-native/icons/video";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { Hero, Text } from "../../../components";
import { FIXED_COLORS } from "../../../theme";
import { MAX_DURATION_S } from "../limits";
import { DurationPill } from "../list/ClipTile";
import type { ClipDraft } from "../upload/staging";

const BACKDROP_BLUR_RADIUS = 30;

export function DraftPreview({ draft }: { draft: ClipDraft }): ReactElement {
  const { t } = useTranslation("clips");
  const source = { uri: draft.thumbnailUri };
  return (
    <View
      accessible
      role="img"
      aria-label={t("add.preview")}
      className="min-h-52 grow items-end overflow-hidden rounded-panel bg-ink p-3"
    >
      <Image
        source={source}
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={[StyleSheet.absoluteFill, { opacity: 0.5 }]}
      />
      <Image source={source} contentFit="contain" style={StyleSheet.absoluteFill} />
      <DurationPill durationMs={draft.durationMs} />
    </View>
  );
}

type DraftPlaceholderProps = { isDisabled: boolean; onPress: () => void };

export function DraftPlaceholder({ isDisabled, onPress }: DraftPlaceholderProps): ReactElement {
  const { t } = useTranslation("clips");
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-52 grow active:opacity-80"
    >
      <Hero shape="panel" className="grow items-center justify-center gap-2">
        <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-accent">
          <Video size={34} color={FIXED_COLORS.ink} />
        </View>
        <Text variant="titleSmall" className="text-center">
          {t("add.promptTitle")}
        </Text>
        <Text tone="muted" className="max-w-[260px] text-center">
          {t("add.promptMessage", { maxDurationS: MAX_DURATION_S })}
        </Text>
      </Hero>
    </Pressable>
  );
}
