import { usePreventRemove } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmDialog, IconButton, Screen, Text, useDiscardGuard } from "../../components";
import { useDialogWrite } from "../../hooks/useDialogWrite";
import type { RootScreenProps } from "../../navigation/params";
import { deleteSpot } from "../../repositories/spots";
import { PositionStep } from "./PositionStep";
import { SpotFields } from "./SpotFields";
import { useSpotEditor } from "./useSpotEditor";

export function SpotEditorScreen({
  navigation,
  route,
}: RootScreenProps<"SpotEditor">): ReactElement {
  const { t } = useTranslation(["spots", "shared"]);
  const editor = useSpotEditor(route.params);
  const { savedSpot, form } = editor;
  const [isMovingPin, setIsMovingPin] = useState(false);
  const { discardDialog, allowLeaving } = useDiscardGuard(editor.hasChanges && !isMovingPin);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deletion = useDialogWrite(deleteSpot, isConfirmingDeletion);

  // Going back from the map, also by Android's back button or a swipe, returns to the form.
  usePreventRemove(isMovingPin, () => setIsMovingPin(false));

  function closeEditor(): void {
    setIsConfirmingDeletion(false);
    allowLeaving();
    navigation.goBack();
  }

  if (isMovingPin || !form.position) {
    return (
      <PositionStep
        initialPosition={form.position}
        onConfirm={(position) => {
          editor.updateForm({ position });
          setIsMovingPin(false);
        }}
        onCancel={navigation.goBack}
      />
    );
  }

  return (
    <Screen
      title={t(savedSpot ? "editor.editTitle" : "editor.newTitle")}
      onBack={navigation.goBack}
      actions={
        savedSpot && (
          <IconButton
            icon={Trash}
            variant="danger"
            label={t("deletion.open")}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <>
          {/* The name field may have scrolled out of view. */}
          {editor.nameError && (
            <Text variant="captionStrong" tone="danger" className="text-center">
              {t("editor.checkName")}
            </Text>
          )}
          <Button
            label={t("editor.save")}
            isBusy={editor.isSaving}
            onPress={() => editor.submitForm(closeEditor)}
          />
        </>
      }
    >
      <SpotFields editor={editor} position={form.position} onMovePin={() => setIsMovingPin(true)} />
      {discardDialog}
      <ConfirmDialog
        isOpen={isConfirmingDeletion}
        title={t("deletion.title", { name: savedSpot?.name ?? "" })}
        message={t(editor.isSavedAsHome ? "deletion.homeMessage" : "deletion.message")}
        confirmLabel={t("shared:action.delete")}
        isBusy={deletion.isPending}
        error={deletion.errorMessage}
        onConfirm={() => savedSpot && deletion.mutate(savedSpot.id, { onSuccess: closeEditor })}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
