import { parseDisplayName } from "@spindrift/domain";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../../account/AccountContext";
import { callApi } from "../../../api/client";
import { Dialog, DiscardDialog, TextField } from "../../../components";
import { useServices } from "../../../services/ServicesContext";
import { CREW_LIST_KEY } from "../crewList";
import { describeCrewError } from "../crewText";

type CreateCrewDialogProps = { onCreated: (crewId: string) => void; onClose: () => void };

/** It is open while mounted. A retry keeps the id, so a lost response creates no second crew. */
export function CreateCrewDialog({ onCreated, onClose }: CreateCrewDialogProps): ReactElement {
  const { t } = useTranslation("crews");
  const { api, queryClient } = useAccount();
  const [crewId] = useState(useServices().createId);
  const [text, setText] = useState("");
  const [error, setError] = useState<string | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const create = useMutation({
    mutationFn: (name: string) =>
      callApi(api.PUT("/crews/{crewId}", { params: { path: { crewId } }, body: { name } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CREW_LIST_KEY }),
    onError: (cause) => setError(describeCrewError(cause)),
  });

  function submitName(): void {
    // A crew's name has the same rules as a rider's.
    const name = parseDisplayName(text);
    setError(name ? null : t("create.invalidName"));
    if (name) create.mutate(name, { onSuccess: () => onCreated(crewId) });
  }

  return (
    <Dialog
      isOpen
      title={t("create.title")}
      onClose={() => (text.trim() ? setIsDiscarding(true) : onClose())}
      confirm={{ label: t("create.confirm"), onPress: submitName, isBusy: create.isPending }}
    >
      <TextField
        label={t("create.name")}
        placeholder={t("create.placeholder")}
        hint={t("create.hint")}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <DiscardDialog
        isOpen={isDiscarding}
        onDiscard={onClose}
        onKeep={() => setIsDiscarding(false)}
      />
    </Dialog>
  );
}
