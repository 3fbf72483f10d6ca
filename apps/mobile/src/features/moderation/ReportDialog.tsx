import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccount } from "../../account/AccountContext";
import { callApi } from "../../api/client";
import { describeError } from "../../api/describeError";
import type { Schemas } from "../../api/types";
import {
  Banner,
  Checkbox,
  Dialog,
  DiscardDialog,
  showToast,
  Text,
  TextField,
} from "../../components";

const REASONS = ["spam", "harassment", "hate", "sexual", "other"] as const;
const MAX_DETAILS_LENGTH = 400;

type Reason = (typeof REASONS)[number];

type ReportDialogProps = Pick<Schemas["ReportFields"], "targetType" | "targetId"> & {
  onClose: () => void;
};

/** It is open while mounted, so each report starts with an empty form. */
export function ReportDialog({ targetType, targetId, onClose }: ReportDialogProps): ReactElement {
  const { t } = useTranslation("moderation");
  const { api } = useAccount();
  const [reason, setReason] = useState<Reason | null>(null);
  const [details, setDetails] = useState("");
  const [isReasonMissing, setIsReasonMissing] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const report = useMutation({
    mutationFn: (text: string) =>
      callApi(api.POST("/reports", { body: { targetType, targetId, reason: text } })),
    onSuccess: () => {
      showToast(t("report.sent"));
      onClose();
    },
  });

  function submitReport(): void {
    setIsReasonMissing(reason === null);
    if (reason) report.mutate(details.trim() ? `${reason}: ${details}` : reason);
  }

  return (
    <Dialog
      isOpen
      title={t(`report.title.${targetType}`)}
      onClose={() => (details.trim() ? setIsDiscarding(true) : onClose())}
      confirm={{ label: t("report.send"), onPress: submitReport, isBusy: report.isPending }}
    >
      {report.isError && <Banner kind="error" message={describeError(report.error)} />}
      {isReasonMissing && !reason && <Banner kind="error" message={t("report.reasonMissing")} />}
      <Text tone="muted">{t("report.intro")}</Text>
      <View role="radiogroup">
        {REASONS.map((option) => (
          <Checkbox
            key={option}
            role="radio"
            label={t(`report.reason.${option}`)}
            isChecked={option === reason}
            onChange={() => setReason(option)}
          />
        ))}
      </View>
      <TextField
        label={t("report.details")}
        value={details}
        onChangeText={setDetails}
        maxLength={MAX_DETAILS_LENGTH}
        multiline
      />
      <DiscardDialog
        isOpen={isDiscarding}
        onDiscard={onClose}
        onKeep={() => setIsDiscarding(false)}
      />
    </Dialog>
  );
}
