import { useNavigation } from "@react-navigation/native";
import { formatLocalTime, getDeviceTimeZone } from "@spindrift/domain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Hero, IconButton, Text } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { useIsPaid } from "../../hooks/useIsPaid";
import type { Entitlement } from "../../services/subscription";
import { CardHand } from "./CardHand";

const HERO_TRICK_IDS = ["wing-frontside-360", "surf-frontside-air-reverse", "kite-back-roll"];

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
        <View className="pb-3 pr-2">
          <CardHand trickIds={HERO_TRICK_IDS} cardWidth={64} />
        </View>
      </View>
      {isPaid ? (
        <Badge kind="member" className="self-start" />
      ) : (
        <Text variant="overline" tone="link">
          {t("overline")}
        </Text>
      )}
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
