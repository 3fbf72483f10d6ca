import {
  type LandingComparison,
  MIN_GROUP_ATTEMPT_COUNT,
  MIN_GROUP_SESSION_COUNT,
} from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatPercent } from "../formatFigures";
import { Takeaway, WithheldNote } from "../InsightPanel";

type ComparisonNoteProps<Key> = {
  subject: "spots" | "wind";
  comparison: LandingComparison<Key>;
  getName: (key: Key) => string;
  /** Follows the sentence that names the leader. */
  advice: string;
};

/** Names the leader, says that none leads, or says what a comparison needs. */
export function ComparisonNote<Key>({
  subject,
  comparison: { leader, ratedGroupCount },
  getName,
  advice,
}: ComparisonNoteProps<Key>): ReactElement {
  const { t } = useTranslation("analytics");
  if (leader) {
    const rates = { rate: formatPercent(leader.rate), otherRate: formatPercent(leader.otherRate) };
    const finding = t(`${subject}.leader`, { ...rates, name: getName(leader.key) });
    return <Takeaway text={`${finding} ${advice}`} />;
  }
  if (ratedGroupCount > 1) return <Takeaway text={t(`${subject}.even`)} />;
  return (
    <WithheldNote
      text={t(`${subject}.withheld`, {
        attemptCount: MIN_GROUP_ATTEMPT_COUNT,
        sessionCount: MIN_GROUP_SESSION_COUNT,
        ratedGroupCount,
      })}
    />
  );
}

/** The attempts and sessions of all groups together. */
export function sumGroups({ groups }: LandingComparison<unknown>): {
  attemptCount: number;
  sessionCount: number;
} {
  return {
    attemptCount: groups.reduce((sum, { totals }) => sum + totals.attemptCount, 0),
    sessionCount: groups.reduce((sum, { totals }) => sum + totals.sessionCount, 0),
  };
}
