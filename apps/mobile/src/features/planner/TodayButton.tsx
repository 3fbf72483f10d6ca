import type { Plan } from "@spindrift/domain";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components";
import { useTodaysPlan } from "../../hooks/useTodaysPlan";
import { StartSessionButton } from "../recording";
import { usePlanActions } from "./usePlanActions";

type TodayButtonProps = { plan: Plan; className?: string };

/** Makes `plan` today's, or starts a session when it already is. */
export function TodayButton({ plan, className }: TodayButtonProps): ReactElement {
  const { t } = useTranslation("planner");
  const { setTodaysPlan } = usePlanActions();
  if (useTodaysPlan()?.id === plan.id)
    return <StartSessionButton size="small" className={className} params={{ sport: plan.sport }} />;
  return (
    <Button
      size="small"
      variant="outline"
      className={className}
      icon={CalendarCheck}
      label={t("rideToday")}
      accessibilityLabel={t("rideTodayLabel", { name: plan.name })}
      onPress={() => setTodaysPlan(plan.id)}
    />
  );
}
