import { getDeck } from "@spindrift/catalog";
import { computeTrickProgress, type TrickSet } from "@spindrift/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Panel, ProgressBar, Text } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { useThemeColors } from "../../../theme";

type SetPanelProps = { set: TrickSet; onPress: () => void };

export function SetPanel({ set, onPress }: SetPanelProps): ReactElement {
  const { t } = useTranslation("tricks");
  const colors = useThemeColors();
  const progress = computeTrickProgress(set.tricks, useBag());
  const progressLabel = t("progress", progress);
  return (
    <Panel
      padding="none"
      onPress={onPress}
      accessibilityLabel={t("path.changeSet", { set: set.name, progress: progressLabel })}
      className="flex-1 px-4 py-2.5"
    >
      <Text variant="overline" tone="muted">
        {getDeck(set.deckId).name}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text variant="bodyStrong" className="shrink">
          {set.name}
        </Text>
        <ChevronDown size={18} color={colors.link} />
      </View>
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1">
          <ProgressBar fraction={progress.fraction} label={progressLabel} />
        </View>
        <Text variant="caption" tone="muted">
          {progressLabel}
        </Text>
      </View>
    </Panel>
  );
}
