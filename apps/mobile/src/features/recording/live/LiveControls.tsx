import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { Attempt } from "@spindrift/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { IconButton, Text } from "../../../components";
import { useServices } from "../../../services/ServicesContext";
import { FIXED_COLORS } from "../../../theme";
import type { Recording } from "../recorder/Recording";
import { AwardBanner } from "./AwardBanner";
import { EndControl } from "./EndControl";
import { HoldButton } from "./HoldButton";
import { LastAttemptBar } from "./LastAttemptBar";
import { LiveStats, LiveTimer } from "./LiveStats";
import { LiveWarning } from "./LiveWarning";
import { ResultButtons } from "./ResultButtons";
import { GpsPill, HeartRatePill } from "./StatusPills";
import { TrickSelector } from "./TrickSelector";
import { useAttemptLog } from "./useAttemptLog";
import { useTrickSelection } from "./useTrickSelection";

const MIN_REGULAR_HEIGHT = 760;

type LiveControlsProps = {
  recording: Recording;
  attempts: readonly Attempt[];
  firstTrickId: string | undefined;
  onFinished: (sessionId: string | null) => void;
};

export function LiveControls({
  recording,
  attempts,
  firstTrickId,
  onFinished,
}: LiveControlsProps): ReactElement {
  const { t } = useTranslation("recording");
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const { sport } = recording.session;
  const selection = useTrickSelection(sport, attempts, firstTrickId);
  const trick = selection.entries[selection.selectedIndex]?.trick;
  const { logAttempt, undoAttempt, award } = useAttemptLog(attempts);
  const [isLocked, setIsLocked] = useState(false);

  // The lock covers Android's back gesture too.
  usePreventRemove(isLocked, () => undefined);

  function changeLock(shouldLock: boolean): void {
    haptics.play("selection");
    setIsLocked(shouldLock);
  }

  return (
    <>
      <View pointerEvents={isLocked ? "none" : "auto"} className="flex-1">
        {/* Scrolls only when large text and a warning do not fit a small screen. */}
        <ScrollView
          bounces={false}
          contentContainerClassName={`grow px-4 ${isCompact ? "gap-1" : "gap-2"}`}
        >
          <View className="flex-row items-center gap-1.5">
            <GpsPill recording={recording} isCompact={isCompact} />
            <HeartRatePill />
            <View className="grow items-end">
              {!isLocked && <EndControl recording={recording} onFinished={onFinished} />}
            </View>
          </View>
          <View>
            <View className="flex-row items-center">
              <IconButton
                icon={ChevronDown}
                label={t("live.minimize")}
                isDisabled={isLocked}
                onPress={navigation.goBack}
              />
              <LiveTimer recording={recording} isCompact={isCompact} />
              <IconButton
                icon={LockOpen}
                label={t("live.lock")}
                isDisabled={isLocked}
                onPress={() => changeLock(true)}
              />
            </View>
            <LiveStats recording={recording} isCompact={isCompact} />
            {award && (
              <AwardBanner
                key={`${award.trickId}.${award.kind}`}
                award={award}
                isCompact={isCompact}
              />
            )}
          </View>
          <LiveWarning isCompact={isCompact} />
          <View
            className={`grow ${isCompact ? "gap-1" : "gap-2"} ${isLocked ? "opacity-50" : "opacity-100"}`}
          >
            <TrickSelector sport={sport} selection={selection} isCompact={isCompact} />
            {(!isCompact || attempts.length > 0) && (
              <LastAttemptBar attempts={attempts} onUndo={undoAttempt} />
            )}
          </View>
        </ScrollView>
      </View>
      <View className={`px-4 ${isCompact ? "mt-2 h-[120px]" : "mt-3 h-[148px]"}`}>
        {isLocked ? (
          <HoldButton
            label={t("live.holdToUnlock")}
            onHold={() => changeLock(false)}
            className="flex-1 gap-1 rounded-[28px]"
          >
            <Lock size={28} color={FIXED_COLORS.accent} />
            <Text variant="titleSmall">{t("live.locked")}</Text>
            <Text variant="label" tone="muted">
              {t("live.holdToUnlock")}
            </Text>
          </HoldButton>
        ) : (
          trick && (
            <ResultButtons
              trickName={trick.name}
              isCompact={isCompact}
              onPress={(result) => logAttempt(trick.id, result)}
            />
          )
        )}
      </View>
    </>
  );
}
