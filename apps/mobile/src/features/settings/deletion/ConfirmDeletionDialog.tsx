import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount, useAccountStore } from "../../../account/AccountContext";
import { getErrorCode } from "../../../api/apiError";
import { callApi } from "../../../api/client";
import { describeError } from "../../../api/describeError";
import { Banner, Dialog, Text, TextField } from "../../../components";
import { i18n } from "../../../i18n/i18n";

/** Without an answer from the API itself, the deletion may have happened or not. */
function describeFailure(error: Error): string {
  const code = getErrorCode(error);
  return code === "network" || code === "unexpected_response"
    ? i18n.t("settings:deletion.unconfirmed")
    : i18n.t("settings:deletion.failed", { cause: describeError(error) });
}

export function ConfirmDeletionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("settings");
  const { api, sync } = useAccount();
  const { eraseDeletedAccount } = useAccountStore();
  const [typedWord, setTypedWord] = useState("");
  const word = t("deletion.confirmWord");

  const deletion = useMutation({
    mutationFn: () => callApi(api.DELETE("/me")),
    onSuccess: eraseDeletedAccount,
    // If only the reply was lost, the next request gets `account_deleted` and erases the phone.
    onError: () => void sync.syncNow(),
  });

  return (
    <Dialog
      isOpen
      title={t("deletion.confirmTitle")}
      cancelLabel={t("deletion.keep")}
      onClose={() => {
        // A request that has been sent cannot be cancelled.
        if (!deletion.isPending) onClose();
      }}
      confirm={{
        label: t("deletion.confirm"),
        variant: "danger",
        isDisabled: typedWord.trim().toUpperCase() !== word,
        isBusy: deletion.isPending,
        onPress: deletion.mutate,
      }}
    >
      <Text>{t("deletion.confirmMessage")}</Text>
      <TextField
        label={t("deletion.confirmLabel", { word })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {deletion.isError && <Banner kind="error" message={describeFailure(deletion.error)} />}
    </Dialog>
  );
}
