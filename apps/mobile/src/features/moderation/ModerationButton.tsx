import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Dialog, Divider, IconButton, ListRow, Panel } from "../../components";
import { ReportDialog } from "./ReportDialog";
import { useBlockRider } from "./useBlockRider";

type ModerationButtonProps = Pick<Schemas["ReportFields"], "targetType" | "targetId"> & {
  rider: { userId: string; displayName: string };
};

/** A button for a dark background, whose menu reports the target or blocks its rider. */
export function ModerationButton({ rider, ...target }: ModerationButtonProps): ReactElement {
  const { t } = useTranslation(["profile", "moderation"]);
  const { isBlocked, toggleBlock, blockDialog } = useBlockRider();
  const [openDialog, setOpenDialog] = useState<"menu" | "report" | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function startBlock(): void {
    closeDialog();
    toggleBlock(rider);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="overlay"
        label={t("options")}
        onPress={() => setOpenDialog("menu")}
      />
      {openDialog === "menu" && (
        <Dialog isOpen title={rider.displayName} onClose={closeDialog}>
          <Panel padding="rows">
            <ListRow
              icon={Flag}
              title={t(`moderation:report.title.${target.targetType}`)}
              onPress={() => setOpenDialog("report")}
            />
            <Divider />
            <ListRow
              icon={Ban}
              title={t(isBlocked(rider.userId) ? "unblock" : "block")}
              isDestructive
              onPress={startBlock}
            />
          </Panel>
        </Dialog>
      )}
      {openDialog === "report" && <ReportDialog {...target} onClose={closeDialog} />}
      {blockDialog}
    </>
  );
}
