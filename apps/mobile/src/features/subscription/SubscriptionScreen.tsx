import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  ListRow,
  Panel,
  Screen,
  SectionHeader,
  Skeleton,
  Text,
} from "../../components";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useIsPaid } from "../../hooks/useIsPaid";
import { FEATURE_ICONS, PAID_FEATURES } from "./benefits";
import { MembershipHero } from "./MembershipHero";
import { OfferPicker } from "./OfferPicker";
import { getFailureNotice, type Notice, useSubscriptionScreen } from "./useSubscriptionScreen";

const INFORMATIVE_NOTICES: readonly Notice[] = [
  "joined",
  "pending",
  "cancelled",
  "nothingToRestore",
  "unconfirmed",
];

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation(["subscription", "watch", "shared"]);
  const isPaid = useIsPaid();
  const isOffline = useIsOffline();
  const { offers, entitlement, planId, selectPlan, runAction, runningAction, notice } =
    useSubscriptionScreen();
  const offer = offers.data?.find((candidate) => candidate.planId === planId);
  const isBlocked = isOffline || runningAction !== null;
  const isNoticeOutdated = isPaid && (notice === "pending" || notice === "unconfirmed");

  const footer = (
    <>
      {notice && !isNoticeOutdated && (
        <Banner
          kind={INFORMATIVE_NOTICES.includes(notice) ? "info" : "error"}
          message={t(`notice.${notice}`)}
        />
      )}
      {isPaid && (
        <Button variant="outline" label={t("manage")} onPress={() => runAction("manage")} />
      )}
      {!isPaid && offer && (
        <>
          <Button
            label={t("purchase", { price: offer.priceText, period: t(`period.${planId}`) })}
            isBusy={runningAction === "purchase"}
            isDisabled={isBlocked}
            onPress={() => runAction("purchase")}
          />
          <Text variant="caption" tone="muted" className="text-center">
            {t("renewal")}
          </Text>
        </>
      )}
    </>
  );

  return (
    <Screen
      hero={<MembershipHero entitlement={entitlement} />}
      footer={(isPaid || offer || notice) && footer}
    >
      {!isPaid && (
        <>
          {isOffline && <Banner kind="offline" message={t("offline")} />}
          {offers.isPending && <Skeleton height={116} radius={20} />}
          {offers.isError && (
            <Banner
              kind="warning"
              message={t(`notice.${getFailureNotice(offers.error)}`)}
              action={{
                label: t("shared:action.retry"),
                onPress: () => offers.refetch(),
                isBusy: offers.isFetching,
              }}
            />
          )}
          {offers.data && (
            <OfferPicker offers={offers.data} planId={planId} onSelect={selectPlan} />
          )}
        </>
      )}
      <SectionHeader title={t("benefitsTitle")} />
      <Panel padding="rows">
        {PAID_FEATURES.map((feature) => (
          <ListRow
            key={feature}
            icon={FEATURE_ICONS[feature]}
            title={t(`benefits.${feature}.title`)}
            subtitle={
              feature === "watch"
                ? `${t("benefits.watch.message")} ${t("watch:supported.wearOs")}`
                : t(`benefits.${feature}.message`)
            }
          />
        ))}
      </Panel>
      <Text variant="caption" tone="muted">
        {t("watch:supported.others")}
      </Text>
      <Text variant="caption" tone="muted">
        {t("terms")}
      </Text>
      <Button
        variant="text"
        label={t("restore")}
        isBusy={runningAction === "restore"}
        isDisabled={isBlocked}
        onPress={() => runAction("restore")}
      />
    </Screen>
  );
}
