import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./Dialog";

type DiscardDialogProps = { isOpen: boolean; onDiscard: () => void; onKeep: () => void };

/** On iOS, render it inside the Dialog that it guards: sibling modals cannot both be presented. */
export function DiscardDialog({ isOpen, onDiscard, onKeep }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}

type DiscardGuard = {
  /** The screen must render this element. */
  discardDialog: ReactElement;
  /** Disables the guard. Call it after a save, before navigating away. */
  allowLeaving: () => void;
};

/** Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    discardDialog: (
      <DiscardDialog
        isOpen={blockedAction !== null}
        onDiscard={discardChanges}
        onKeep={() => setBlockedAction(null)}
      />
    ),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
