import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BrandMark, Button, IconButton, Text } from "../../components";
import { useThemeColors } from "../../theme";
import { STEP_NAMES, type StepName } from "./draft";

type StepHeaderProps = {
  stepName: StepName;
  title: string;
  subtitle: string;
  /** Hides `title` and `subtitle`. */
  isCompact?: boolean;
  onBack?: () => void;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
};

export function StepHeader({
  stepName,
  title,
  subtitle,
  isCompact = false,
  onBack,
  action,
}: StepHeaderProps): ReactElement {
  const { t } = useTranslation(["onboarding", "shared"]);
  const colors = useThemeColors();
  const stepIndex = STEP_NAMES.indexOf(stepName);
  return (
    <View className="gap-1">
      <View className="min-h-11 flex-row items-center gap-3">
        {onBack ? (
          <IconButton icon={ChevronLeft} label={t("shared:action.back")} onPress={onBack} />
        ) : (
          <BrandMark size={44} color={colors.progress} />
        )}
        <View
          accessible
          role="progressbar"
          aria-label={t("progress", { number: stepIndex + 1, count: STEP_NAMES.length })}
          className="flex-1 flex-row gap-1.5"
        >
          {STEP_NAMES.map((name, index) => (
            <View
              key={name}
              className={`h-1.5 max-w-12 flex-1 rounded-full ${index <= stepIndex ? "bg-progress" : "bg-border"}`}
            />
          ))}
        </View>
        {action && <Button {...action} variant="text" />}
      </View>
      {!isCompact && (
        <>
          <Text variant="title" role="heading" className="pt-2">
            {title}
          </Text>
          <Text tone="muted">{subtitle}</Text>
        </>
      )}
    </View>
  );
}
