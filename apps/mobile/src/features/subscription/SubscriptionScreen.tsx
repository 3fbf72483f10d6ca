import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button, Panel, Screen, SectionHeader, Skeleton, Text } from "../../components";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useIsPaid } from "../../hooks/useIsPaid";
import { useOpenTerms } from "../../hooks/useOpenTerms";
import type { RootScreenProps } from "../../navigation/params";
import { BenefitGrid } from "./BenefitGrid";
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

export function SubscriptionScreen({ navigation }: RootScreenProps<"Subscription">): ReactElement {
  const { t } = useTranslation(["subscription", "watch", "shared"]);
  const isPaid = useIsPaid();
  const isOffline = useIsOffline();
  const openTerms = useOpenTerms();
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
      title={t("barTitle")}
      onBack={navigation.goBack}
      hero={<MembershipHero entitlement={entitlement} />}
      footer={(isPaid || offer || notice) && footer}
    >
      {!isPaid && (
        <>
          {isOffline && <Banner kind="offline" message={t("offline")} />}
          {offers.isPending && (
            <View
              accessible
              role="progressbar"
              aria-label={t("shared:loading")}
              className="flex-row justify-between"
            >
              <Skeleton height={116} width="48%" />
              <Skeleton height={116} width="48%" />
            </View>
          )}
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
      <BenefitGrid />
      <Panel className="gap-1">
        <Text variant="bodyStrong">{t("watch:supported.title")}</Text>
        <Text variant="caption" tone="muted">
          {`${t("watch:supported.wearOs")} ${t("watch:supported.others")}`}
        </Text>
      </Panel>
      <Text variant="caption" tone="muted">
        {t("terms")}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <Button
          variant="text"
          label={t("restore")}
          isBusy={runningAction === "restore"}
          isDisabled={isBlocked}
          onPress={() => runAction("restore")}
        />
        <Button
          variant="text"
          label={t("privacy")}
          onPress={() => navigation.navigate("Privacy")}
        />
        {openTerms && <Button variant="text" label={t("shared:terms.title")} onPress={openTerms} />}
      </View>
    </Screen>
  );
}
