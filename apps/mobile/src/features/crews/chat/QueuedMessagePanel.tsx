import { useNavigation } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Panel } from "../../../components";
import { useCrews } from "../crewList";
import type { PendingMessage } from "./pendingMessages";

/** An unsent message outside its chat. It opens the chat, which offers the retry. */
export function QueuedMessagePanel({ message }: { message: PendingMessage }): ReactElement {
  const { t } = useTranslation("crews");
  const navigation = useNavigation();
  const { crewId, text, hasFailed } = message;
  const name = useCrews().data?.find(({ id }) => id === crewId)?.name ?? t("queued.unknownCrew");
  return (
    <Panel padding="rows">
      <ListRow
        icon={MessageCircle}
        title={text}
        subtitle={t(hasFailed ? "queued.failed" : "queued.waiting", { name })}
        onPress={() => navigation.navigate("Crew", { crewId, tab: "chat" }, { pop: true })}
      />
    </Panel>
  );
}
