import type { Sport } from "@spindrift/domain";
import { RefusedError } from "@spindrift/watch-protocol";
import { useMutation } from "@tanstack/react-query";
import Watch from "lucide-react-native/icons/watch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog, showToast, Text } from "../../components";
import { useLinkState } from "./link/linkState";
import { useWatchGate } from "./useWatchGate";

type RecordOnWatchButtonProps = { sport: Sport; firstTrickId?: string; onStarted: () => void };

async function startWatchSession(sport: Sport, firstTrickId: string | null): Promise<void> {
  const { client } = useLinkState.getState();
  if (!client) throw new Error("The watch is disconnected.");
  await client.request({ type: "startSession", sport, firstTrickId }, "done");
}

function getFailureName(
  error: Error | null,
): "alreadyRecording" | "subscriptionRequired" | "closed" {
  const reason = error instanceof RefusedError ? error.reason : null;
  return reason === "alreadyRecording" || reason === "subscriptionRequired" ? reason : "closed";
}

export function RecordOnWatchButton(props: RecordOnWatchButtonProps): ReactElement {
  const { sport, firstTrickId = null, onStarted } = props;
  const { t } = useTranslation("watch");
  const runWithWatch = useWatchGate();
  const start = useMutation({
    mutationFn: () => startWatchSession(sport, firstTrickId),
    onSuccess: () => {
      showToast(t("record.started"));
      onStarted();
    },
  });
  const failureName = getFailureName(start.error);

  return (
    <>
      <Button
        variant="text"
        icon={Watch}
        label={t("record.start")}
        isBusy={start.isPending}
        onPress={() => runWithWatch(start.mutate)}
      />
      <Dialog
        isOpen={start.isError}
        title={t(`record.${failureName}.title`)}
        confirm={{ label: t("tryAgain"), onPress: start.mutate }}
        onClose={start.reset}
      >
        <Text>{t(`record.${failureName}.message`)}</Text>
      </Dialog>
    </>
  );
}
