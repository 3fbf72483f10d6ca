import { useIsFocused } from "@react-navigation/native";
import VideoOff from "lucide-react-native/icons/video-off";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAccount } from "../../../account/AccountContext";
import { getErrorCode } from "../../../api/apiError";
import { EmptyState, IconButton, LightStatusBar, QueryPlaceholder } from "../../../components";
import type { RootScreenProps } from "../../../navigation/params";
import { ThemeScope } from "../../../theme";
import { ModerationButton } from "../../moderation";
import { type Clip, invalidateClipLists, usePlayableClip } from "../queries";
import { ClipCaption } from "./ClipCaption";
import { ClipSpinner, ClipVideo } from "./ClipVideo";
import { DeleteClipButton } from "./DeleteClipButton";

function ClipAction({ clip }: { clip: Clip }): ReactElement {
  const { userId } = useAccount();
  if (clip.userId === userId) return <DeleteClipButton id={clip.id} />;
  return <ModerationButton targetType="clip" targetId={clip.id} rider={clip} />;
}

export function ClipPlayerScreen({
  route,
  navigation,
}: RootScreenProps<"ClipPlayer">): ReactElement {
  const { t } = useTranslation(["clips", "shared"]);
  const insets = useSafeAreaInsets();
  const { queryClient } = useAccount();
  const query = usePlayableClip(route.params.clipId, useIsFocused());
  const isRemoved = getErrorCode(query.error) === "not_found";
  const clip = isRemoved ? undefined : query.data;

  useEffect(() => {
    if (isRemoved) void invalidateClipLists(queryClient);
  }, [isRemoved, queryClient]);

  return (
    <ThemeScope
      palette="dark"
      className="flex-1 bg-black"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <LightStatusBar />
      <View className="flex-row justify-between px-4 py-2">
        <IconButton
          icon={X}
          variant="overlay"
          label={t("shared:action.close")}
          onPress={navigation.goBack}
        />
        {clip && <ClipAction clip={clip} />}
      </View>
      {clip && (
        <>
          <ClipVideo clip={clip} />
          <ClipCaption clip={clip} />
        </>
      )}
      {isRemoved && (
        <EmptyState
          icon={VideoOff}
          title={t("player.removedTitle")}
          message={t("player.removedMessage")}
          action={{ label: t("shared:action.back"), onPress: navigation.goBack }}
        />
      )}
      {!clip && !isRemoved && (
        <QueryPlaceholder query={query}>
          <View className="flex-1">
            <ClipSpinner />
          </View>
        </QueryPlaceholder>
      )}
    </ThemeScope>
  );
}
