import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useThemeColors } from "../theme";
import { Button, type ButtonProps, type IconComponent } from "./Button";
import { EmptyStateCards } from "./card/EmptyStateCards";
import { Text } from "./Text";

type EmptyStateProps = {
  title: string;
  message: string;
  /** Defaults to the card fan. */
  artwork?: ReactNode;
  /** Replaces the artwork, for compact states such as "no match" or a denied permission. */
  icon?: IconComponent;
  action?: Pick<ButtonProps, "label" | "onPress" | "icon" | "isBusy" | "variant">;
};

export function EmptyState({
  title,
  message,
  artwork = <EmptyStateCards />,
  icon: Icon,
  action,
}: EmptyStateProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      {Icon ? (
        <View className="h-[72px] w-[72px] items-center justify-center rounded-full border border-border bg-surface">
          <Icon size={30} color={colors.link} />
        </View>
      ) : (
        artwork
      )}
      <Text variant="titleSmall" role="heading" className="mt-3 max-w-[300px] text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-[320px] text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-44" />}
    </View>
  );
}

type ErrorStateProps = {
  /** The cause, in the rider's words. */
  message: string;
  onRetry: () => void;
  title?: string;
  isOffline?: boolean;
  isRetrying?: boolean;
};

export function ErrorState({
  message,
  onRetry,
  title,
  isOffline = false,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      title={title ?? t(isOffline ? "offlineTitle" : "errorTitle")}
      message={message}
      action={{ label: t("action.retry"), icon: RotateCw, onPress: onRetry, isBusy: isRetrying }}
    />
  );
}
