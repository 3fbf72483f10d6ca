import Ban from "lucide-react-native/icons/ban";
import ExternalLink from "lucide-react-native/icons/external-link";
import FileText from "lucide-react-native/icons/file-text";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import MapPin from "lucide-react-native/icons/map-pin";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sparkles from "lucide-react-native/icons/sparkles";
import Watch from "lucide-react-native/icons/watch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BrandMark, ListRow, Screen, Text } from "../../components";
import { useSpots } from "../../hooks/riderData";
import { useIsPaid } from "../../hooks/useIsPaid";
import { useOpenTerms } from "../../hooks/useOpenTerms";
import type { RootScreenProps } from "../../navigation/params";
import { useServices } from "../../services/ServicesContext";
import { useThemeColors } from "../../theme";
import { usePairing } from "../watch";
import { DeleteAccountRow } from "./deletion/DeleteAccountRow";
import { ExportRow } from "./ExportRow";
import { NamePanel } from "./NamePanel";
import { NotificationSettings } from "./NotificationSettings";
import { SettingsGroup } from "./SettingsGroup";
import { SignOutRow } from "./SignOutRow";
import { SportsRow } from "./SportsRow";
import { SyncRow } from "./sync/SyncRow";
import { UnitsRow } from "./UnitsRow";

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation(["settings", "shared"]);
  const colors = useThemeColors();
  const { appVersion } = useServices();
  const spotCount = useSpots().length;
  const isPaid = useIsPaid();
  const pairing = usePairing();
  const openTerms = useOpenTerms();

  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <NamePanel />

      <SettingsGroup title={t("group.riding")}>
        <SportsRow />
        <ListRow
          icon={MapPin}
          title={t("spots")}
          value={String(spotCount)}
          onPress={() => navigation.navigate("Spots")}
        />
        <UnitsRow />
      </SettingsGroup>

      <SettingsGroup title={t("group.devices")}>
        <ListRow
          icon={Watch}
          title={t("watch.title")}
          value={t(pairing ? "watch.paired" : "watch.unpaired")}
          onPress={() => navigation.navigate("WatchPairing")}
        />
        <ListRow
          icon={HeartPulse}
          title={t("heartRate")}
          onPress={() => navigation.navigate("HeartRateSensor")}
        />
      </SettingsGroup>

      <NotificationSettings />

      <SettingsGroup title={t("group.account")}>
        <ListRow
          icon={Sparkles}
          title={t("membership.title")}
          value={t(isPaid ? "membership.paid" : "membership.free")}
          onPress={() => navigation.navigate("Subscription")}
        />
        <SyncRow />
        <ListRow
          icon={Ban}
          title={t("blockedRiders")}
          onPress={() => navigation.navigate("BlockedRiders")}
        />
        <ExportRow />
      </SettingsGroup>

      <SettingsGroup title={t("group.about")}>
        <ListRow
          icon={ShieldCheck}
          title={t("privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        {openTerms && (
          <ListRow
            icon={ScrollText}
            title={t("shared:terms.title")}
            trailing={<ExternalLink size={18} color={colors.textMuted} />}
            onPress={openTerms}
          />
        )}
        <ListRow
          icon={FileText}
          title={t("licences.title")}
          onPress={() => navigation.navigate("Licences")}
        />
      </SettingsGroup>

      <SettingsGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </SettingsGroup>

      <View className="items-center gap-1 pt-2">
        <BrandMark size={36} color={colors.textMuted} />
        <Text variant="caption" tone="muted">
          {t("version", { version: appVersion })}
        </Text>
      </View>
    </Screen>
  );
}
