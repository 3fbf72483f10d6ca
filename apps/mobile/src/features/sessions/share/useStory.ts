import { createFileName, getBounds, getLocalDayKey } from "@spindrift/domain";
import { type RefObject, useMemo, useRef, useState } from "react";
import type { View } from "react-native";

import { useServices } from "../../../services/ServicesContext";
import { createAttemptPins } from "../attemptPins";
import type { SessionContents } from "../queries";
import { getSessionTitle } from "../sessionText";
import { useSessionTrack } from "../useSessionTrack";
import { useShareAction } from "../useShareAction";
import type { StoryMapContent } from "./StoryMap";
import { STORY_PIXEL_SIZE } from "./storyLayout";

export type Story = {
  viewRef: RefObject<View | null>;
  hasRoute: boolean;
  isMapShown: boolean;
  setIsMapShown: (isShown: boolean) => void;
  /** Null while the map is hidden or its track is loading. */
  map: StoryMapContent | null;
  /** Changes with the map's route, because a map in snapshot mode draws only once. */
  mapKey: string;
  markMapReady: () => void;
  isLoading: boolean;
  isBusy: boolean;
  hasFailed: boolean;
  shareImage: () => void;
};

export function useStory({ session, attempts }: SessionContents): Story {
  const { imageCapture, sharing } = useServices();
  const { query: trackQuery, drawnRoute: route } = useSessionTrack(session);
  const viewRef = useRef<View>(null);
  const [isMapShown, setIsMapShown] = useState(true);
  const [readyMapKey, setReadyMapKey] = useState<string | null>(null);

  const mapContent = useMemo((): StoryMapContent | null => {
    const bounds = getBounds(route);
    return bounds && { bounds, route, pins: createAttemptPins(attempts, session.timeZone) };
  }, [route, attempts, session.timeZone]);

  const share = useShareAction(async () => {
    if (!viewRef.current)
      throw new Error(`The story view of session ${session.id} is not mounted.`);
    const uri = await imageCapture.captureView(viewRef.current, STORY_PIXEL_SIZE);
    const dayKey = getLocalDayKey(session.startedAt, session.timeZone);
    await sharing.shareImage(uri, createFileName([getSessionTitle(session), dayKey], "jpg"));
  });

  const hasRoute = mapContent !== null;
  const needsMap = hasRoute && isMapShown;
  const mapKey = trackQuery.status;
  const isLoading = needsMap && trackQuery.isPending;
  return {
    viewRef,
    hasRoute,
    isMapShown,
    setIsMapShown: (isShown) => {
      setIsMapShown(isShown);
      setReadyMapKey(null);
    },
    map: needsMap && !isLoading ? mapContent : null,
    mapKey,
    markMapReady: () => setReadyMapKey(mapKey),
    isLoading,
    isBusy: share.isPending || (needsMap && readyMapKey !== mapKey),
    hasFailed: share.isError,
    shareImage: share.mutate,
  };
}
