import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Hero, Panel, SectionHeader, Text } from "../../../components";
import { WatchArt } from "./WatchArt";

type WatchHeroProps = {
  face: ComponentProps<typeof WatchArt>;
  title: string;
  message?: string;
  children?: ReactNode;
};

export function WatchHero({ face, title, message, children }: WatchHeroProps): ReactElement {
  return (
    <Hero shape="panel" className="items-center gap-2">
      <WatchArt {...face} />
      <Text variant="titleSmall" role="heading" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" aria-live="polite" className="text-center">
          {message}
        </Text>
      )}
      {children}
    </Hero>
  );
}

const GESTURE_NAMES = ["click", "doubleClick", "hold"] as const;

export function KeyGuide(): ReactElement {
  const { t } = useTranslation("watch");
  return (
    <>
      <SectionHeader title={t("keys.title")} />
      <Panel className="gap-3">
        <View className="flex-row gap-2">
          {GESTURE_NAMES.map((name) => (
            <View key={name} accessible className="flex-1 items-center">
              <Text variant="number">{t(`keys.${name}.gesture`)}</Text>
              <Text variant="captionStrong" tone="muted" className="text-center">
                {t(`keys.${name}.meaning`)}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="caption" tone="muted" className="text-center">
          {t("keys.rotary")}
        </Text>
      </Panel>
    </>
  );
}

export function SupportedWatches(): ReactElement {
  const { t } = useTranslation("watch");
  return (
    <>
      <SectionHeader title={t("supported.title")} />
      <Panel className="gap-2">
        <Text>{t("supported.wearOs")}</Text>
        <Text variant="caption" tone="muted">
          {t("supported.others")}
        </Text>
      </Panel>
    </>
  );
}
