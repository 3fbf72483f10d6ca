import { useNavigation } from "@react-navigation/native";
import { getTrickState } from "@spindrift/domain";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Banner, SectionHeader, TrickCard } from "../../components";
import type { BriefingView } from "./briefingView";

const CARD_WIDTH = 96;

export function PlanStrip({ view }: { view: BriefingView }): ReactElement {
  const { t } = useTranslation("briefing");
  const navigation = useNavigation();
  const { briefing, bag, planId } = view;
  const editAction = planId
    ? {
        label: t("plan.edit"),
        icon: Pencil,
        onPress: () => navigation.navigate("Planner", { planId }),
      }
    : undefined;
  const unsuitableNames = briefing.unsuitableTricks.map(({ name }) => name).join(", ");
  return (
    <>
      <SectionHeader title={t(planId ? "plan.today" : "plan.suggested")} action={editAction} />
      <View className="-mx-4 -my-2">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2.5 px-4 py-2"
        >
          {briefing.planTricks.map((trick) => (
            <TrickCard
              key={trick.id}
              trick={trick}
              state={getTrickState(trick, bag)}
              width={CARD_WIDTH}
              onPress={() => navigation.navigate("TrickDetail", { trickId: trick.id })}
            />
          ))}
        </ScrollView>
      </View>
      {unsuitableNames !== "" && (
        <Banner kind="warning" message={t("plan.unsuitable", { tricks: unsuitableNames })} />
      )}
    </>
  );
}
