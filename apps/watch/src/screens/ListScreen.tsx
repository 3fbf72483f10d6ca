import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column } from "../components/Layout";
import { Pill } from "../components/Pill";
import { CursorDots } from "../components/Rim";
import { Text, Title } from "../components/Text";
import { translate } from "../i18n/i18n";
import type { NavigationState, Option } from "../navigation/screen";
import { COLORS } from "../theme/theme";
import { useSelection } from "../WatchContext";

function getHint({ id, action }: Option, { screen, inputMode }: NavigationState): string {
  if (action.type === "requestStart") return translate(`hint.${inputMode}.start`);
  if (action.type === "select") return translate(`hint.${inputMode}.pick`);
  if (screen.name === "home") return translate(`hint.${inputMode}.open`);
  const isGroup = action.type === "show" && id !== "back" && id !== "end";
  return translate(isGroup ? `hint.${inputMode}.browse` : `hint.${inputMode}.confirm`);
}

/** One option at a time, with the next one below it. */
export function ListScreen({ header }: { header?: ReactNode }): ReactElement | null {
  const selection = useSelection();
  const { options, cursor } = selection;
  const option = options[cursor];
  if (!option) return null;

  return (
    <>
      <View style={styles.header}>{header}</View>
      <Column gap={2}>
        {option.heading && (
          <Text variant="label" color={COLORS.accent}>
            {option.heading}
          </Text>
        )}
        <Title text={option.label} />
        {option.detail && <Text variant="body">{option.detail}</Text>}
        <Pill label={getHint(option, selection)} isDestructive={option.isDestructive} />
      </Column>
      <View aria-hidden style={styles.footer}>
        <Text variant="caption">{options[(cursor + 1) % options.length]?.label}</Text>
        <ChevronDown size={12} color={COLORS.textMuted} />
      </View>
      <CursorDots count={options.length} cursor={cursor} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { height: 40, alignItems: "center", justifyContent: "flex-end" },
  footer: { height: 40, alignItems: "center", paddingTop: 3, paddingHorizontal: 52 },
});
