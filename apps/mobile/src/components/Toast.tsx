import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { FIXED_COLORS, ThemeScope } from "../theme";
import { Button } from "./Button";
import { Text } from "./Text";

type ToastOptions = { kind?: "success" | "error"; action?: { label: string; onPress: () => void } };

type Toast = ToastOptions & { message: string };

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. An open Dialog covers it, so a Dialog shows its errors inline. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.kind === "error" || toast.action !== undefined;
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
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
