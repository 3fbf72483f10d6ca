import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeIn } from "react-native-reanimated";

import { ThemeScope } from "../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type HeroBarProps = { title?: string; onBack: () => void; color: string; top: number };

/** Keeps the title and the back button on screen once the hero's own have scrolled away. */
export function HeroBar({ title, onBack, color, top }: HeroBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Animated.View
      testID="hero-bar"
      entering={FadeIn.duration(160)}
      style={{ position: "absolute", top, left: 0, right: 0, backgroundColor: color }}
    >
      <ThemeScope palette="hero" className="flex-row items-center gap-3 px-4 py-2">
        <IconButton
          icon={ChevronLeft}
          variant="overlay"
          label={t("action.back")}
          onPress={onBack}
        />
        <Text variant="titleSmall" numberOfLines={1} className="flex-1">
          {title}
        </Text>
      </ThemeScope>
    </Animated.View>
  );
}
