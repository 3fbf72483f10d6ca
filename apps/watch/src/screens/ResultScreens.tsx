import type { AttemptResult } from "@spindrift/domain";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Column } from "../components/Layout";
import { Text, Title } from "../components/Text";
import { translate } from "../i18n/i18n";
import { COLORS } from "../theme/theme";
import { useNavigationState, useSelection, useWatchData } from "../WatchContext";

/** Fills the display, so that the result reads from the corner of an eye. */
export function ResultNotice(props: { trickId: string; result: AttemptResult }): ReactElement {
  const { trickId, result } = props;
  const data = useWatchData();
  const { inputMode } = useNavigationState();
  const attempts = (data.sessions.findRecording()?.attempts ?? []).filter(
    (attempt) => attempt.trickId === trickId,
  );
  const landCount = attempts.filter((attempt) => attempt.result === "landed").length;
  const Icon = result === "landed" ? Check : X;

  return (
    <View role="alert" style={[styles.fill, { backgroundColor: COLORS[result] }]}>
      <Column gap={2}>
        <Icon size={38} strokeWidth={3} color={COLORS.ink} />
        <Title text={translate(`result.${result}`)} maxSize={46} color={COLORS.ink} />
        <Text variant="label" color={COLORS.ink} lineCount={2}>
          {data.findTrick(trickId)?.name}
        </Text>
        <Text variant="body" color={COLORS.ink}>
          {translate("trick.tally", { landCount, attemptCount: attempts.length })}
        </Text>
        <Text variant="caption" color={COLORS.ink} style={styles.hint}>
          {translate(`hint.${inputMode}.undo`)}
        </Text>
      </Column>
    </View>
  );
}

function ResultBand(props: { result: AttemptResult; isSelected: boolean }): ReactElement {
  const { result, isSelected } = props;
  const color = COLORS[result];
  return (
    <View aria-selected={isSelected} style={[styles.band, styles[result]]}>
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: color }, !isSelected && styles.dimmed]}
      />
      <Title
        text={translate(`result.${result}`)}
        maxSize={28}
        color={isSelected ? COLORS.ink : color}
      />
    </View>
  );
}

/** The rotary input's way to log: up is Landed, down is Bailed, and between them is the menu. */
export function ResultChoiceScreen(): ReactElement {
  const data = useWatchData();
  const { options, cursor } = useSelection();
  const selectedId = options[cursor]?.id;
  const trick = data.findTrick(data.sessions.findRecording()?.selectedTrickId);
  const isMenuSelected = selectedId === "menu";

  return (
    <View style={styles.fill}>
      <ResultBand result="landed" isSelected={selectedId === "landed"} />
      <Column gap={1}>
        <Title
          text={isMenuSelected ? translate("menu.title") : (trick?.name ?? "")}
          maxSize={isMenuSelected ? 34 : 23}
          color={isMenuSelected ? COLORS.accent : undefined}
        />
        <Text variant="caption">{translate("hint.rotary.confirm")}</Text>
      </Column>
      <ResultBand result="bailed" isSelected={selectedId === "bailed"} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { marginTop: 8 },
  band: { height: 70, paddingVertical: 10 },
  landed: { justifyContent: "flex-end" },
  bailed: { justifyContent: "flex-start" },
  dimmed: { opacity: 0.16 },
});
