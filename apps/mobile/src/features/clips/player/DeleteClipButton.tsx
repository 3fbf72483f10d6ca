import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../../account/AccountContext";
import { callApi } from "../../../api/client";
import { describeError } from "../../../api/describeError";
import { ConfirmDialog, IconButton, showToast } from "../../../components";
import { invalidateClipLists } from "../queries";
import { updateUpload } from "../upload/uploadRepository";

export function DeleteClipButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(["clips", "shared"]);
  const navigation = useNavigation();
  const { api, database, queryClient } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: async () => {
      await callApi(api.DELETE("/clips/{id}", { params: { path: { id } } }));
      // A clip can be public before the queue has seen it finish, and then it still has a row.
      await updateUpload(database, id, { state: "cancelled" });
      await invalidateClipLists(queryClient);
    },
    onSuccess: () => {
      setIsConfirming(false);
      showToast(t("player.deleted"));
      navigation.goBack();
    },
  });
  return (
    <>
      <IconButton
        icon={Trash}
        variant="overlay"
        label={t("player.delete")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("player.deleteTitle")}
        message={t("player.deleteMessage")}
        confirmLabel={t("shared:action.delete")}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
        isBusy={deletion.isPending}
        error={deletion.error && describeError(deletion.error)}
      />
    </>
  );
}
