import { type Conditions, formatHeight, getCompassPoint } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Panel, SectionHeader, Stat } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { joinDetails } from "../../../i18n/details";

export function StartConditions({ conditions }: { conditions: Conditions }): ReactElement {
  const { t } = useTranslation("sessions");
  const { units } = useProfile();
  const { windKt, gustKt, windDir, waveM, tideM } = conditions;
  return (
    <Panel className="gap-2">
      <SectionHeader title={t("ride.conditions")} />
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        <Stat
          label={joinDetails([t("ride.wind"), getCompassPoint(windDir)])}
          value={Math.round(windKt)}
          unit={t("ride.knotsWithGusts", { gustKt: Math.round(gustKt) })}
        />
        {waveM !== null && <Stat label={t("ride.swell")} {...formatHeight(waveM, units)} />}
        {tideM !== null && <Stat label={t("ride.tide")} {...formatHeight(tideM, units)} />}
      </View>
    </Panel>
  );
}
