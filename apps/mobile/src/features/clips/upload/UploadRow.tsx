import { findTrick } from "@spindrift/catalog";
import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAccount } from "../../../account/AccountContext";
import {
  ConfirmDialog,
  ErrorText,
  IconButton,
  Panel,
  ProgressBar,
  Text,
} from "../../../components";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import { useServices } from "../../../services/ServicesContext";
import { useUploadProgress } from "./UploadQueue";
import {
  type ClipUpload,
  getThumbnailFileName,
  type UploadFailure,
  updateUpload,
} from "./uploadRepository";

const RETRYABLE_FAILURES: readonly UploadFailure[] = [
  "free_limit_reached",
  "subscription_required",
  "compression_failed",
  "refused",
];

function StagedThumbnail({ id }: { id: string }): ReactElement {
  const { userId } = useAccount();
  const { staging } = useServices();
  const { data: uri } = useQuery({
    queryKey: ["stagedThumbnail", id],
    queryFn: () => staging.findUri(userId, getThumbnailFileName(id)),
    staleTime: Infinity,
  });
  return (
    <View aria-hidden className="h-16 w-12 overflow-hidden rounded-xl bg-border">
      {!!uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

function PendingStatus({ id }: { id: string }): ReactElement {
  const { t } = useTranslation("clips");
  const progress = useUploadProgress((progressById) => progressById[id]);
  const isOffline = useIsOffline();
  const phase =
    isOffline && progress?.phase !== "compressing" ? "offline" : (progress?.phase ?? "queued");
  const fraction = progress?.fraction ?? 0;
  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted">
        {t(`upload.phase.${phase}`, { percent: Math.round(fraction * 100) })}
      </Text>
      <ProgressBar fraction={fraction} label={t("upload.progress")} height={6} />
    </View>
  );
}

export function UploadRow({ upload }: { upload: ClipUpload }): ReactElement {
  const { t } = useTranslation("clips");
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, trickId, failure } = upload;
  const update = useLocalWrite<Partial<ClipUpload>>((database, changes) =>
    updateUpload(database, id, changes),
  );
  const cancelUpload = (): void => update.mutate({ state: "cancelled" });

  return (
    <Panel padding="none" className="flex-row items-center gap-3 py-2.5 pl-2.5 pr-1">
      <StagedThumbnail id={id} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {findTrick(trickId)?.name ?? t("unknownTrick")}
        </Text>
        {failure ? (
          <ErrorText message={t(`upload.failure.${failure}`)} />
        ) : (
          <PendingStatus id={id} />
        )}
      </View>
      <View className="flex-row">
        {failure && RETRYABLE_FAILURES.includes(failure) && (
          <IconButton
            icon={RotateCw}
            label={t("upload.retry")}
            onPress={() => update.mutate({ state: "pending", failure: null })}
          />
        )}
        <IconButton
          icon={X}
          variant="plain"
          label={t(failure ? "upload.discard" : "upload.cancel")}
          onPress={failure ? cancelUpload : () => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("upload.cancelTitle")}
        message={t("upload.cancelMessage")}
        confirmLabel={t("upload.cancelConfirm")}
        cancelLabel={t("upload.cancelKeep")}
        onConfirm={cancelUpload}
        onClose={() => setIsConfirming(false)}
      />
    </Panel>
  );
}
