import { useNavigation } from "@react-navigation/native";
import { getTrick } from "@spindrift/catalog";
import { formatLocalTime, getDeviceTimeZone } from "@spindrift/domain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Hero, IconButton, Text, TrickCard } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { useIsPaid } from "../../hooks/useIsPaid";
import type { Entitlement } from "../../services/subscription";

const HERO_CARDS = [
  { trickId: "wing-frontside-360", angle: "-10deg" },
  { trickId: "surf-frontside-air-reverse", angle: "0deg" },
  { trickId: "kite-back-roll", angle: "10deg" },
];

function getStatusKey(
  isPaid: boolean,
  entitlement: Entitlement | undefined,
): "lapsed" | "paidUntil" | "renews" | "ends" {
  if (!isPaid) return "lapsed";
  // The membership was bought with another store account, which alone knows whether it renews.
  if (!entitlement?.isPaid) return "paidUntil";
  return entitlement.willRenew ? "renews" : "ends";
}

export function MembershipHero({
  entitlement,
}: {
  entitlement: Entitlement | undefined;
}): ReactElement {
  const { t } = useTranslation(["subscription", "shared"]);
  const navigation = useNavigation();
  const { paidUntil } = useProfile();
  const isPaid = useIsPaid();
  const unpaidTitle = paidUntil === null ? t("title.free") : t("title.lapsed");
  return (
    <Hero className="gap-1">
      <View className="flex-row justify-between">
        <IconButton
          icon={ChevronLeft}
          variant="overlay"
          label={t("shared:action.back")}
          onPress={navigation.goBack}
        />
        <View aria-hidden className="flex-row pb-2 pr-2 pt-1">
          {HERO_CARDS.map(({ trickId, angle }) => (
            <View key={trickId} className="-ml-4" style={{ transform: [{ rotate: angle }] }}>
              <TrickCard trick={getTrick(trickId)} state="landed" width={64} />
            </View>
          ))}
        </View>
      </View>
      <Text variant="overline" tone="link">
        {t("overline")}
      </Text>
      <Text variant="title" role="heading">
        {isPaid ? t("title.member") : unpaidTitle}
      </Text>
      <Text>
        {paidUntil === null
          ? t("status.free")
          : t(`status.${getStatusKey(isPaid, entitlement)}`, {
              date: formatLocalTime(paidUntil, getDeviceTimeZone(), "D MMMM YYYY"),
            })}
      </Text>
    </Hero>
  );
}
