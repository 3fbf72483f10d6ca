import { listDeckTricks } from "@spindrift/catalog";
import { computeTrickProgress, type Deck } from "@spindrift/domain";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge, CardArt, ProgressBar, Text } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { FIXED_COLORS, SPORT_COLORS, ThemeScope } from "../../../theme";
import { useTrickStates } from "../useTrickStates";
import { listCoverTricks } from "./coverTricks";

function DeckBadge({ deck, isComplete }: { deck: Deck; isComplete: boolean }): ReactElement | null {
  const { t } = useTranslation("tricks");
  const getState = useTrickStates();
  if (isComplete) return <Badge kind="landed" icon={Check} label={t("decks.complete")} />;
  if (deck.earlyAccess) return <Badge kind="member" isMultiline label={t("decks.earlyAccess")} />;
  const count = listDeckTricks(deck).filter((trick) => getState(trick) === "available").length;
  return count > 0 ? <Badge kind="upNext" label={t("path.upNextCount", { count })} /> : null;
}

/** A stack of cards whose top one shows a typical trick of `deck`. */
export function DeckTile({ deck, onPress }: { deck: Deck; onPress: () => void }): ReactElement {
  const { t } = useTranslation("tricks");
  const [, typicalTrick] = useMemo(() => listCoverTricks(deck), [deck]);
  const progress = computeTrickProgress(listDeckTricks(deck), useBag());
  const progressLabel = t("progress", progress);
  const { light, base, deep } = SPORT_COLORS[deck.sport];
  return (
    <Pressable role="button" onPress={onPress} className="grow active:opacity-80">
      <View className="mx-6 h-[5px] rounded-t-lg" style={{ backgroundColor: light }} />
      <View className="mx-3.5 h-[5px] rounded-t-lg" style={{ backgroundColor: base }} />
      <ThemeScope
        palette="hero"
        className="grow overflow-hidden rounded-2xl"
        style={{ backgroundColor: deep }}
      >
        {/* The artwork is cropped where its deep water meets the tile's colour. */}
        <View className="aspect-[20/21] w-full overflow-hidden">
          <View className="absolute inset-x-0 top-0 aspect-[5/7]">
            {typicalTrick && <CardArt trick={typicalTrick} />}
          </View>
          <View className="absolute inset-x-2.5 bottom-1 items-start">
            <DeckBadge deck={deck} isComplete={progress.fraction === 1} />
          </View>
        </View>
        <View className="grow justify-between gap-1.5 px-2.5 pb-3 pt-1">
          <Text variant="titleTiny">{deck.name}</Text>
          <View className="gap-1.5">
            <Text variant="captionStrong" tone="muted">
              {progressLabel}
            </Text>
            <View aria-hidden>
              <ProgressBar
                fraction={progress.fraction}
                label={progressLabel}
                color={FIXED_COLORS.accent}
                height={6}
              />
            </View>
          </View>
        </View>
      </ThemeScope>
    </Pressable>
  );
}
