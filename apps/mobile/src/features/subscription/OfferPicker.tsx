import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge, Text } from "../../components";
import type { Offer, PlanId } from "../../services/subscription";
import { useThemeColors } from "../../theme";

type OfferPickerProps = { offers: Offer[]; planId: PlanId; onSelect: (planId: PlanId) => void };

/** Rounded down, so the claim is never more than the real saving. */
function getAnnualSavingPercent(offers: Offer[]): number {
  const annual = offers.find(({ planId }) => planId === "annual");
  const monthly = offers.find(({ planId }) => planId === "monthly");
  return annual && monthly ? Math.floor(100 * (1 - annual.price / (12 * monthly.price))) : 0;
}

export function OfferPicker({ offers, planId, onSelect }: OfferPickerProps): ReactElement {
  const { t } = useTranslation("subscription");
  const colors = useThemeColors();
  const savingPercent = getAnnualSavingPercent(offers);
  return (
    <View role="radiogroup" className="flex-row gap-3">
      {offers.map((offer) => {
        const isSelected = offer.planId === planId;
        return (
          <Pressable
            key={offer.planId}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(offer.planId)}
            className={`flex-1 gap-1 rounded-panel border-2 bg-surface p-3 active:opacity-70 ${isSelected ? "border-progress" : "border-border"}`}
          >
            <View className="min-h-6 flex-row items-center justify-between">
              <Text variant="bodyStrong">{t(`plan.${offer.planId}`)}</Text>
              {isSelected ? (
                <CircleCheck size={22} color={colors.link} />
              ) : (
                <Circle size={22} color={colors.borderStrong} />
              )}
            </View>
            <Text variant="number">{offer.priceText}</Text>
            <View className="flex-row flex-wrap items-center justify-between gap-1">
              <Text variant="caption" tone="muted">
                {t(`period.${offer.planId}`)}
              </Text>
              {offer.planId === "annual" && savingPercent > 0 && (
                <Badge kind="go" label={t("saving", { percent: savingPercent })} />
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
