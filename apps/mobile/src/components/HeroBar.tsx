import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ThemeScope } from "../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type HeroBarProps = { title?: string; onBack: () => void; color: string };

/** A title and a back button on a hero's top colour. The hero scrolls under it. */
export function HeroBar({ title, onBack, color }: HeroBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeScope
      testID="hero-bar"
      palette="hero"
      className="flex-row items-center gap-3 px-4 py-2"
      style={{ backgroundColor: color }}
    >
      <IconButton icon={ChevronLeft} variant="overlay" label={t("action.back")} onPress={onBack} />
      <Text variant="titleSmall" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
    </ThemeScope>
  );
}
