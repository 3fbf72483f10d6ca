import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../account/AccountContext";
import { Hero, Screen } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { useTodaysPlan } from "../../hooks/useTodaysPlan";
import { LevelPanel } from "../bag";
import { RefreshNotice, TravelNotice, useActiveConditions, usePullToRefresh } from "../conditions";
import { StartSessionButton } from "../recording";
import { WatchStatusRow } from "../watch";
import { ConditionsCard } from "./ConditionsCard";
import { HomeHeader } from "./HomeHeader";
import { NoSpotCard } from "./NoSpotCard";
import { PlanSection } from "./PlanSection";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(["home", "conditions"]);
  const navigation = useNavigation();
  const { sync } = useAccount();
  const { sports } = useProfile();
  const conditions = useActiveConditions();
  const plan = useTodaysPlan();
  const sport = plan?.sport ?? conditions?.summary.best.sport ?? sports[0];
  const refreshControl = usePullToRefresh(() => {
    // A long upload must not keep the spinner turning.
    void sync.syncNow();
    return conditions?.refresh();
  });
  const spotName = conditions ? (conditions.spot.name ?? t("conditions:unsavedSpot")) : t("noSpot");

  return (
    <Screen
      refreshControl={refreshControl}
      hero={
        <Hero className="gap-2">
          <HomeHeader spotName={spotName} />
          {conditions ? <ConditionsCard conditions={conditions} /> : <NoSpotCard />}
          <StartSessionButton variant="accent" params={{ sport }} className="mt-1" />
        </Hero>
      }
    >
      {conditions && <RefreshNotice conditions={conditions} />}
      <TravelNotice />
      <LevelPanel onPress={() => navigation.navigate("Tabs", { screen: "Bag" })} />
      {sport && <PlanSection plan={plan} sport={sport} />}
      <WatchStatusRow />
    </Screen>
  );
}
