import { MAX_SESSION_NAME_LENGTH, type Session, sessionNameSchema } from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog, DiscardDialog, TextField } from "../../../components";
import { useDialogWrite } from "../../../hooks/useDialogWrite";
import { updateSession } from "../../../repositories/sessions";
import { SpotChips } from "../SpotChips";
import { getSessionTitle } from "../sessionText";

type SessionDetailsDialogProps = { session: Session; onClose: () => void };

export function SessionDetailsDialog({
  session,
  onClose,
}: SessionDetailsDialogProps): ReactElement {
  const { t } = useTranslation(["sessions", "shared"]);
  const [typedName, setTypedName] = useState(session.name);
  const [spotId, setSpotId] = useState(session.spotId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // Only changed fields are sent, so that an edit on another phone to the other field survives.
  const update = useDialogWrite((database, name: string) =>
    updateSession(database, session.id, {
      ...(name !== session.name && { name }),
      ...(spotId !== session.spotId && { spotId }),
    }),
  );
  const parsedName = sessionNameSchema.safeParse(typedName);
  const hasChanges = parsedName.data !== session.name || spotId !== session.spotId;

  function saveChanges(): void {
    if (!parsedName.success) return;
    if (hasChanges) update.mutate(parsedName.data, { onSuccess: onClose });
    else onClose();
  }

  return (
    <Dialog
      isOpen
      title={t("details.title")}
      onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      error={update.errorMessage}
      confirm={{
        label: t("shared:action.save"),
        isBusy: update.isPending,
        isDisabled: !parsedName.success,
        onPress: saveChanges,
      }}
    >
      <TextField
        label={t("details.name")}
        placeholder={getSessionTitle({ ...session, name: "" })}
        value={typedName}
        onChangeText={setTypedName}
        onSubmitEditing={saveChanges}
        error={
          parsedName.success ? null : t("details.nameTooLong", { limit: MAX_SESSION_NAME_LENGTH })
        }
        enterKeyHint="done"
        autoFocus
      />
      <SpotChips spotId={spotId} onChange={setSpotId} />
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onKeep={() => setIsConfirmingDiscard(false)}
      />
    </Dialog>
  );
}
