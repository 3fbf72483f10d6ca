import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import type { Schemas } from "../../../api/types";
import { ErrorState, MediaImage } from "../../../components";
import { useIsOffline } from "../../../hooks/useIsOffline";
import type { PlaybackStatus } from "../../../services/media";
import { useServices } from "../../../services/ServicesContext";
import { FIXED_COLORS } from "../../../theme";

type ClipVideoProps = { clip: Schemas["PlayableClip"] };

export function ClipSpinner(): ReactElement {
  const { t } = useTranslation("clips");
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{ pointerEvents: "none" }}
    >
      <ActivityIndicator size="large" color={FIXED_COLORS.white} aria-label={t("player.loading")} />
    </View>
  );
}

function Playback({ clip: { videoUrl, posterUrl, displayName } }: ClipVideoProps): ReactElement {
  const { t } = useTranslation("clips");
  const { apiUrl, videoPlayer } = useServices();
  const isOffline = useIsOffline();
  // The server signs a new `videoUrl` every half hour, and a player restarts when its URL changes.
  const [playingUrl, setPlayingUrl] = useState(videoUrl);
  const [status, setStatus] = useState<PlaybackStatus>("loading");
  const [hasStarted, setHasStarted] = useState(false);

  function restartPlayback(): void {
    setPlayingUrl(videoUrl);
    setStatus("loading");
  }

  function handleStatusChange(newStatus: PlaybackStatus): void {
    const mayHaveExpired = newStatus === "failed" && playingUrl !== videoUrl;
    if (mayHaveExpired) restartPlayback();
    else setStatus(newStatus);
    if (newStatus === "ready") setHasStarted(true);
  }

  if (status === "failed")
    return (
      <ErrorState message={t("player.failed")} isOffline={isOffline} onRetry={restartPlayback} />
    );
  return (
    <>
      <videoPlayer.VideoPlayer
        accessibilityLabel={t("player.video", { name: displayName })}
        uri={`${apiUrl}${playingUrl}`}
        onStatusChange={handleStatusChange}
      />
      {!hasStarted && (
        <View className="absolute inset-0 bg-black" style={{ pointerEvents: "none" }}>
          <View className="flex-1 opacity-60">
            <MediaImage url={posterUrl} contentFit="contain" />
          </View>
        </View>
      )}
      {status === "loading" && <ClipSpinner />}
    </>
  );
}

/** It holds a player only while its screen has focus, because each one takes a hardware decoder. */
export function ClipVideo({ clip }: ClipVideoProps): ReactElement {
  return <View className="flex-1">{useIsFocused() && <Playback clip={clip} />}</View>;
}
