import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Watch from "lucide-react-native/icons/watch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, showToast } from "../../../components";
import type { ButtonProps } from "../../../components/Button";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import { usePairing } from "../link/usePairing";
import { useWatchGate } from "../useWatchGate";
import { requestPlanDelivery } from "./planRepository";
import { useSentTimeFormatter } from "./useSentTimeFormatter";
import { usePlanDeliveries } from "./useWatchPlans";

type SendToWatchButtonProps = Pick<ButtonProps, "className" | "size"> & { planId: string };

/** For a saved plan. Once it is queued or delivered, a press explains that state. */
export function SendToWatchButton({ planId, ...props }: SendToWatchButtonProps): ReactElement {
  const { t } = useTranslation("watch");
  const pairing = usePairing();
  const runWithWatch = useWatchGate();
  const formatSentTime = useSentTimeFormatter();
  const request = useLocalWrite(requestPlanDelivery);
  const delivery = usePlanDeliveries().find(({ plan }) => plan.id === planId);

  function getButtonState(): Pick<ButtonProps, "icon" | "label" | "onPress"> {
    if (!pairing || !delivery) {
      const onPress = (): void => runWithWatch(() => request.mutate(planId));
      return { icon: Watch, label: t("plan.send"), onPress };
    }
    if (delivery.sentAt === null) {
      return {
        icon: Clock,
        label: t("plan.queued"),
        onPress: () => showToast(t("plan.queuedHint")),
      };
    }
    const hint = t("plan.deliveredHint", { time: formatSentTime(delivery.sentAt) });
    return { icon: Check, label: t("plan.delivered"), onPress: () => showToast(hint) };
  }

  return <Button variant="outline" {...props} {...getButtonState()} />;
}
