import { createFileName, getDeviceTimeZone, getLocalDayKey } from "@spindrift/domain";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../account/AccountContext";
import { showToast } from "../../components";
import { useServices } from "../../services/ServicesContext";

const mutationKey = ["export"];

/** `isExporting` also covers an export that another screen started. */
export function useExport(): { exportData: () => void; isExporting: boolean } {
  const { t } = useTranslation("settings");
  const { apiUrl, clock, sharing } = useServices();
  const { sync, getToken } = useAccount();
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: async () => {
      await sync.syncNow();
      const dayKey = getLocalDayKey(clock.getTime(), getDeviceTimeZone());
      await sharing.shareDownload({
        url: `${apiUrl}/me/export`,
        headers: { Authorization: `Bearer ${getToken()}` },
        fileName: createFileName(["spindrift", dayKey], "json"),
        mimeType: "application/json",
      });
    },
    onError: () => showToast(t("export.failed"), { kind: "error" }),
  });
  return { exportData: mutate, isExporting: useIsMutating({ mutationKey }) > 0 };
}
