import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmDialog, SectionHeader } from "../../../components";
import { useDialogWrite } from "../../../hooks/useDialogWrite";
import { discardAggregate } from "../../../sync/discard";
import { UploadRow } from "../../clips";
import { QueuedMessagePanel } from "../../crews";
import { OutboxItemPanel } from "./OutboxItemPanel";
import type { OutboxItem, SyncItem } from "./syncItems";

type DiscardItemDialogProps = { item: OutboxItem; onClose: () => void };

function DiscardItemDialog({ item, onClose }: DiscardItemDialogProps): ReactElement {
  const { t } = useTranslation("settings");
  const discard = useDialogWrite(discardAggregate);
  const isNewSession = item.operationType === "createSession";
  return (
    <ConfirmDialog
      isOpen
      title={t("sync.discard.title")}
      message={t(isNewSession ? "sync.discard.sessionMessage" : "sync.discard.message", {
        title: item.title,
      })}
      confirmLabel={t("sync.discard.action")}
      isBusy={discard.isPending}
      error={discard.errorMessage}
      onConfirm={() => discard.mutate(item.aggregate, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

type SyncItemPanelProps = { item: SyncItem; onDiscard: () => void };

function SyncItemPanel({ item, onDiscard }: SyncItemPanelProps): ReactElement {
  if (item.kind === "clip") return <UploadRow key={item.key} upload={item.upload} />;
  if (item.kind === "message") return <QueuedMessagePanel message={item.message} />;
  return <OutboxItemPanel item={item} onDiscard={onDiscard} />;
}

type SyncItemListProps = { failedItems: SyncItem[]; pendingItems: SyncItem[] };

export function SyncItemList({ failedItems, pendingItems }: SyncItemListProps): ReactElement {
  const { t } = useTranslation("settings");
  const [discardedKey, setDiscardedKey] = useState<string | null>(null);
  // An item that has been retried since can no longer be discarded.
  const discardedItem = failedItems.find(({ key }) => key === discardedKey);
  const rows: (string | SyncItem)[] = [
    ...(failedItems.length > 0 ? [t("sync.failedHeader"), ...failedItems] : []),
    ...(pendingItems.length > 0 ? [t("sync.pendingHeader"), ...pendingItems] : []),
  ];
  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === "string" ? row : row.key)}
        getItemType={(row) => (typeof row === "string" ? "header" : row.kind)}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: row }) =>
          typeof row === "string" ? (
            <View className="pb-2 pt-1">
              <SectionHeader title={row} />
            </View>
          ) : (
            <View className="pb-2">
              <SyncItemPanel item={row} onDiscard={() => setDiscardedKey(row.key)} />
            </View>
          )
        }
      />
      {discardedItem?.kind === "outbox" && (
        <DiscardItemDialog item={discardedItem} onClose={() => setDiscardedKey(null)} />
      )}
    </>
  );
}
