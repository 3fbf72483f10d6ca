import type { Account } from "../../account/account";
import { callApi } from "../../api/client";
import type { Profile } from "../../api/types";

/** Has the server verify `receipt`, then pulls the profile that it changed. */
export async function submitReceipt({ api, sync }: Account, receipt: string): Promise<Profile> {
  const profile = await callApi(api.POST("/subscription/receipts", { body: { receipt } }));
  await sync.syncNow();
  return profile;
}
