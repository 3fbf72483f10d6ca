import { BANDS, type Band } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Chip, ChipRow, Dialog, SwitchRow, Text } from "../../components";
import { type BagFilter, DEFAULT_FILTER, SORT_ORDERS } from "./bagCards";

type BagFilterDialogProps = {
  isOpen: boolean;
  filter: BagFilter;
  matchCount: number;
  onChange: (filter: BagFilter) => void;
  onClose: () => void;
};

export function BagFilterDialog({
  isOpen,
  filter,
  matchCount,
  onChange,
  onClose,
}: BagFilterDialogProps): ReactElement {
  const { t } = useTranslation(["bag", "shared"]);

  function toggleBand(band: Band): void {
    const bands = filter.bands.includes(band)
      ? filter.bands.filter((other) => other !== band)
      : [...filter.bands, band];
    onChange({ ...filter, bands });
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button
        label={t("filter.reset")}
        variant="outline"
        onPress={() => onChange({ ...DEFAULT_FILTER, sport: filter.sport })}
        className="min-w-24"
      />
      <Button
        label={t("filter.show", { count: matchCount })}
        onPress={onClose}
        className="flex-1"
      />
    </View>
  );
  return (
    <Dialog isOpen={isOpen} title={t("filter.title")} onClose={onClose} footer={footer}>
      <Text variant="overline" tone="muted">
        {t("filter.sortBy")}
      </Text>
      <ChipRow layout="wrap">
        {SORT_ORDERS.map((sortOrder) => (
          <Chip
            key={sortOrder}
            role="radio"
            label={t(`filter.sort.${sortOrder}`)}
            isSelected={filter.sortOrder === sortOrder}
            onPress={() => onChange({ ...filter, sortOrder })}
            className="min-w-[40%] grow"
          />
        ))}
      </ChipRow>
      <Text variant="overline" tone="muted" className="mt-1">
        {t("filter.band")}
      </Text>
      <ChipRow layout="wrap">
        {BANDS.map((band) => (
          <Chip
            key={band}
            role="checkbox"
            label={t(`shared:band.${band}`)}
            isSelected={filter.bands.includes(band)}
            onPress={() => toggleBand(band)}
            className="grow"
          />
        ))}
      </ChipRow>
      <SwitchRow
        title={t("filter.goldOnly")}
        value={filter.isGoldOnly}
        onChange={(isGoldOnly) => onChange({ ...filter, isGoldOnly })}
      />
    </Dialog>
  );
}
