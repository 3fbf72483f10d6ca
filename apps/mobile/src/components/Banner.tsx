import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useThemeColors } from "../theme";
import { Button, type ButtonProps, type IconComponent } from "./Button";
import { Text } from "./Text";

const STYLES = {
  info: { className: "border-border bg-surface", icon: Info, iconColor: "link" },
  offline: { className: "border-border bg-surface", icon: CloudOff, iconColor: "text" },
  warning: {
    className: "border-marginal/60 bg-marginal/15",
    icon: TriangleAlert,
    iconColor: "warning",
  },
  error: { className: "border-danger/40 bg-danger/10", icon: CircleAlert, iconColor: "danger" },
} as const;

type BannerProps = {
  kind: keyof typeof STYLES;
  message: string;
  icon?: IconComponent;
  action?: Pick<ButtonProps, "label" | "onPress" | "isBusy">;
};

export function Banner({ kind, message, icon, action }: BannerProps): ReactElement {
  const colors = useThemeColors();
  const style = STYLES[kind];
  const Icon = icon ?? style.icon;
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2.5 rounded-panel border px-3.5 ${style.className}`}
    >
      <Icon size={18} color={colors[style.iconColor]} />
      {/* The action moves below the message when the two do not fit side by side. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2.5">
        <Text
          variant="label"
          role={kind === "error" ? "alert" : undefined}
          aria-live="polite"
          className="shrink grow basis-[160px] py-2.5"
        >
          {message}
        </Text>
        {action && <Button {...action} variant="text" className="-mr-1" />}
      </View>
    </View>
  );
}
