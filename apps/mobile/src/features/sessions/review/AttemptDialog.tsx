import { findTrick } from "@spindrift/catalog";
import { formatLocalTime } from "@spindrift/domain";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Search from "lucide-react-native/icons/search";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Banner,
  Chip,
  ConfirmDialog,
  Dialog,
  Divider,
  ListRow,
  Panel,
  TrickCard,
} from "../../../components";
import { useDialogWrite } from "../../../hooks/useDialogWrite";
import { deleteAttempt } from "../../../repositories/attempts";
import { useServices } from "../../../services/ServicesContext";
import { TrickPickerDialog } from "../../tricks";
import { getTrickName } from "../sessionText";
import { type AttemptFormOptions, useAttemptForm } from "./useAttemptForm";

const RESULT_OPTIONS = [
  { result: "bailed", icon: X },
  { result: "landed", icon: Check },
] as const;

export function AttemptDialog(props: AttemptFormOptions): ReactElement {
  const { session, attempt, route, onClose } = props;
  const { t } = useTranslation(["sessions", "shared"]);
  const { DateTimePicker } = useServices().dateTimePicker;
  const form = useAttemptForm(props);
  const [nestedDialog, setNestedDialog] = useState<"trick" | "delete" | null>(null);
  const deletion = useDialogWrite(deleteAttempt, nestedDialog === "delete");

  const trick = form.trickId === null ? undefined : findTrick(form.trickId);
  // A new time moves the pin along the route, so an existing attempt's time needs the track.
  const hasTimeField = session.source !== "manual" && (attempt === null || route !== undefined);
  const timeRange = {
    start: formatLocalTime(session.startedAt, session.timeZone),
    end: formatLocalTime(session.endedAt, session.timeZone),
  };

  return (
    <Dialog
      isOpen
      title={t(attempt ? "attempts.editTitle" : "attempts.add")}
      onClose={onClose}
      error={form.errorMessage}
      confirm={{ label: t("shared:action.save"), isBusy: form.isBusy, onPress: form.submitForm }}
    >
      <View role="radiogroup" className="flex-row gap-2">
        {RESULT_OPTIONS.map(({ result, icon }) => (
          <Chip
            key={result}
            role="radio"
            icon={icon}
            label={t(`shared:result.${result}`)}
            isSelected={form.result === result}
            onPress={() => form.changeFields({ result })}
            className="h-14 flex-1"
          />
        ))}
      </View>
      <Panel padding="rows">
        <ListRow
          title={form.trickId ? getTrickName(form.trickId) : t("attempts.chooseTrick")}
          subtitle={form.trickId ? t("attempts.changeTrick") : undefined}
          icon={trick ? undefined : Search}
          leading={trick && <TrickCard trick={trick} state="landed" width={36} />}
          onPress={() => setNestedDialog("trick")}
        />
        {hasTimeField && (
          <>
            <Divider />
            <ListRow
              icon={Clock}
              title={t("attempts.time")}
              actions={
                <DateTimePicker
                  accessibilityLabel={t("attempts.time")}
                  mode="time"
                  value={form.pickedTime}
                  timeZone={session.timeZone}
                  onChange={(pickedTime) => form.changeFields({ pickedTime })}
                />
              }
            />
          </>
        )}
      </Panel>
      {form.isTrickMissing && <Banner kind="error" message={t("attempts.trickRequired")} />}
      {form.isTimeOutside && <Banner kind="error" message={t("attempts.timeOutside", timeRange)} />}
      {attempt && (
        <Panel padding="rows">
          <ListRow
            icon={Trash}
            title={t("attempts.delete")}
            isDestructive
            onPress={() => setNestedDialog("delete")}
          />
        </Panel>
      )}
      <TrickPickerDialog
        isOpen={nestedDialog === "trick"}
        sport={session.sport}
        onPick={({ id }) => form.changeFields({ trickId: id })}
        onClose={() => setNestedDialog(null)}
      />
      <ConfirmDialog
        isOpen={nestedDialog === "delete"}
        title={t("attempts.deleteTitle")}
        message={t("attempts.deleteMessage")}
        confirmLabel={t("shared:action.delete")}
        isBusy={deletion.isPending}
        error={deletion.errorMessage}
        onConfirm={() => attempt && deletion.mutate(attempt.id, { onSuccess: onClose })}
        onClose={() => setNestedDialog(null)}
      />
    </Dialog>
  );
}
