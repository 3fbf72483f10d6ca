import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { getDeviceTimeZone } from "@spindrift/domain";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type NativeScrollEvent, View } from "react-native";

import { Button, IconButton } from "../../../components";
import { useNow } from "../../../hooks/useNow";
import type { ChatRow } from "./chatRows";
import type { MessageActionHandlers } from "./MessageActions";
import { MessageRow } from "./MessageRow";
import { PendingMessageRow } from "./PendingMessageRow";
import type { EarlierMessages } from "./useChat";

type MessageListProps = MessageActionHandlers & {
  rows: ChatRow[];
  earlier: EarlierMessages | null;
};

const FOLLOW_DISTANCE = 160;
const CONTENT_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y - layoutMeasurement.height < FOLLOW_DISTANCE;
}

export function MessageList({ rows, earlier, ...handlers }: MessageListProps): ReactElement {
  const { t } = useTranslation("crews");
  const now = useNow();
  const [timeZone] = useState(getDeviceTimeZone);
  const list = useRef<FlashListRef<ChatRow>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const lastRow = rows.at(-1);
  const lastPendingId = lastRow?.kind === "pending" ? lastRow.id : null;

  useEffect(() => {
    if (lastPendingId) list.current?.scrollToEnd();
  }, [lastPendingId]);

  // The keyboard, a banner or a taller composer shrinks the list, and a row's actions extend it.
  // FlashList's own `scrollToEnd` throws from a timer if the screen closes with the keyboard.
  function followEnd(): void {
    if (!isAtEnd) return;
    requestAnimationFrame(() =>
      list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    );
  }

  return (
    <View className="flex-1" onLayout={followEnd}>
      <FlashList
        ref={list}
        testID="message-list"
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        onContentSizeChange={() => selectedId === lastRow?.id && followEnd()}
        onStartReached={earlier?.hasFailed ? undefined : earlier?.load}
        ListHeaderComponent={
          earlier && (
            <Button
              variant="text"
              label={t("chat.loadEarlier")}
              isBusy={earlier.isLoading}
              onPress={earlier.load}
            />
          )
        }
        ListFooterComponent={<View className="h-3" />}
        renderItem={({ item: row }) =>
          row.kind === "pending" ? (
            <PendingMessageRow message={row.message} />
          ) : (
            <MessageRow
              {...handlers}
              row={row}
              now={now}
              timeZone={timeZone}
              isSelected={row.id === selectedId}
              onToggle={() => setSelectedId(row.id === selectedId ? null : row.id)}
            />
          )
        }
      />
      {!isAtEnd && (
        <View className="absolute bottom-3 right-0">
          <IconButton
            icon={ArrowDown}
            label={t("chat.jumpToLatest")}
            onPress={() => list.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}
