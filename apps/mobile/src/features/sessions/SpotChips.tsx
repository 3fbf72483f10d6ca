import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow, Text } from "../../components";
import { useSpots } from "../../hooks/riderData";

type SpotChipsProps = { spotId: string | null; onChange: (spotId: string | null) => void };

/** Renders nothing for a rider without spots. */
export function SpotChips({ spotId, onChange }: SpotChipsProps): ReactElement | null {
  const { t } = useTranslation("sessions");
  const spots = useSpots();
  if (spots.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={t("spot.label")} className="gap-1.5">
      <Text variant="captionStrong" tone="muted">
        {t("spot.label")}
      </Text>
      <ChipRow>
        {[...spots, { id: null, name: t("spot.none") }].map(({ id, name }) => (
          <Chip
            key={id ?? "none"}
            role="radio"
            label={name}
            isSelected={id === spotId}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
