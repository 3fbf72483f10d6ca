import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactElement, type ReactNode, type Ref, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HERO_GRADIENT } from "../theme";
import { LightStatusBar } from "./Hero";
import { HeroBar } from "./HeroBar";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const FOOTER_PADDING = 12;
/** The scroll offset at which a hero's back button has left the screen. */
const HERO_BAR_SCROLL_Y = 52;

type ScreenHeaderProps = { title?: string; onBack?: () => void; actions?: ReactNode };

function ScreenHeader({ title, onBack, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[64px] flex-row items-center gap-2 px-4 pb-3 pt-2">
      {onBack && <IconButton icon={ChevronLeft} label={t("action.back")} onPress={onBack} />}
      <View className={`flex-1 ${onBack ? "pl-1" : ""}`}>
        {!!title && (
          <Text variant={onBack ? "titleSmall" : "title"} role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

/** Lies behind the scroll view, so that an iOS overscroll or pull to refresh continues the hero. */
function OverscrollFill({ color }: { color: string }): ReactElement {
  return <View className="absolute inset-x-0 top-0 h-1/2" style={{ backgroundColor: color }} />;
}

type ScreenProps = ScreenHeaderProps & {
  children: ReactNode;
  /** `scroll` and `fixed` pad the content by 16 with a gap of 12; `bare` is fixed and unpadded. */
  layout?: "scroll" | "fixed" | "bare";
  /** A Hero that replaces the header and scrolls away. `title` and `onBack` then appear in a bar. */
  hero?: ReactNode;
  /** The colour behind the status bar above `hero`. */
  heroColor?: string;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps["refreshControl"];
  scrollRef?: Ref<ScrollView>;
};

export function Screen({
  children,
  layout = "scroll",
  hero,
  heroColor = HERO_GRADIENT[0],
  footer,
  refreshControl,
  scrollRef,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;
  const footerInset = Math.max(bottomInset, FOOTER_PADDING);
  // The keyboard covers the home indicator, so the inset for it can slide under the keyboard.
  const keyboardOffset = footer ? FOOTER_PADDING - footerInset : -contentInset;
  const { title, onBack } = headerProps;
  const hasHeader = !hero && Boolean(title || onBack);
  const hasHeroBar = !!hero && !!onBack;
  const [isHeroScrolled, setIsHeroScrolled] = useState(false);
  const trackScroll: ScrollViewProps["onScroll"] = ({ nativeEvent }) =>
    setIsHeroScrolled(nativeEvent.contentOffset.y > HERO_BAR_SCROLL_Y);
  return (
    <View className="flex-1 bg-background">
      {!!hero && layout === "scroll" && <OverscrollFill color={heroColor} />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={{ flex: 1 }}
      >
        <View style={{ height: insets.top, backgroundColor: hero ? heroColor : undefined }} />
        {!!hero && <LightStatusBar />}
        {hasHeader && <ScreenHeader {...headerProps} />}
        {layout === "scroll" ? (
          <ScrollView
            ref={scrollRef}
            className="flex-1"
            contentContainerClassName="grow bg-background"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={hasHeroBar ? trackScroll : undefined}
            scrollEventThrottle={16}
          >
            {hero}
            <View
              className={`grow gap-3 px-4 ${hasHeader ? "" : "pt-3"}`}
              style={{ paddingBottom: contentInset + 16 }}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <>
            {hero}
            <View
              className={layout === "fixed" ? "flex-1 gap-3 px-4" : "flex-1"}
              style={{ paddingBottom: contentInset }}
            >
              {children}
            </View>
          </>
        )}
        {!!footer && (
          <View
            className="gap-2 border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: footerInset }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      {hasHeroBar && isHeroScrolled && (
        <Animated.View
          entering={FadeIn.duration(160)}
          style={{ position: "absolute", top: insets.top, left: 0, right: 0 }}
        >
          <HeroBar title={title} onBack={onBack} color={heroColor} />
        </Animated.View>
      )}
    </View>
  );
}
