import { getDeck, getSet } from "@spindrift/catalog";
import type { Trick } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components";

/** The card's deck, and its number in its set. */
export function ViewerCaption({ trick }: { trick: Trick }): ReactElement {
  const { t } = useTranslation("bag");
  const set = getSet(trick.setId);
  const number = set.tricks.findIndex(({ id }) => id === trick.id) + 1;
  return (
    <View aria-live="polite" className="flex-1 items-center">
      <Text variant="overline" tone="muted" numberOfLines={1}>
        {getDeck(trick.deckId).name}
      </Text>
      <Text variant="label" numberOfLines={1}>
        {t("viewer.setNumber", { set: set.name, number })}
      </Text>
    </View>
  );
}
