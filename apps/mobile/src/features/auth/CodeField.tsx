import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Text } from "../../components";
import { CODE_LENGTH } from "./signInInput";

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

// iOS delivers no touch, and so no Paste menu, to a view with an opacity under 0.01.
const INPUT_STYLE = [StyleSheet.absoluteFill, { opacity: 0.02, color: "transparent" }];

type CodeFieldProps = {
  label: string;
  code: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
};

/** One real input over six boxes, so that paste, autofill and screen readers see a single field. */
export function CodeField({ label, code, hasError, onChangeText }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  function getBorderClasses(index: number): string {
    const color = hasError
      ? "border-danger"
      : index === activeIndex
        ? "border-link"
        : "border-border-strong";
    return `${color} ${index === activeIndex ? "border-2" : "border"}`;
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            className={`h-16 flex-1 items-center justify-center rounded-2xl bg-surface ${getBorderClasses(index)}`}
          >
            <Text variant="numberMedium">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={INPUT_STYLE}
      />
    </View>
  );
}
