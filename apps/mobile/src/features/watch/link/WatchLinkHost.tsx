import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../../account/AccountContext";
import { showToast } from "../../../components";
import { useBag, useGoals, useProfile } from "../../../hooks/riderData";
import { useIsPaid } from "../../../hooks/useIsPaid";
import { useServices } from "../../../services/ServicesContext";
import { revealCards } from "../../bag";
import { recordPlanDelivery } from "../plans/planRepository";
import { useWatchPlans } from "../plans/useWatchPlans";
import { buildCatalogMessage, buildRiderMessage, type WatchDocuments } from "./documents";
import type { WatchPairing } from "./pairings";
import { storeWatchSession } from "./storeWatchSession";
import { usePairing } from "./usePairing";
import { WatchSync } from "./WatchSync";

/** Null until the requested plans have loaded, so that the watch never loses them for a moment. */
function useDocuments(): WatchDocuments | null {
  const profile = useProfile();
  const isPaid = useIsPaid();
  const bag = useBag();
  const goals = useGoals();
  const plans = useWatchPlans();
  const catalogMessage = useMemo(
    () => buildCatalogMessage(profile.sports, isPaid),
    [profile.sports, isPaid],
  );
  return useMemo(() => {
    if (!plans) return null;
    return {
      catalogMessage,
      riderMessage: buildRiderMessage({ profile, isPaid, bag, goals, plans }),
    };
  }, [catalogMessage, profile, isPaid, bag, goals, plans]);
}

function PairedLink({ pairing }: { pairing: WatchPairing }): null {
  const { t } = useTranslation("watch");
  const navigation = useNavigation();
  const services = useServices();
  const { database } = useAccount();
  const documents = useDocuments();
  const [sync, setSync] = useState<WatchSync>();

  useEffect(() => {
    let isMounted = true;
    const newSync = new WatchSync(services, pairing, {
      onPlansDelivered: (plans) => recordPlanDelivery(database, plans, services.clock.getTime()),
      storeSession: async (session, track) => {
        const awards = await storeWatchSession(database, session, track);
        // After a sign-out, the cards and the toast would reach the next rider.
        if (!isMounted) return;
        revealCards(awards);
        const onPress = (): void => navigation.navigate("SessionReview", { sessionId: session.id });
        showToast(t("sessionArrived"), { action: { label: t("review"), onPress } });
      },
    });
    newSync.start();
    setSync(newSync);
    return () => {
      isMounted = false;
      newSync.stop();
    };
  }, [services, pairing, database, navigation, t]);

  useEffect(() => {
    if (documents) sync?.setDocuments(documents);
  }, [sync, documents]);
  return null;
}

/** The background link to the signed-in rider's watch. It keeps running after a lapse. */
export function WatchLinkHost(): ReactElement | null {
  const pairing = usePairing();
  return pairing ? <PairedLink pairing={pairing} /> : null;
}
