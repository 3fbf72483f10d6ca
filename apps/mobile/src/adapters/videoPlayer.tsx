import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect, useEffectEvent } from "react";

import type { VideoPlayerProps, VideoPlayerService } from "../services/media";

const STATUSES = {
  idle: "loading",
  loading: "loading",
  readyToPlay: "ready",
  error: "failed",
} as const;

function VideoPlayer({ accessibilityLabel, uri, onStatusChange }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
  });
  useEventListener(player, "statusChange", ({ status }) => onStatusChange(STATUSES[status]));
  // A status that the player reached before the listener was added has no event.
  const reportStatus = useEffectEvent(() => onStatusChange(STATUSES[player.status]));
  useEffect(() => {
    reportStatus();
    player.play();
  }, [player]);

  return (
    <VideoView
      aria-label={accessibilityLabel}
      player={player}
      contentFit="contain"
      fullscreenOptions={{ enable: false }}
      style={{ width: "100%", height: "100%" }}
    />
  );
}

export const videoPlayerService: VideoPlayerService = { VideoPlayer };
