import type { FlashListRef } from "@shopify/flash-list";
import type { Attempt } from "@spindrift/domain";
import { type RefObject, useCallback, useEffect, useRef, useState } from "react";

export const REVIEW_TABS = ["attempts", "ride"] as const;

type ReviewTab = (typeof REVIEW_TABS)[number];

type Selection =
  | { tab: "attempts"; attemptId: string | null; scrollIndex?: number }
  | { tab: "ride"; time: number | null };

/** What the map, the attempt list and the charts highlight together. */
export type ReviewSelection = {
  tab: ReviewTab;
  attemptId: string | null;
  time: number | null;
  listRef: RefObject<FlashListRef<Attempt> | null>;
  selectTab: (tab: ReviewTab) => void;
  selectRow: (attemptId: string) => void;
  /** Also scrolls the attempt's row into view. */
  selectPin: (pinId: string) => void;
  selectTime: (time: number | null) => void;
};

export function useReviewSelection(attempts: readonly Attempt[]): ReviewSelection {
  const listRef = useRef<FlashListRef<Attempt>>(null);
  const [selection, setSelection] = useState<Selection>({ tab: "attempts", attemptId: null });

  // An effect, because the rows are not in the list until the attempts tab has rendered.
  useEffect(() => {
    if (selection.tab !== "attempts" || selection.scrollIndex === undefined) return;
    const index = selection.scrollIndex;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [selection]);

  const selectRow = useCallback(
    (attemptId: string) => setSelection({ tab: "attempts", attemptId }),
    [],
  );

  return {
    tab: selection.tab,
    attemptId: selection.tab === "attempts" ? selection.attemptId : null,
    time: selection.tab === "ride" ? selection.time : null,
    listRef,
    selectTab: (tab) =>
      setSelection(tab === "ride" ? { tab, time: null } : { tab, attemptId: null }),
    selectRow,
    selectPin: (pinId) => {
      const scrollIndex = attempts.findIndex(({ id }) => id === pinId);
      if (scrollIndex >= 0) setSelection({ tab: "attempts", attemptId: pinId, scrollIndex });
    },
    selectTime: (time) => setSelection({ tab: "ride", time }),
  };
}
