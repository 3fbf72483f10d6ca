import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { create } from "zustand";

import { type PaletteName, ThemeScope } from "../theme";

const useOpenModalCount = create<number>(() => 0);

/** A Modal is a native window of its own, so it covers every overlay of the app's window. */
export function useIsModalOpen(): boolean {
  return useOpenModalCount((count) => count > 0);
}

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

  useLayoutEffect(() => {
    if (!isOpen) return;
    useOpenModalCount.setState((count) => count + 1);
    return () => useOpenModalCount.setState((count) => count - 1);
  }, [isOpen]);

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
      </ThemeScope>
    </Modal>
  );
}
