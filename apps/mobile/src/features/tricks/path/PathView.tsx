import { useNavigation } from "@react-navigation/native";
import { getSet, getSportTricks } from "@spindrift/catalog";
import type { Sport, Trick } from "@spindrift/domain";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { useIsPaid } from "../../../hooks/useIsPaid";
import { EarlyAccessBanner } from "../decks/EarlyAccessBanner";
import { GoalButton } from "../goal/GoalButton";
import { useGoalPath } from "../goal/useGoalPath";
import { useUpNext } from "../useUpNext";
import { SetGraph } from "./SetGraph";
import { SetLinkList } from "./SetLinkList";
import { SetPanel } from "./SetPanel";
import { SetPickerDialog } from "./SetPickerDialog";
import { findEntryTrick, listOpenDecks, listSetLinks } from "./setLinks";

type PathViewProps = {
  sport: Sport;
  /** Without one, the path opens at the rider's best "Up next" trick. */
  focusTrick: Trick | undefined;
  onFocus: (trick: Trick) => void;
};

/** Shows the sport's prerequisite graph one set at a time, with links to the neighbouring sets. */
export function PathView({ sport, focusTrick, onFocus }: PathViewProps): ReactElement | null {
  const { t } = useTranslation("tricks");
  const navigation = useNavigation();
  const bag = useBag();
  const isPaid = useIsPaid();
  const upNext = useUpNext(sport);
  const { goal, steps } = useGoalPath(sport);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Held in state so that the path stays on its set when a landing changes "Up next".
  const [openingTrick] = useState(upNext[0] ?? getSportTricks(sport)[0]);

  const anchorTrick = focusTrick ?? openingTrick;
  if (!anchorTrick) return null;

  const set = getSet(anchorTrick.setId);
  const decks = listOpenDecks(sport, isPaid);
  const sets = decks.flatMap((deck) => deck.sets);
  const nextSet = sets.includes(set) ? sets[sets.indexOf(set) + 1] : undefined;
  const nextSetTrick = nextSet && findEntryTrick(nextSet.tricks, bag);

  return (
    <View className="flex-1">
      <View className="flex-row gap-2 px-4 pb-2">
        <SetPanel set={set} onPress={() => setIsPickerOpen(true)} />
        <GoalButton
          goal={goal}
          stepCount={steps.length}
          onPress={() => navigation.navigate("GoalPath", { sport })}
        />
      </View>
      {anchorTrick.earlyAccess && !isPaid && (
        <View className="px-4 pb-2">
          <EarlyAccessBanner />
        </View>
      )}
      <SetGraph
        key={set.id}
        set={set}
        anchorTrick={anchorTrick}
        isAnchorHighlighted={focusTrick !== undefined}
        goalPath={steps}
        onOpen={(trick) => navigation.navigate("TrickDetail", { trickId: trick.id })}
        onFocus={onFocus}
      >
        <View className="gap-3 px-4 pb-4">
          <SetLinkList
            title={t("path.leadsTo")}
            links={listSetLinks(set, "nextIds", isPaid)}
            onFocus={onFocus}
          />
          <SetLinkList
            title={t("path.buildsOn")}
            links={listSetLinks(set, "prerequisiteIds", isPaid)}
            onFocus={onFocus}
          />
          {nextSetTrick && (
            <Button
              variant="outline"
              icon={ArrowRight}
              label={t("path.nextSet", { name: nextSet.name })}
              onPress={() => onFocus(nextSetTrick)}
            />
          )}
        </View>
      </SetGraph>
      <SetPickerDialog
        isOpen={isPickerOpen}
        decks={decks}
        upNext={upNext}
        onPick={(trick) => {
          setIsPickerOpen(false);
          onFocus(trick);
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
