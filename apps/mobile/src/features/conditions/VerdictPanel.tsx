import type { SportOutlook } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Panel, Text } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { describeReason, describeWindow } from "./describeConditions";
import type { ForecastClock } from "./forecastTime";

type VerdictPanelProps = { outlooks: readonly SportOutlook[]; clock: ForecastClock };

/** Each sport's verdict with its reason and its Go window. */
export function VerdictPanel({ outlooks, clock }: VerdictPanelProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  return (
    <Panel padding="rows">
      {outlooks.map((outlook, index) => {
        const sport = t(`sport.${outlook.sport}`);
        const reason = describeReason(outlook, units);
        const window = describeWindow(outlook, clock);
        return (
          <View
            key={outlook.sport}
            accessible
            role="group"
            aria-label={`${sport}: ${t(`badge.${outlook.verdict}`)}. ${reason}. ${window ?? ""}`}
            className={`gap-0.5 py-2.5 ${index > 0 ? "border-t border-border" : ""}`}
          >
            <View className="flex-row items-center gap-2">
              <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
                <Text variant="bodyStrong" className="min-w-11">
                  {sport}
                </Text>
                {window && (
                  <Text variant="captionStrong" className="shrink">
                    {window}
                  </Text>
                )}
              </View>
              <Badge kind={outlook.verdict} />
            </View>
            <Text variant="caption" tone="muted">
              {reason}
            </Text>
          </View>
        );
      })}
    </Panel>
  );
}
