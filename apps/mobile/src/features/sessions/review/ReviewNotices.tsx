import type { Session } from "@spindrift/domain";
import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ApiErrorCode } from "../../../api/apiError";
import { describeError, describeErrorCode } from "../../../api/describeError";
import { Banner } from "../../../components";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import { getAggregateSyncState, useOutboxEntries } from "../../../hooks/useOutbox";
import { i18n } from "../../../i18n/i18n";
import type { Aggregate } from "../../../sync/operation";
import { retryAggregate } from "../../../sync/outbox";
import type { SessionTrack } from "../useSessionTrack";

function describeRefusal(code: ApiErrorCode): string {
  switch (code) {
    case "unknown_trick":
      return i18n.t("sessions:review.refusal.unknownTrick");
    case "payload_too_large":
      return i18n.t("sessions:review.refusal.tooLarge");
    case "invalid_request":
      return i18n.t("sessions:review.refusal.invalid");
    default:
      return describeErrorCode(code);
  }
}

type ReviewNoticesProps = { session: Session; trackQuery: SessionTrack["query"] };

export function ReviewNotices({ session, trackQuery }: ReviewNoticesProps): ReactElement {
  const { t } = useTranslation(["sessions", "shared"]);
  const isOffline = useIsOffline();
  const aggregate: Aggregate = { kind: "session", id: session.id };
  const syncState = getAggregateSyncState(useOutboxEntries(), aggregate);
  const retry = useLocalWrite(retryAggregate);
  const retryLabel = t("shared:action.retry");

  return (
    <>
      {syncState.state === "failed" && (
        <Banner
          kind="error"
          message={t("review.refused", { cause: describeRefusal(syncState.errorCode) })}
          action={{ label: retryLabel, onPress: () => retry.mutate(aggregate) }}
        />
      )}
      {syncState.state === "pending" && isOffline && (
        <Banner kind="offline" message={t("review.pending")} />
      )}
      {trackQuery.isPending && session.pointCount > 0 && (
        <Banner kind="info" icon={Route} message={t("review.trackLoading")} />
      )}
      {trackQuery.isError && isOffline && (
        <Banner kind="offline" message={t("review.trackOffline")} />
      )}
      {trackQuery.isError && !isOffline && (
        <Banner
          kind="warning"
          message={t("review.trackFailed", { cause: describeError(trackQuery.error) })}
          action={{ label: retryLabel, onPress: trackQuery.refetch }}
        />
      )}
    </>
  );
}
