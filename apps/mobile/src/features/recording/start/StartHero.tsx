import { useNavigation } from "@react-navigation/native";
import { getSportTricks } from "@spindrift/catalog";
import { listOutlooks, type Sport } from "@spindrift/domain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Badge, CardArt, CardFrame, Hero, IconButton, Text } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { SPORT_COLORS } from "../../../theme";
import { describeReason, useActiveConditions } from "../../conditions";
import { SportPicker } from "./SportPicker";

const MAX_COVER_WIDTH = 100;
const COVER_WIDTH_FRACTION = 0.26;

function SportCover({ sport }: { sport: Sport }): ReactElement {
  const width = Math.min(MAX_COVER_WIDTH, useWindowDimensions().width * COVER_WIDTH_FRACTION);
  const coverTrick = getSportTricks(sport).find(
    ({ band, motion }) => band === "am" && motion.kind === "air" && motion.spinDeg === 0,
  );
  return (
    <View style={{ transform: [{ rotate: "5deg" }] }}>
      <CardFrame width={width} isGold={false}>
        {coverTrick && <CardArt trick={coverTrick} />}
      </CardFrame>
    </View>
  );
}

/** The sport's name, with its verdict at the active spot when there is a current forecast. */
function SportSummary({ sport }: { sport: Sport }): ReactElement {
  const { t } = useTranslation(["recording", "conditions", "shared"]);
  const { units } = useProfile();
  const conditions = useActiveConditions();
  const outlooks = conditions ? listOutlooks(conditions.summary) : [];
  const outlook = outlooks.find((item) => item.sport === sport && item.verdict !== "unknown");
  return (
    <View className="flex-1 gap-0.5">
      {conditions && (
        <Text variant="overline" numberOfLines={1}>
          {conditions.spot.name ?? t("conditions:unsavedSpot")}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="display" className="pr-1">
          {t(`shared:sport.${sport}`)}
        </Text>
        {outlook && <Badge kind={outlook.verdict} />}
      </View>
      <Text variant="label">{outlook ? describeReason(outlook, units) : t("start.ready")}</Text>
    </View>
  );
}

type StartHeroProps = { sports: readonly Sport[]; sport: Sport; onChange: (sport: Sport) => void };

export function StartHero({ sports, sport, onChange }: StartHeroProps): ReactElement {
  const { t } = useTranslation(["recording", "shared"]);
  const navigation = useNavigation();
  const { deep, base } = SPORT_COLORS[sport];
  return (
    <Hero colors={[deep, base]} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconButton
          icon={ChevronLeft}
          variant="overlay"
          label={t("shared:action.back")}
          onPress={navigation.goBack}
        />
        <Text variant="titleSmall" role="heading" numberOfLines={1} className="flex-1">
          {t("start.title")}
        </Text>
      </View>
      <View className="-mt-1 flex-row items-center gap-3 pb-1 pr-2">
        <SportSummary sport={sport} />
        <SportCover sport={sport} />
      </View>
      {sports.length > 1 && <SportPicker sports={sports} value={sport} onChange={onChange} />}
    </Hero>
  );
}
