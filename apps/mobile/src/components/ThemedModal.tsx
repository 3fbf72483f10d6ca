import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { type PaletteName, ThemeScope } from "../theme";
import { useModalId } from "./openModals";
import { ToastOutlet } from "./Toast";

type ThemedModalProps = {
  isOpen: boolean;
  palette: PaletteName;
  /** Called by Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  className: string;
  children: ReactNode;
};

/** A full-screen Modal with the colour tokens of `palette`. */
export function ThemedModal({
  isOpen,
  palette,
  onClose,
  className,
  children,
}: ThemedModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const modalId = useModalId(isOpen);

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <ThemeScope
        palette={palette}
        onAccessibilityEscape={onClose}
        className={`flex-1 ${className}`}
      >
        {children}
        <ToastOutlet modalId={modalId} />
      </ThemeScope>
    </Modal>
  );
}
