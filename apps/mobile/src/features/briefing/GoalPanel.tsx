import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components";
import { InsightPanel, WithheldNote } from "../analytics";
import { BriefingTrickRow } from "./BriefingTrickRow";
import type { BriefingView } from "./briefingView";
import { CoachingCue } from "./CoachingCue";

export function GoalPanel({ view }: { view: BriefingView }): ReactElement {
  const { t } = useTranslation("briefing");
  const navigation = useNavigation();
  const { sport, briefing, bag, isExample } = view;
  const { goal, next, remainingCount = 0 } = briefing.goalStep ?? {};
  return (
    <InsightPanel
      title={t("goal.title")}
      sample={next ? t("goal.remaining", { count: remainingCount }) : undefined}
    >
      {!goal && <WithheldNote text={t("goal.withheld")} />}
      {goal && !next && <BriefingTrickRow trick={goal} bag={bag} subtitle={t("goal.reached")} />}
      {goal && next && (
        <BriefingTrickRow
          trick={next}
          bag={bag}
          subtitle={next === goal ? t("goal.ready") : t("goal.next", { goal: goal.name })}
        >
          <CoachingCue trick={next} />
        </BriefingTrickRow>
      )}
      {!isExample && (
        <Button
          variant="outline"
          size="small"
          icon={Flag}
          label={t(next ? "goal.path" : "goal.choose")}
          onPress={() => navigation.navigate("GoalPath", { sport })}
        />
      )}
    </InsightPanel>
  );
}
