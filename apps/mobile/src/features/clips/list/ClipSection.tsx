import { StackActions, useNavigation } from "@react-navigation/native";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccount } from "../../../account/AccountContext";
import { SectionHeader, Text } from "../../../components";
import { useThemeColors } from "../../../theme";
import { type ClipSource, useClips } from "../queries";
import { ClipErrorBanner } from "./ClipErrorBanner";
import { ClipRowSkeleton, ClipTile, COLUMN_COUNT, TILE_GAP } from "./ClipTile";

const MAX_TILE_COUNT = 2 * COLUMN_COUNT;

function NoClips({ subject }: { subject: "trick" | "own" | "other" }): ReactElement {
  const { t } = useTranslation("clips");
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-3 rounded-panel border border-dashed border-border-strong p-4">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-progress/10">
        <Clapperboard size={22} color={colors.link} />
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong">{t("list.emptyTitle")}</Text>
        <Text variant="caption" tone="muted">
          {t(`list.empty.${subject}`)}
        </Text>
      </View>
    </View>
  );
}

/** The newest clips of a trick or a rider. */
export function ClipSection({ source }: { source: ClipSource }): ReactElement {
  const { t } = useTranslation("clips");
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { data: clips, error, isFetching, refetch } = useClips(source);
  const riderSubject = "userId" in source && source.userId === userId ? "own" : "other";
  const seeAllAction = {
    label: t("list.seeAll"),
    onPress: () => navigation.dispatch(StackActions.push("ClipGallery", source)),
  };

  return (
    <View className="mt-1 gap-2">
      <SectionHeader
        title={t("list.title")}
        action={clips && clips.length > MAX_TILE_COUNT ? seeAllAction : undefined}
      />
      {error && <ClipErrorBanner error={error} isRetrying={isFetching} onRetry={refetch} />}
      {!clips && !error && <ClipRowSkeleton />}
      {clips?.length === 0 && <NoClips subject={"trickId" in source ? "trick" : riderSubject} />}
      <View className="flex-row flex-wrap" style={{ gap: TILE_GAP }}>
        {clips?.slice(0, MAX_TILE_COUNT).map((clip) => (
          <ClipTile key={clip.id} clip={clip} source={source} />
        ))}
      </View>
    </View>
  );
}
