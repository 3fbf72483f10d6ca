import ChevronRight from "lucide-react-native/icons/chevron-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Banner, Text } from "../../components";
import { useThemeColors } from "../../theme";
import type { LocationProblem } from "./locationProblem";

type SessionWarningProps = {
  problem: LocationProblem | "saveFailed" | "trackingFailed";
  kind: "warning" | "error";
  action?: { label: string; onPress: () => void };
  /** One line that is itself the action, for the live screen of a small phone. */
  isCompact: boolean;
};

export function SessionWarning({
  problem,
  kind,
  action,
  isCompact,
}: SessionWarningProps): ReactElement {
  const { t } = useTranslation("recording");
  const colors = useThemeColors();
  const message = t(`warning.${problem}`);
  if (!isCompact) return <Banner kind={kind} message={message} action={action} />;

  const isError = kind === "error";
  const color = isError ? colors.danger : colors.warning;
  return (
    <Pressable
      role={action ? "button" : "alert"}
      aria-label={action ? `${message} ${action.label}` : message}
      onPress={action?.onPress}
      hitSlop={4}
      className={`h-9 flex-row items-center gap-2 rounded-full border px-3 active:opacity-60 ${isError ? "border-danger/40 bg-danger/10" : "border-marginal/60 bg-marginal/15"}`}
    >
      <TriangleAlert size={16} color={color} />
      <Text variant="captionStrong" numberOfLines={1} className="flex-1">
        {t(`warningShort.${problem}`)}
      </Text>
      {action && <ChevronRight size={16} color={color} />}
    </Pressable>
  );
}
