import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { Pressable, Switch, View } from "react-native";

import { useThemeColors } from "../theme";
import type { IconComponent } from "./Button";
import { Text } from "./Text";

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  /** Replaces the chevron and belongs to the row's touch target. */
  trailing?: ReactNode;
  /** Controls with their own touch targets, after the row. */
  actions?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  accessibilityLabel?: string;
};

const CONTENT_CLASSES = "min-h-[52px] flex-1 flex-row items-center gap-3 py-2";

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  value,
  trailing,
  actions,
  onPress,
  isDestructive = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const colors = useThemeColors();
  const content = (
    <>
      {Icon && <Icon size={20} color={isDestructive ? colors.danger : colors.text} />}
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" tone={isDestructive ? "danger" : "default"} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text tone="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      )}
      {trailing ?? (onPress && !actions && <ChevronRight size={20} color={colors.textMuted} />)}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          className={`${CONTENT_CLASSES} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {actions}
    </View>
  );
}

type SwitchRowProps = Pick<ListRowProps, "title" | "subtitle" | "icon"> & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  return (
    <ListRow
      {...rowProps}
      actions={
        <Switch
          accessible
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{ false: colors.borderStrong, true: colors.progress }}
          ios_backgroundColor={colors.borderStrong}
          thumbColor={colors.white}
        />
      }
    />
  );
}
