import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "./Button";
import { Text } from "./Text";

type SectionHeaderProps = {
  title: string;
  detail?: string;
  action?: Pick<ButtonProps, "label" | "onPress" | "icon">;
};

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="heading" role="heading" className="flex-1">
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" tone="muted" className="max-w-[60%] text-right">
          {detail}
        </Text>
      )}
      {action && <Button {...action} variant="text" className="-my-2 -mr-2" />}
    </View>
  );
}
