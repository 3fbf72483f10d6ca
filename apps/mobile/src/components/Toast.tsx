import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { FIXED_COLORS, ThemeScope } from "../theme";
import { Button } from "./Button";
import { useOpenModalIds } from "./openModals";
import { Text } from "./Text";

type ToastOptions = { kind?: "success" | "error"; action?: { label: string; onPress: () => void } };

type Toast = ToastOptions & {
  message: string;
  /** The top Modal at the time of `showToast`; null without one. */
  modalId: string | null;
};

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. It appears over the Modal that is open, if any. */
export function showToast(message: string, options: ToastOptions = {}): void {
  const modalId = useOpenModalIds.getState().at(-1) ?? null;
  useToastStore.setState({ toast: { message, modalId, ...options } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Announces and times each toast. Mounted once, in the app's window. */
export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.kind === "error" || toast.action !== undefined;
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastOutlet modalId={null} />;
}

/** Draws the toast of the Modal `modalId`. Null is the app's window, which takes over when that Modal closes. */
export function ToastOutlet({ modalId }: { modalId: string | null }): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const targetModalId = useOpenModalIds((ids) => ids.find((id) => id === toast?.modalId) ?? null);
  const insets = useSafeAreaInsets();

  if (!toast || targetModalId !== modalId) return null;
  const { message, kind, action } = toast;
  return (
    <ThemeScope
      palette="dark"
      className="absolute inset-x-4"
      style={{ top: insets.top + 64, pointerEvents: action ? "auto" : "none" }}
    >
      <Animated.View key={message} entering={FadeInUp.duration(180)}>
        <View className="min-h-[52px] flex-row items-center gap-3 rounded-panel border border-border-strong bg-surface px-4">
          {kind === "error" ? (
            <CircleAlert size={20} color={FIXED_COLORS.bailed} />
          ) : (
            <Check size={20} color={FIXED_COLORS.landed} />
          )}
          <Text variant="label" role="alert" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <Button
              variant="text"
              label={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </ThemeScope>
  );
}
