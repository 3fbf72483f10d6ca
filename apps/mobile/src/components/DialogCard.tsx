import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, type ButtonProps } from "./Button";
import { ErrorText } from "./ErrorText";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** The longer label takes width from the shorter one before it wraps. */
const FOOTER_BUTTON_CLASSES = "min-w-[34%] shrink grow";

export type DialogCardProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** `list` gives a full-height body that does not scroll, for a FlashList. */
  layout?: "scroll" | "list";
  /** Adds the footer: cancel on the left and this button on the right. */
  confirm?: Omit<ButtonProps, "className" | "size">;
  cancelLabel?: string;
  /** Replaces the cancel and confirm buttons. */
  footer?: ReactNode;
  /** Shown above the footer's buttons, where it cannot scroll out of view. */
  error?: string | null;
};

/** A dialog's card, centred over a backdrop that closes it. */
export function DialogCard({
  title,
  onClose,
  children,
  layout = "scroll",
  confirm,
  cancelLabel,
  footer,
  error,
}: DialogCardProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const footerContent =
    footer ??
    (confirm && (
      <View className="flex-row gap-2">
        <Button
          label={cancelLabel ?? t("action.cancel")}
          variant="outline"
          onPress={onClose}
          className={FOOTER_BUTTON_CLASSES}
        />
        <Button {...confirm} className={FOOTER_BUTTON_CLASSES} />
      </View>
    ));
  return (
    <View
      className="flex-1 items-center justify-center px-3"
      style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
      <View
        className={`w-full max-w-[420px] overflow-hidden rounded-[28px] border border-border bg-background ${layout === "list" ? "flex-1" : "shrink"}`}
      >
        <View className="flex-row items-center gap-2 border-b border-border py-2 pl-4 pr-2">
          <Text variant="titleSmall" role="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon={X} variant="plain" label={t("action.close")} onPress={onClose} />
        </View>
        {layout === "list" ? (
          <View className="flex-1 gap-3 px-4 pt-3">{children}</View>
        ) : (
          <ScrollView
            className="grow-0"
            contentContainerClassName="gap-3 px-4 pb-4 pt-3"
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
          >
            {children}
          </ScrollView>
        )}
        {!!footerContent && (
          <View className="gap-2 border-t border-border bg-surface px-4 py-3">
            {!!error && <ErrorText message={error} />}
            {footerContent}
          </View>
        )}
      </View>
    </View>
  );
}
