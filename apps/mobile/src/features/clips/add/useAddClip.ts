import { useNavigation } from "@react-navigation/native";
import { formatDuration } from "@spindrift/domain";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../../account/AccountContext";
import type { Schemas } from "../../../api/types";
import { showToast } from "../../../components";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { useIsPaid } from "../../../hooks/useIsPaid";
import { useServices } from "../../../services/ServicesContext";
import type { Services } from "../../../services/services";
import { showUpgradePrompt } from "../../subscription";
import { isTooLong } from "../limits";
import { useClipUsage } from "../queries";
import { type ClipDraft, queueUpload } from "../upload/staging";

type AddClip = {
  draft: ClipDraft | null;
  /** In the rider's words. */
  problem: string | null;
  /** Undefined for a member, and while the server has not answered. */
  freeUsage: Schemas["ClipUsage"] | undefined;
  isAtLimit: boolean;
  isPicking: boolean;
  isPosting: boolean;
  pickVideo: () => void;
  postClip: () => void;
};

/** The picker copies the video into the cache, and a copy can take hundreds of megabytes. */
function deleteTemporaryFiles({ media, crashReporter }: Services, uris: readonly string[]): void {
  for (const uri of uris) media.deleteTemporaryFile(uri).catch(crashReporter.reportError);
}

export function useAddClip(trickId: string): AddClip {
  const { t } = useTranslation("clips");
  const navigation = useNavigation();
  const account = useAccount();
  const services = useServices();
  const isOffline = useIsOffline();
  const isPaid = useIsPaid();
  const usage = useClipUsage().data;
  const [draft, setDraft] = useState<ClipDraft | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const postedDraft = useRef<ClipDraft | null>(null);
  const freeUsage = isPaid ? undefined : usage;
  const isAtLimit = !!freeUsage && freeUsage.clipCount >= freeUsage.freeLimit;

  useEffect(() => {
    if (isAtLimit) showUpgradePrompt("clips");
  }, [isAtLimit]);

  useEffect(
    () => () => {
      if (draft && draft !== postedDraft.current)
        deleteTemporaryFiles(services, [draft.uri, draft.thumbnailUri]);
    },
    [draft, services],
  );

  const picking = useMutation({
    mutationFn: async () => {
      const video = await services.media.pickVideo();
      if (!video) return;
      if (isTooLong(video.durationMs)) {
        deleteTemporaryFiles(services, [video.uri]);
        setProblem(
          t("add.tooLong", {
            duration: formatDuration(Math.round(video.durationMs / 1000) * 1000),
          }),
        );
        return;
      }
      const thumbnailUri = await services.media.createThumbnail(video.uri, video.durationMs / 2);
      setDraft({ ...video, thumbnailUri });
      setProblem(null);
    },
    onError: () => setProblem(t("add.unreadable")),
  });

  const posting = useMutation({
    mutationFn: (clip: ClipDraft) => {
      postedDraft.current = clip;
      return queueUpload({ account, services }, trickId, clip);
    },
    onSuccess: () => {
      showToast(t(isOffline ? "add.queuedOffline" : "add.queued"));
      navigation.goBack();
    },
    onError: (error) => {
      services.crashReporter.reportError(error);
      // Staging may have moved the picked file.
      postedDraft.current = null;
      setDraft(null);
      setProblem(t("add.stagingFailed"));
    },
  });

  return {
    draft,
    problem,
    freeUsage,
    isAtLimit,
    isPicking: picking.isPending,
    isPosting: posting.isPending || posting.isSuccess,
    pickVideo: picking.mutate,
    postClip: () => draft && posting.mutate(draft),
  };
}
