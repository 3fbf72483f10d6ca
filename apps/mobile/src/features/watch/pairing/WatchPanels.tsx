import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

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
