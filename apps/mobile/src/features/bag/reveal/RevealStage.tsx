import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, BackHandler, Keyboard, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, Text, useIsShortScreen } from "../../../components";
import { useServices } from "../../../services/ServicesContext";
import { FIXED_COLORS, ThemeScope } from "../../../theme";
import { Rays } from "../Rays";

type RevealStageProps = {
  overline: string;
  title: string;
  isGold?: boolean;
  children: ReactNode;
  caption: ReactNode;
  buttonLabel: string;
  onContinue: () => void;
};

/** An overlay, because iOS cannot present a Modal while the dialog that dealt a card is closing. */
export function RevealStage({
  overline,
  title,
  isGold = false,
  children,
  caption,
  buttonLabel,
  onContinue,
}: RevealStageProps): ReactElement {
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const handleBackPress = useEffectEvent(onContinue);

  useEffect(() => {
    // A watch session can deal cards while the rider types, and the keyboard would cover the button.
    Keyboard.dismiss();
    haptics.play("card");
    AccessibilityInfo.announceForAccessibility(`${overline}. ${title}`);
  }, [haptics, overline, title]);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <ThemeScope
      palette="dark"
      role="dialog"
      aria-modal
      aria-label={overline}
      onAccessibilityEscape={onContinue}
      className="absolute inset-0 overflow-hidden bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 16 }}
    >
      <StatusBar style="light" />
      <Rays color={isGold ? FIXED_COLORS.gold : FIXED_COLORS.accent} />
      <ScrollView contentContainerClassName="grow items-center justify-evenly gap-3 px-4 py-3">
        <View className="items-center gap-1">
          <Text variant="overline" tone={isGold ? "gold" : "link"}>
            {overline}
          </Text>
          <Text
            variant={isShortScreen ? "title" : "display"}
            role="heading"
            className="text-center"
          >
            {title}
          </Text>
        </View>
        {children}
        <View className="w-full max-w-[320px] items-center gap-1">{caption}</View>
      </ScrollView>
      <Button label={buttonLabel} variant="accent" onPress={onContinue} className="mx-4" />
    </ThemeScope>
  );
}
