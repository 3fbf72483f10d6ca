import { useNavigation } from "@react-navigation/native";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components";
import { useIsPaid } from "../../../hooks/useIsPaid";
import { useServices } from "../../../services/ServicesContext";
import { useLinkState } from "../link/linkState";

function DisconnectBanner(): ReactElement {
  const { t } = useTranslation("watch");
  const { openSettings } = useServices().location;
  const reason = useLinkState((state) => state.disconnectReason);
  if (reason === "outOfRange") return <Banner kind="info" message={t("paired.outOfRange")} />;
  return (
    <Banner
      kind="warning"
      icon={reason === "outdated" ? undefined : BluetoothOff}
      message={t(`problem.${reason}.message`)}
      action={
        reason === "unauthorized" ? { label: t("openSettings"), onPress: openSettings } : undefined
      }
    />
  );
}

export function LinkBanners(): ReactElement {
  const { t } = useTranslation("watch");
  const navigation = useNavigation();
  const isPaid = useIsPaid();
  const { client, failedSessionIds } = useLinkState();
  return (
    <>
      {!client && <DisconnectBanner />}
      {client && failedSessionIds.length > 0 && (
        <Banner
          kind="error"
          message={t("paired.storeFailed", { count: failedSessionIds.length })}
          // The next connection retries every session.
          action={{ label: t("tryAgain"), onPress: () => client.close() }}
        />
      )}
      {!isPaid && (
        <Banner
          kind="warning"
          message={t("paired.lapsed")}
          action={{ label: t("paired.renew"), onPress: () => navigation.navigate("Subscription") }}
        />
      )}
    </>
  );
}
