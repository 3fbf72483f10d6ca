import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Text } from "./Text";

type ErrorTextProps = { message: string; className?: string };

/** A form's error. It announces itself, because `role="alert"` alone is silent on a phone. */
export function ErrorText({ message, className }: ErrorTextProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text variant="captionStrong" tone="danger" role="alert" className={className}>
      {message}
    </Text>
  );
}
