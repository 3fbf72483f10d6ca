import {
  getCompassPoint,
  getWindRange,
  type SportRange,
  type WindRange,
  type WindSport,
} from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Divider, ListRow, Panel, SegmentedControl, Stepper, Text } from "../../components";
import { CompassControl } from "./CompassControl";

const MAX_WIND_KT = 60;

type WindRangePanelProps = {
  sports: readonly [WindSport, ...WindSport[]];
  sportRanges: SportRange[];
  onChange: (sportRanges: SportRange[]) => void;
};

export function WindRangePanel({
  sports,
  sportRanges,
  onChange,
}: WindRangePanelProps): ReactElement {
  const { t } = useTranslation(["spots", "shared"]);
  const [sport, setSport] = useState(sports[0]);
  const range = getWindRange(sportRanges, sport);
  const { minKt, maxKt, goodDirs } = range;

  function updateRange(changes: Partial<WindRange>): void {
    const otherRanges = sportRanges.filter((other) => other.sport !== sport);
    onChange([...otherRanges, { ...range, ...changes, sport }]);
  }

  return (
    <Panel className="gap-2">
      <Text variant="heading" role="heading">
        {t("range.title", { sport: t(`shared:sport.${sport}`) })}
      </Text>
      {sports.length > 1 && (
        <SegmentedControl
          options={sports.map((value) => ({ value, label: t(`shared:sport.${value}`) }))}
          value={sport}
          onChange={setSport}
        />
      )}
      <View>
        <ListRow
          title={t("range.min")}
          subtitle={t("range.unit")}
          actions={
            <Stepper
              label={t("range.min")}
              value={minKt}
              max={maxKt - 1}
              onChange={(value) => updateRange({ minKt: value })}
            />
          }
        />
        <Divider />
        <ListRow
          title={t("range.max")}
          subtitle={t("range.unit")}
          actions={
            <Stepper
              label={t("range.max")}
              value={maxKt}
              min={minKt + 1}
              max={MAX_WIND_KT}
              onChange={(value) => updateRange({ maxKt: value })}
            />
          }
        />
        <Divider />
        <ListRow
          title={t("range.directions")}
          subtitle={
            goodDirs.length === 0
              ? t("range.anyDirection")
              : t("range.someDirections", { directions: goodDirs.map(getCompassPoint).join(", ") })
          }
        />
      </View>
      <CompassControl
        directions={goodDirs}
        onChange={(directions) => updateRange({ goodDirs: directions })}
      />
    </Panel>
  );
}
