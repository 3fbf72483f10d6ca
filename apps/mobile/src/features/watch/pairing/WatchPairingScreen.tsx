import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, Skeleton } from "../../../components";
import type { RootScreenProps } from "../../../navigation/params";
import { usePairing } from "../link/usePairing";
import { PairedWatchScreen } from "./PairedWatchScreen";
import { PairingFlowScreen } from "./PairingFlowScreen";

export function WatchPairingScreen({ navigation }: RootScreenProps<"WatchPairing">): ReactElement {
  const { t } = useTranslation("watch");
  const pairing = usePairing();
  if (pairing) return <PairedWatchScreen pairing={pairing} onBack={navigation.goBack} />;
  if (pairing === null) return <PairingFlowScreen onBack={navigation.goBack} />;
  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <Skeleton height={320} radius={20} />
    </Screen>
  );
}
