import { useMutation } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Unlink from "lucide-react-native/icons/unlink";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  ConfirmDialog,
  ListRow,
  Panel,
  ProgressBar,
  Screen,
  SectionHeader,
  Text,
} from "../../../components";
import { useIsPaid } from "../../../hooks/useIsPaid";
import { useServices } from "../../../services/ServicesContext";
import { FIXED_COLORS } from "../../../theme";
import { useLinkState } from "../link/linkState";
import { scheduleWatchRemoval, type WatchPairing } from "../link/pairings";
import { useLinkLabel } from "../link/useLinkLabel";
import { useSentTimeFormatter } from "../plans/useSentTimeFormatter";
import { usePlanDeliveries } from "../plans/useWatchPlans";
import { KeyGuide } from "./KeyGuide";
import { LinkBanners } from "./LinkBanners";
import { WatchHero } from "./WatchPanels";

const LOW_BATTERY_PERCENT = 20;

function StatusHero({ watchName }: { watchName: string }): ReactElement {
  const { t } = useTranslation("watch");
  const linkLabel = useLinkLabel();
  const { client, status } = useLinkState();
  const percent = client ? (status?.batteryPercent ?? null) : null;
  const face = {
    heading: t("scan.faceHeading"),
    value: percent === null ? "– –" : `${percent}%`,
    caption: t("paired.faceCaption"),
    gauge:
      percent === null
        ? undefined
        : {
            fraction: percent / 100,
            color: percent > LOW_BATTERY_PERCENT ? FIXED_COLORS.go : FIXED_COLORS.marginal,
          },
  };
  const message =
    percent === null ? linkLabel : `${linkLabel} · ${t("paired.battery", { percent })}`;
  return <WatchHero face={face} title={watchName} message={message} />;
}

function TransferPanel(): ReactElement | null {
  const { t } = useTranslation("watch");
  const transfer = useLinkState((state) => state.transfer);
  if (!transfer) return null;
  const { index, count, fraction } = transfer;
  const label = t("paired.transfer", {
    number: index + 1,
    count,
    percent: Math.floor(fraction * 100),
  });
  return (
    <Panel className="gap-2">
      <Text variant="bodyStrong">{label}</Text>
      <ProgressBar fraction={fraction} label={label} />
      <Text variant="caption" tone="muted">
        {t("paired.transferHint")}
      </Text>
    </Panel>
  );
}

function PlanList(): ReactElement {
  const { t } = useTranslation("watch");
  const deliveries = usePlanDeliveries();
  const formatSentTime = useSentTimeFormatter();
  return (
    <>
      <SectionHeader title={t("paired.plans")} />
      <Panel padding={deliveries.length > 0 ? "rows" : "regular"}>
        {deliveries.map(({ plan, sentAt }) => (
          <ListRow
            key={plan.id}
            icon={sentAt === null ? Clock : Check}
            title={plan.name}
            subtitle={
              sentAt === null
                ? t("plan.queued")
                : t("paired.planSent", { time: formatSentTime(sentAt) })
            }
          />
        ))}
        {deliveries.length === 0 && <Text tone="muted">{t("paired.noPlans")}</Text>}
      </Panel>
    </>
  );
}

type PairedWatchScreenProps = { pairing: WatchPairing; onBack: () => void };

export function PairedWatchScreen({ pairing, onBack }: PairedWatchScreenProps): ReactElement {
  const { t } = useTranslation(["watch", "shared"]);
  const isPaid = useIsPaid();
  const { preferences } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const unpair = useMutation({
    mutationFn: () => scheduleWatchRemoval(preferences, pairing.accountId, "unpair"),
  });

  return (
    <Screen title={t("title")} onBack={onBack}>
      <StatusHero watchName={pairing.watchName ?? t("unnamedWatch")} />
      <LinkBanners />
      <TransferPanel />
      {isPaid && <PlanList />}
      <KeyGuide />
      <Panel padding="rows">
        <ListRow
          icon={Unlink}
          title={t("unpair.open")}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </Panel>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("unpair.title")}
        message={t("unpair.message")}
        confirmLabel={t("unpair.confirm")}
        isBusy={unpair.isPending}
        error={unpair.isError ? t("shared:saveFailed") : null}
        onConfirm={unpair.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
