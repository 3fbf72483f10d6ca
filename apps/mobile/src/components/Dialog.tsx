import { createContext, type ReactElement, useContext, useEffect, useState } from "react";
import { Keyboard, KeyboardAvoidingView, View } from "react-native";

import { useSystemPalette } from "../theme";
import { DialogCard, type DialogCardProps } from "./DialogCard";
import { Text } from "./Text";
import { ThemedModal } from "./ThemedModal";

type DialogProps = DialogCardProps & { isOpen: boolean };

type ShowConfirmation = (confirmation: DialogCardProps | null) => void;

/**
 * A confirmation inside a dialog shares that dialog's Modal. When two nested Modals unmount
 * together, iOS dismisses only the inner one and the outer one blocks the app.
 */
const ShowConfirmationContext = createContext<ShowConfirmation | null>(null);

export function Dialog({ isOpen, ...cardProps }: DialogProps): ReactElement {
  const palette = useSystemPalette();
  const [confirmation, setConfirmation] = useState<DialogCardProps | null>(null);
  const { onClose } = confirmation ?? cardProps;
  // A nested list dialog covers the enclosing card, whose backdrop already dims the screen.
  const hasBackdrop = useContext(ShowConfirmationContext) === null || cardProps.layout !== "list";
  return (
    <ThemedModal
      isOpen={isOpen}
      palette={palette}
      onClose={onClose}
      className={hasBackdrop ? "bg-black/60" : ""}
    >
      {/* The card is invisible under a confirmation, but stays mounted to keep its state. */}
      <KeyboardAvoidingView
        aria-hidden={confirmation !== null}
        behavior="padding"
        style={{ flex: 1, opacity: confirmation ? 0 : 1 }}
      >
        <ShowConfirmationContext value={setConfirmation}>
          <DialogCard {...cardProps} />
        </ShowConfirmationContext>
      </KeyboardAvoidingView>
      {confirmation && (
        <View className="absolute inset-0">
          <DialogCard {...confirmation} />
        </View>
      )}
    </ThemedModal>
  );
}

/** Shows `card` in place of the enclosing dialog's card for as long as it is mounted. */
function NestedConfirmation({ card }: { card: DialogCardProps }): null {
  const showConfirmation = useContext(ShowConfirmationContext);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    showConfirmation?.(card);
    return () => showConfirmation?.(null);
  }, [showConfirmation, card]);
  return null;
}

type ConfirmDialogProps = Pick<
  DialogProps,
  "isOpen" | "title" | "onClose" | "cancelLabel" | "error"
> & {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  isBusy?: boolean;
};

/** The second step of a destructive action. */
export function ConfirmDialog({
  isOpen,
  message,
  confirmLabel,
  onConfirm,
  isBusy,
  ...cardProps
}: ConfirmDialogProps): ReactElement | null {
  const isNested = useContext(ShowConfirmationContext) !== null;
  const card: DialogCardProps = {
    ...cardProps,
    confirm: { label: confirmLabel, variant: "danger", onPress: onConfirm, isBusy },
    children: <Text>{message}</Text>,
  };
  if (!isNested) return <Dialog isOpen={isOpen} {...card} />;
  return isOpen ? <NestedConfirmation card={card} /> : null;
}
