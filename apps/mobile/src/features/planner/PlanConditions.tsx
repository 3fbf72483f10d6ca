import type { SportOutlook } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Banner, Hero, Text } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { describeReason, useActiveSpot } from "../conditions";

/** The conditions that the plan's tricks were checked against. */
export function PlanConditions({ outlook }: { outlook: SportOutlook | undefined }): ReactElement {
  const { t } = useTranslation(["planner", "conditions"]);
  const { units } = useProfile();
  const spot = useActiveSpot();
  if (!outlook || outlook.verdict === "unknown")
    return <Banner kind="info" message={t("unknownConditions")} />;
  return (
    <Hero shape="panel" className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {spot?.name ?? t("conditions:unsavedSpot")}
        </Text>
        <Text variant="caption" tone="muted">
          {describeReason(outlook, units)}
        </Text>
      </View>
      <Badge kind={outlook.verdict} />
    </Hero>
  );
}
