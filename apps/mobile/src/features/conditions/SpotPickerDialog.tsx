import type { ActiveSpot } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Checkbox, Dialog, Panel } from "../../components";
import { useProfile, useSpots } from "../../hooks/riderData";

type SpotPickerDialogProps = {
  isOpen: boolean;
  activeSpot: ActiveSpot;
  /** Null is the unsaved position of travel mode. */
  selectedId: string | null;
  onSelect: (spotId: string | null) => void;
  onManage: () => void;
  onClose: () => void;
};

export function SpotPickerDialog(props: SpotPickerDialogProps): ReactElement {
  const { isOpen, activeSpot, selectedId, onSelect, onManage, onClose } = props;
  const { t } = useTranslation("conditions");
  const { homeSpotId } = useProfile();
  const otherSpots = useSpots().filter((spot) => spot.id !== activeSpot.id);

  function getSubtitle(spotId: string | null): string | undefined {
    if (spotId === activeSpot.id && activeSpot.isTravel) return t("picker.travel");
    return spotId === homeSpotId ? t("picker.home") : undefined;
  }

  return (
    <Dialog
      isOpen={isOpen}
      title={t("picker.title")}
      onClose={onClose}
      footer={<Button variant="outline" label={t("picker.manage")} onPress={onManage} />}
    >
      <Panel padding="rows">
        {[activeSpot, ...otherSpots].map(({ id, name }) => (
          <Checkbox
            key={id ?? "unsaved"}
            role="radio"
            label={name ?? t("unsavedSpot")}
            subtitle={getSubtitle(id)}
            isChecked={id === selectedId}
            onChange={() => onSelect(id)}
          />
        ))}
      </Panel>
    </Dialog>
  );
}
