import Hourglass from "lucide-react-native/icons/hourglass";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Panel, Text } from "../../components";
import { useThemeColors } from "../../theme";

type InsightPanelProps = {
  title: string;
  /** The size or the span of the data behind the insight. */
  sample?: string;
  children: ReactNode;
};

export function InsightPanel({ title, sample, children }: InsightPanelProps): ReactElement {
  return (
    <Panel className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading" role="heading" className="shrink">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {sample}
        </Text>
      </View>
      {children}
    </Panel>
  );
}

/** What the data says, in one or two sentences. */
export function Takeaway({ text }: { text: string }): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-2.5 rounded-2xl bg-progress/10 p-3">
      <Lightbulb size={18} color={colors.link} />
      <Text variant="label" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** Replaces an insight whose data is too thin, and says what would unlock it. */
export function WithheldNote({ text }: { text: string }): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-2.5 rounded-2xl bg-background p-3">
      <Hourglass size={18} color={colors.textMuted} />
      <Text variant="label" tone="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
