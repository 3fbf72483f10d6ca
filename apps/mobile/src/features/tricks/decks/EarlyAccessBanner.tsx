import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components";
import { showUpgradePrompt } from "../../subscription";

export function EarlyAccessBanner(): ReactElement {
  const { t } = useTranslation("tricks");
  return (
    <Banner
      kind="info"
      icon={Sparkles}
      message={t("decks.preview")}
      action={{ label: t("decks.unlock"), onPress: () => showUpgradePrompt("earlyAccess") }}
    />
  );
}
