import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { ErrorState } from "../../../components";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { useServices } from "../../../services/ServicesContext";
import { FIXED_COLORS } from "../../../theme";

type ClipVideoProps = { uri: string; accessibilityLabel: string };

/** It holds a player only while its screen has focus, because each one takes a hardware decoder. */
export function ClipVideo({ uri, accessibilityLabel }: ClipVideoProps): ReactElement {
  const { t } = useTranslation("clips");
  const { VideoPlayer } = useServices().videoPlayer;
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<"loading" | "ready" | "failed">("loading");

  if (status === "failed")
    return (
      <ErrorState
        message={t("player.failed")}
        isOffline={isOffline}
        onRetry={() => setStatus("loading")}
      />
    );
  return (
    <View className="flex-1">
      {isFocused && (
        <VideoPlayer accessibilityLabel={accessibilityLabel} uri={uri} onStatusChange={setStatus} />
      )}
      {status === "loading" && (
        <View
          className="absolute inset-0 items-center justify-center"
          style={{ pointerEvents: "none" }}
        >
          <ActivityIndicator
            size="large"
            color={FIXED_COLORS.white}
            aria-label={t("player.loading")}
          />
        </View>
      )}
    </View>
  );
}
