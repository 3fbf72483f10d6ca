import MessageCircle from "lucide-react-native/icons/message-circle";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { EmptyState, QueryPlaceholder } from "../../../components";
import { ReportDialog, useBlockRider } from "../../moderation";
import { ConnectionBanner } from "../ConnectionBanner";
import type { Crew } from "../crewList";
import { PushBanner } from "../push/PushBanner";
import { ChatSkeleton } from "./ChatSkeleton";
import { MessageList } from "./MessageList";
import { useChat } from "./useChat";

export function ChatTab({ crew, isTyping }: { crew: Crew; isTyping: boolean }): ReactElement {
  const { t } = useTranslation("crews");
  const { history, rows, earlier } = useChat(crew);
  const { toggleBlock, blockDialog } = useBlockRider();
  const [reportedId, setReportedId] = useState<string | null>(null);
  const hasContent = rows.length > 0 || earlier !== null;

  return (
    <>
      {!isTyping && (history.data || hasContent) && (
        <ConnectionBanner query={history} subject="chat">
          {!crew.isMuted && <PushBanner />}
        </ConnectionBanner>
      )}
      {hasContent ? (
        <MessageList rows={rows} earlier={earlier} onReport={setReportedId} onBlock={toggleBlock} />
      ) : (
        <ScrollView contentContainerClassName="grow">
          {history.data ? (
            <EmptyState
              icon={MessageCircle}
              title={t("chat.emptyTitle")}
              message={t("chat.emptyMessage")}
            />
          ) : (
            <QueryPlaceholder query={history}>
              <ChatSkeleton />
            </QueryPlaceholder>
          )}
        </ScrollView>
      )}
      {reportedId !== null && (
        <ReportDialog
          targetType="message"
          targetId={reportedId}
          onClose={() => setReportedId(null)}
        />
      )}
      {blockDialog}
    </>
  );
}
