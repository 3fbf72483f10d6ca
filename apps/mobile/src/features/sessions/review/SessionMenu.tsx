import { useNavigation } from "@react-navigation/native";
import {
  type Attempt,
  createFileName,
  createGpx,
  getLocalDayKey,
  hasValidPosition,
  type Session,
} from "@spindrift/domain";
import FileDown from "lucide-react-native/icons/file-down";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  ConfirmDialog,
  Dialog,
  Divider,
  ListRow,
  Panel,
  showToast,
} from "../../../components";
import { useDialogWrite } from "../../../hooks/useDialogWrite";
import { deleteSession } from "../../../repositories/sessions";
import { useServices } from "../../../services/ServicesContext";
import { getSessionTitle, getTrickName } from "../sessionText";
import type { LoadedTrack } from "../useSessionTrack";
import { useShareAction } from "../useShareAction";

type SessionMenuProps = {
  session: Session;
  attempts: readonly Attempt[];
  track: LoadedTrack | undefined;
  onClose: () => void;
};

export function SessionMenu({ session, attempts, track, onClose }: SessionMenuProps): ReactElement {
  const { t } = useTranslation(["sessions", "shared"]);
  const navigation = useNavigation();
  const { sharing } = useServices();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deletion = useDialogWrite(
    (database) => deleteSession(database, session.id),
    isConfirmingDelete,
  );

  const gpxExport = useShareAction(() => {
    const name = getSessionTitle(session);
    const waypoints = attempts.filter(hasValidPosition).map((attempt) => ({
      ...attempt,
      name: t("menu.waypoint", {
        trick: getTrickName(attempt.trickId),
        result: t(`shared:result.${attempt.result}`),
      }),
    }));
    return sharing.shareTextFile({
      fileName: createFileName([name, getLocalDayKey(session.startedAt, session.timeZone)], "gpx"),
      mimeType: "application/gpx+xml",
      content: createGpx({ ...session, name, track: track?.points ?? [], waypoints }),
    });
  });

  function confirmDelete(): void {
    deletion.mutate(undefined, {
      onSuccess: () => {
        onClose();
        showToast(t("menu.deleted"));
        navigation.goBack();
      },
    });
  }

  const hasRoute = track ? track.route.length > 0 : session.routePreview !== "";
  return (
    <Dialog isOpen title={t("menu.title")} onClose={onClose}>
      <Panel padding="rows">
        {hasRoute && (
          <>
            <ListRow
              icon={FileDown}
              title={t("menu.exportGpx")}
              subtitle={t(track ? "menu.exportHint" : "menu.exportUnavailable")}
              onPress={track && !gpxExport.isPending ? gpxExport.mutate : undefined}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon={Trash}
          title={t("menu.delete")}
          isDestructive
          onPress={() => setIsConfirmingDelete(true)}
        />
      </Panel>
      {gpxExport.isError && <Banner kind="error" message={t("shareFailed")} />}
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title={t("menu.deleteTitle")}
        message={t("menu.deleteMessage")}
        confirmLabel={t("shared:action.delete")}
        isBusy={deletion.isPending}
        error={deletion.errorMessage}
        onConfirm={confirmDelete}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </Dialog>
  );
}
