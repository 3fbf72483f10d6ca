import { useNavigation } from "@react-navigation/native";
import Watch from "lucide-react-native/icons/watch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Text } from "../../components";
import { useTodaysPlan } from "../../hooks/useTodaysPlan";
import { joinDetails } from "../../i18n/details";
import { useThemeColors } from "../../theme";
import { useLinkLabel } from "./link/useLinkLabel";
import { usePairing } from "./link/usePairing";
import { useSentTimeFormatter } from "./plans/useSentTimeFormatter";
import { usePlanDeliveries } from "./plans/useWatchPlans";

function usePlanLabel(): string | null {
  const { t } = useTranslation("watch");
  const formatSentTime = useSentTimeFormatter();
  const todaysPlanId = useTodaysPlan()?.id;
  const delivery = usePlanDeliveries().find(({ plan }) => plan.id === todaysPlanId);
  if (!delivery) return null;
  return delivery.sentAt === null
    ? t("statusRow.planQueued")
    : t("statusRow.planSent", { time: formatSentTime(delivery.sentAt) });
}

/** One line for Home. It renders nothing without a paired watch. */
export function WatchStatusRow(): ReactElement | null {
  const navigation = useNavigation();
  const colors = useThemeColors();
  const label = joinDetails([useLinkLabel(), usePlanLabel()]);
  if (!usePairing()) return null;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate("WatchPairing")}
      className="min-h-11 flex-row items-center justify-center gap-1.5 active:opacity-60"
    >
      <Watch size={16} color={colors.textMuted} />
      <Text variant="caption" tone="muted" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
