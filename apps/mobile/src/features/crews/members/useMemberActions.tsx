import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../../account/AccountContext";
import { callApi } from "../../../api/client";
import { describeError } from "../../../api/describeError";
import type { Schemas } from "../../../api/types";
import { ConfirmDialog } from "../../../components";
import { CREWS_KEY, type Crew } from "../crewList";

export type Member = Schemas["CrewMember"];

type Action = {
  kind: "remove" | "leave" | "delete";
  name: string;
  message: string;
  sendRequest: () => Promise<{ data?: unknown }>;
};

type MemberActions = {
  askToRemove: (member: Member) => void;
  askToLeave: () => void;
  askToDelete: () => void;
  confirmDialog: ReactElement | null;
};

/** `onExit` is called once the rider has left or deleted the crew. */
export function useMemberActions(crew: Crew, members: Member[], onExit: () => void): MemberActions {
  const { t } = useTranslation("crews");
  const { api, queryClient, userId } = useAccount();
  const [action, setAction] = useState<Action | null>(null);
  const crewId = crew.id;
  const request = useMutation({
    mutationFn: ({ sendRequest }: Action) => callApi(sendRequest()),
    onSuccess: (_, { kind }) => {
      setAction(null);
      if (kind !== "remove") onExit();
      void queryClient.invalidateQueries({ queryKey: CREWS_KEY });
    },
  });

  function requestConfirmation(nextAction: Action): void {
    request.reset();
    setAction(nextAction);
  }

  function deleteMember(memberId: string): ReturnType<Action["sendRequest"]> {
    const params = { path: { crewId, userId: memberId } };
    return api.DELETE("/crews/{crewId}/members/{userId}", { params });
  }

  function getLeaveMessage(): string {
    if (crew.ownerId !== userId) return t("members.leave.message");
    const successor = members.find((member) => member.userId !== userId);
    return successor
      ? t("members.leave.ownerMessage", { name: successor.displayName })
      : t("members.leave.lastMessage");
  }

  return {
    askToRemove: (member) =>
      requestConfirmation({
        kind: "remove",
        name: member.displayName,
        message: t("members.remove.message"),
        sendRequest: () => deleteMember(member.userId),
      }),
    askToLeave: () =>
      requestConfirmation({
        kind: "leave",
        name: crew.name,
        message: getLeaveMessage(),
        sendRequest: () => deleteMember(userId),
      }),
    askToDelete: () =>
      requestConfirmation({
        kind: "delete",
        name: crew.name,
        message: t("members.delete.message"),
        sendRequest: () => api.DELETE("/crews/{crewId}", { params: { path: { crewId } } }),
      }),
    confirmDialog: action && (
      <ConfirmDialog
        isOpen
        title={t(`members.${action.kind}.title`, { name: action.name })}
        message={action.message}
        confirmLabel={t(`members.${action.kind}.confirm`)}
        onConfirm={() => request.mutate(action)}
        onClose={() => setAction(null)}
        isBusy={request.isPending}
        error={request.error && describeError(request.error)}
      />
    ),
  };
}
