import { useMutation } from "@tanstack/react-query";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../../account/AccountContext";
import { callApi } from "../../../api/client";
import { describeError } from "../../../api/describeError";
import { Panel, SwitchRow, showToast } from "../../../components";
import { type Crew, updateCachedCrew } from "../crewList";

export function MuteRow({ crew }: { crew: Crew }): ReactElement {
  const { t } = useTranslation("crews");
  const { api, queryClient } = useAccount();
  const mute = useMutation({
    mutationFn: (isMuted: boolean) => {
      const request = { params: { path: { crewId: crew.id } }, body: { isMuted } };
      return callApi(api.PATCH("/crews/{crewId}/membership", request));
    },
    onSuccess: (_, isMuted) => updateCachedCrew(queryClient, crew.id, () => ({ isMuted })),
    onError: (error) => showToast(describeError(error), { kind: "error" }),
  });
  return (
    <Panel padding="rows">
      <SwitchRow
        icon={BellOff}
        title={t("members.mute")}
        subtitle={t("members.muteDetail")}
        value={mute.isPending ? mute.variables : crew.isMuted}
        onChange={(isMuted) => mute.mutate(isMuted)}
      />
    </Panel>
  );
}
