import { useNavigation } from "@react-navigation/native";
import { formatLocalTime, type Session, type Trick } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog, Dialog, ListRow, Panel, showToast, Text } from "../../../components";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import { unmarkTrick } from "../../../repositories/bag";
import { useTrickHistory } from "../../bag";
import { getSessionTitle } from "../../sessions";

type UnmarkDialogProps = { trick: Trick; landCount: number; isOpen: boolean; onClose: () => void };

/** Removes the mark. With logged landings, which keep the card, it links to their sessions. */
export function UnmarkDialog({
  trick,
  landCount,
  isOpen,
  onClose,
}: UnmarkDialogProps): ReactElement {
  const { t } = useTranslation("tricks");
  const navigation = useNavigation();
  const history = useTrickHistory(trick.id).data;
  const unmark = useLocalWrite(unmarkTrick);

  function removeMark(successMessage: string): void {
    onClose();
    unmark.mutate(trick.id, { onSuccess: () => showToast(successMessage) });
  }

  function openSession(session: Session): void {
    onClose();
    if (session.state === "recording") navigation.navigate("LiveSession");
    else navigation.navigate("SessionReview", { sessionId: session.id });
  }

  if (landCount === 0) {
    return (
      <ConfirmDialog
        isOpen={isOpen}
        title={t("unmark.title")}
        message={t("unmark.message", { name: trick.name })}
        confirmLabel={t("unmark.confirm")}
        onConfirm={() => removeMark(t("unmark.done", { name: trick.name }))}
        onClose={onClose}
      />
    );
  }

  const landingSessions = history?.landingSessions ?? [];
  const unlistedCount = (history?.landingSessionCount ?? 0) - landingSessions.length;
  return (
    <Dialog
      isOpen={isOpen}
      title={t("unmark.loggedTitle")}
      onClose={onClose}
      confirm={
        history?.hasMark
          ? {
              label: t("unmark.removeMark"),
              variant: "danger",
              onPress: () => removeMark(t("unmark.markRemoved")),
            }
          : undefined
      }
    >
      <Text>{t("unmark.loggedMessage", { count: landCount })}</Text>
      <Panel padding="rows">
        {landingSessions.map(({ session, landCount: count }) => (
          <ListRow
            key={session.id}
            title={getSessionTitle(session)}
            subtitle={t("unmark.sessionLandings", {
              count,
              date: formatLocalTime(session.startedAt, session.timeZone, "ddd D MMM YYYY"),
            })}
            onPress={() => openSession(session)}
          />
        ))}
      </Panel>
      {unlistedCount > 0 && (
        <Text variant="caption" tone="muted">
          {t("unmark.earlierSessions", { count: unlistedCount })}
        </Text>
      )}
    </Dialog>
  );
}
