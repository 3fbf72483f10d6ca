import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../account/AccountContext";
import { callApi } from "../../api/client";
import { describeError } from "../../api/describeError";
import { ConfirmDialog, showToast } from "../../components";
import { useBlockedRiders } from "./useBlockedRiders";

type Rider = { userId: string; displayName: string };
type BlockRequest = Rider & { action: "block" | "unblock" };

type BlockControls = {
  isBlocked: (userId: string) => boolean;
  /** Asks whether to block the rider, or to unblock one who is blocked. */
  toggleBlock: (rider: Rider) => void;
  /** The screen must render this element. */
  blockDialog: ReactElement | null;
};

export function useBlockRider(): BlockControls {
  const { t } = useTranslation("moderation");
  const { api, queryClient } = useAccount();
  const blockedRiders = useBlockedRiders().data ?? [];
  const [request, setRequest] = useState<BlockRequest | null>(null);
  const change = useMutation({
    mutationFn: async ({ action, userId }: BlockRequest) => {
      const options = { params: { path: { userId } } };
      await callApi(
        action === "block"
          ? api.PUT("/blocks/{userId}", options)
          : api.DELETE("/blocks/{userId}", options),
      );
      // The server filters chat, crews, clips and profiles by the block.
      await queryClient.invalidateQueries();
    },
    onSuccess: (_, { action, displayName }) => {
      showToast(t(`${action}.done`, { name: displayName }));
      setRequest(null);
    },
  });

  function isBlocked(userId: string): boolean {
    return blockedRiders.some((rider) => rider.userId === userId);
  }

  return {
    isBlocked,
    toggleBlock: ({ userId, displayName }) => {
      change.reset();
      setRequest({ userId, displayName, action: isBlocked(userId) ? "unblock" : "block" });
    },
    blockDialog: request && (
      <ConfirmDialog
        isOpen
        title={t(`${request.action}.title`, { name: request.displayName })}
        message={t(`${request.action}.message`)}
        confirmLabel={t(`${request.action}.confirm`)}
        onConfirm={() => change.mutate(request)}
        onClose={() => setRequest(null)}
        isBusy={change.isPending}
        error={change.error && describeError(change.error)}
      />
    ),
  };
}
