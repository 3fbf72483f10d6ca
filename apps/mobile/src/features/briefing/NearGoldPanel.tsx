import { NEAR_GOLD_LAND_COUNT } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar, Text } from "../../components";
import { useThemeColors } from "../../theme";
import { InsightPanel, WithheldNote } from "../analytics";
import { BriefingTrickRow } from "./BriefingTrickRow";
import type { BriefingView } from "./briefingView";

export function NearGoldPanel({ view: { briefing, bag } }: { view: BriefingView }): ReactElement {
  const { t } = useTranslation("briefing");
  const colors = useThemeColors();
  const { nearGoldTricks } = briefing;
  return (
    <InsightPanel title={t("gold.title")}>
      {nearGoldTricks.map(({ trick, landCount, remainingLandCount, remainingSessionCount }) => {
        // A trick that lacks sessions can need more than ten landings.
        const total = landCount + remainingLandCount;
        return (
          <BriefingTrickRow
            key={trick.id}
            trick={trick}
            bag={bag}
            subtitle={
              remainingSessionCount === 1
                ? t("gold.today", { count: remainingLandCount })
                : t("gold.later", {
                    landCount: remainingLandCount,
                    sessionCount: remainingSessionCount,
                  })
            }
            trailing={<Text variant="numberSmall" tone="gold">{`${landCount}/${total}`}</Text>}
          >
            <ProgressBar
              fraction={landCount / total}
              color={colors.gold}
              height={6}
              label={t("gold.progress", { landCount, total })}
            />
          </BriefingTrickRow>
        );
      })}
      {nearGoldTricks.length === 0 && (
        <WithheldNote text={t("gold.withheld", { minimum: NEAR_GOLD_LAND_COUNT })} />
      )}
    </InsightPanel>
  );
}
