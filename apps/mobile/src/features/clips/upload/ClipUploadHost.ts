import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { createStore } from "zustand";

import { useAccount } from "../../../account/AccountContext";
import { showToast } from "../../../components";
import { i18n } from "../../../i18n/i18n";
import { useServices } from "../../../services/ServicesContext";
import { showUpgradePrompt } from "../../subscription";
import { invalidateClipLists } from "../queries";
import { UploadQueue } from "./UploadQueue";
import { clipUploadTable, type UploadFailure } from "./uploadRepository";

const uploadRunRequests = createStore<number>(() => 0);

/** Skips the upload queue's backoff. */
export function requestUploadRun(): void {
  uploadRunRequests.setState((requestCount) => requestCount + 1);
}

function announceFailure(failure: UploadFailure): void {
  if (failure === "free_limit_reached") showUpgradePrompt("clips");
  else if (failure === "subscription_required") showUpgradePrompt("earlyAccess");
  else showToast(i18n.t("clips:upload.failedToast"), { kind: "error" });
}

/** Runs the upload queue for as long as the rider is signed in. */
export function ClipUploadHost(): null {
  const account = useAccount();
  const services = useServices();

  useEffect(() => {
    const queue = new UploadQueue(
      { account, services },
      {
        onFinished: async (outcome) => {
          await invalidateClipLists(account.queryClient);
          showToast(i18n.t(`clips:upload.outcome.${outcome}`));
        },
        onFailed: announceFailure,
      },
    );
    const subscriptions = [
      account.database.subscribe((tableNames) => {
        if (tableNames.has(clipUploadTable.name))
          queue.handleTableChange().catch(services.crashReporter.reportError);
      }),
      uploadRunRequests.subscribe(() => queue.run()),
      onlineManager.subscribe((isOnline) => isOnline && queue.run()),
      focusManager.subscribe((isFocused) => isFocused && queue.run()),
    ];
    queue.run();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      queue.stop();
    };
  }, [account, services]);
  return null;
}
