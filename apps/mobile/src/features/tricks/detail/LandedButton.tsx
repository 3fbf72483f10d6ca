import type { BagEntry, Trick } from "@spindrift/domain";
import Check from "lucide-react-native/icons/check";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, useIsNarrowScreen } from "../../../components";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import { markTricksLanded } from "../../../repositories/bag";
import { useServices } from "../../../services/ServicesContext";
import { revealCards } from "../../bag";
import { showUpgradePrompt } from "../../subscription";
import { UnmarkDialog } from "./UnmarkDialog";

type LandedButtonProps = { trick: Trick; entry: BagEntry | undefined; isPreview: boolean };

export function LandedButton({ trick, entry, isPreview }: LandedButtonProps): ReactElement {
  const { t } = useTranslation("tricks");
  const { clock } = useServices();
  const markLanded = useLocalWrite(markTricksLanded);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isNarrowScreen = useIsNarrowScreen();

  function markTrick(): void {
    markLanded.mutate([{ trickId: trick.id, source: "manual", markedAt: clock.getTime() }], {
      onSuccess: revealCards,
    });
  }

  if (isPreview) {
    return (
      <Button
        label={t("detail.unlock")}
        icon={Sparkles}
        onPress={() => showUpgradePrompt("earlyAccess")}
        className="flex-1"
      />
    );
  }
  return (
    <>
      {entry ? (
        <Button
          label={t("detail.landed")}
          accessibilityLabel={t("detail.landedButton")}
          icon={Check}
          variant="outline"
          onPress={() => setIsDialogOpen(true)}
          className="flex-1"
        />
      ) : (
        <Button
          label={t("detail.markLanded")}
          icon={isNarrowScreen ? undefined : Check}
          isBusy={markLanded.isPending}
          onPress={markTrick}
          className={isNarrowScreen ? "max-w-[60%]" : "flex-1"}
        />
      )}
      <UnmarkDialog
        trick={trick}
        isOpen={isDialogOpen}
        landCount={entry?.landCount ?? 0}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
