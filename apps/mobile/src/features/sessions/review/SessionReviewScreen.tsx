import { StackActions, useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type Attempt, hasValidPosition } from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, LightStatusBar, SegmentedControl, showToast } from "../../../components";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import type { RootScreenProps } from "../../../navigation/params";
import { updateSession } from "../../../repositories/sessions";
import type { SessionContents } from "../queries";
import { SessionGate } from "../SessionGate";
import { useSessionTrack } from "../useSessionTrack";
import { AttemptDialog } from "./AttemptDialog";
import { AttemptListHeader } from "./AttemptListHeader";
import { AttemptRow } from "./AttemptRow";
import { ReviewMap, SHEET_OVERLAP } from "./ReviewMap";
import { ReviewNotices } from "./ReviewNotices";
import { ReviewToolbar } from "./ReviewToolbar";
import { RideDetails } from "./RideDetails";
import { SessionCards } from "./SessionCards";
import { SessionSummary } from "./SessionSummary";
import { REVIEW_TABS, useReviewSelection } from "./useReviewSelection";

const NO_ATTEMPTS: Attempt[] = [];

function SessionReview({ session, attempts, cards }: SessionContents): ReactElement {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const track = useSessionTrack(session);
  const selection = useReviewSelection(attempts);
  const [editedAttempt, setEditedAttempt] = useState<Attempt | "new" | null>(null);
  const markReviewed = useLocalWrite((database) =>
    updateSession(database, session.id, { state: "reviewed" }),
  );

  const route = track.query.data?.route;
  const isAttemptsTab = selection.tab === "attempts";
  const isUnreviewed = session.state === "ended";

  function saveSession(): void {
    markReviewed.mutate(undefined, {
      onSuccess: () => {
        showToast(t("review.saved"));
        navigation.dispatch(StackActions.popTo("Tabs", { screen: "Sessions" }));
      },
    });
  }

  const listHeader = (
    <View className="gap-3 px-2 pb-1 pt-3">
      <SessionSummary session={session} attempts={attempts} />
      <ReviewNotices session={session} trackQuery={track.query} />
      {session.pointCount > 0 && (
        <SegmentedControl
          options={REVIEW_TABS.map((tab) => ({ value: tab, label: t(`review.tabs.${tab}`) }))}
          value={selection.tab}
          onChange={selection.selectTab}
        />
      )}
      {isAttemptsTab && <SessionCards cards={cards} />}
      {isAttemptsTab ? (
        <AttemptListHeader attempts={attempts} onAdd={() => setEditedAttempt("new")} />
      ) : (
        <RideDetails
          session={session}
          trackQuery={track.query}
          selectedTime={selection.time}
          onSelectTime={selection.selectTime}
        />
      )}
    </View>
  );

  return (
    <View className="flex-1 bg-background">
      <LightStatusBar />
      <ReviewMap session={session} attempts={attempts} track={track} selection={selection} />
      <ReviewToolbar session={session} attempts={attempts} track={track.query.data} />
      <View
        className="flex-1 overflow-hidden rounded-t-[24px] bg-background"
        style={{ marginTop: -SHEET_OVERLAP }}
      >
        <FlashList
          ref={selection.listRef}
          data={isAttemptsTab ? attempts : NO_ATTEMPTS}
          keyExtractor={(attempt) => attempt.id}
          renderItem={({ item }) => (
            <AttemptRow
              attempt={item}
              session={session}
              route={route}
              isSelected={item.id === selection.attemptId}
              onSelect={hasValidPosition(item) ? selection.selectRow : undefined}
              onEdit={setEditedAttempt}
            />
          )}
          ListHeaderComponent={listHeader}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: 8,
            paddingBottom: 12 + (isUnreviewed ? 0 : insets.bottom),
          }}
        />
      </View>
      {isUnreviewed && (
        <View
          className="border-t border-border bg-surface px-4 pt-3"
          style={{ paddingBottom: Math.max(insets.bottom, 12) }}
        >
          <Button label={t("review.save")} isBusy={markReviewed.isPending} onPress={saveSession} />
        </View>
      )}
      {editedAttempt && (
        <AttemptDialog
          session={session}
          attempt={editedAttempt === "new" ? null : editedAttempt}
          route={route}
          onClose={() => setEditedAttempt(null)}
        />
      )}
    </View>
  );
}

export function SessionReviewScreen({ route }: RootScreenProps<"SessionReview">): ReactElement {
  return (
    <SessionGate sessionId={route.params.sessionId}>
      {(contents) => <SessionReview {...contents} />}
    </SessionGate>
  );
}
