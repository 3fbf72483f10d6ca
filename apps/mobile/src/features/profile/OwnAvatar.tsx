import { HOUR_MS } from "@spindrift/domain";
import { skipToken, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { useAccount } from "../../account/AccountContext";
import { callApi } from "../../api/client";
import { Avatar } from "../../components";
import { useProfile } from "../../hooks/riderData";

const URL_REFRESH_INTERVAL_MS = 12 * HOUR_MS;

/** The stored URL expires without a profile change, so a fresh one is requested beside it. */
export function OwnAvatar({ size }: { size: number }): ReactElement {
  const { api } = useAccount();
  const { displayName, avatarUrl: storedUrl } = useProfile();
  const { data: freshUrl } = useQuery({
    queryKey: ["avatarUrl", storedUrl],
    queryFn: storedUrl ? async () => (await callApi(api.GET("/me"))).avatarUrl : skipToken,
    staleTime: URL_REFRESH_INTERVAL_MS,
  });
  return <Avatar name={displayName} url={freshUrl ?? storedUrl} size={size} />;
}
