import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";

import { useThemeColors } from "../theme";
import { ErrorText } from "./ErrorText";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type TextFieldProps = TextInputProps & {
  label: string;
  error?: string | null;
  hint?: string;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  hint,
  className = "",
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="captionStrong" tone="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.progress}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        {...inputProps}
        className={`rounded-2xl border bg-surface px-4 py-3 font-regular text-[17px] text-text ${inputProps.multiline ? "min-h-24" : "min-h-[54px]"} ${error ? "border-danger" : "border-border-strong focus:border-link"}`}
      />
      {!!error && <ErrorText message={error} />}
      {!error && !!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

type SearchFieldProps = {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  className?: string;
};

const MAX_SEARCH_LENGTH = 100;

export function SearchField({
  label,
  className = "",
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className={`justify-center ${className}`}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.progress}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        {...inputProps}
        className="min-h-12 rounded-full border border-border bg-surface px-11 py-2 font-regular text-[16px] text-text focus:border-link"
      />
      <View className="pointer-events-none absolute left-4">
        <Search size={18} color={colors.textMuted} />
      </View>
      {inputProps.value !== "" && (
        <View className="absolute right-0.5">
          <IconButton
            icon={X}
            variant="plain"
            label={t("action.clearSearch")}
            onPress={() => inputProps.onChangeText("")}
          />
        </View>
      )}
    </View>
  );
}
