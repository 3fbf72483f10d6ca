import { getSet } from "@spindrift/catalog";
import { computeTrickProgress, type Deck, type Trick, type TrickSet } from "@spindrift/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Badge,
  Dialog,
  ListRow,
  Panel,
  SectionHeader,
  TrickRow,
  TrickStateMark,
} from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { useThemeColors } from "../../../theme";
import { findEntryTrick } from "./setLinks";

const UP_NEXT_COUNT = 3;

type SetRowProps = { set: TrickSet; upNext: readonly Trick[]; onPick: (trick: Trick) => void };

function SetRow({ set, upNext, onPick }: SetRowProps): ReactElement {
  const { t } = useTranslation("tricks");
  const bag = useBag();
  const upNextCount = upNext.filter((trick) => trick.setId === set.id).length;
  const entryTrick = findEntryTrick(set.tricks, bag);
  const progress = computeTrickProgress(set.tricks, bag);
  const upNextBadge =
    upNextCount > 0 ? (
      <Badge kind="upNext" label={t("path.upNextCount", { count: upNextCount })} />
    ) : undefined;
  return (
    <ListRow
      title={set.name}
      subtitle={t("progress", progress)}
      trailing={progress.fraction === 1 ? <TrickStateMark state="landed" /> : upNextBadge}
      onPress={entryTrick && (() => onPick(entryTrick))}
    />
  );
}

type SetPickerDialogProps = {
  isOpen: boolean;
  decks: readonly Deck[];
  upNext: readonly Trick[];
  /** Receives the trick to open the path at. */
  onPick: (trick: Trick) => void;
  onClose: () => void;
};

export function SetPickerDialog({
  isOpen,
  decks,
  upNext,
  onPick,
  onClose,
}: SetPickerDialogProps): ReactElement {
  const { t } = useTranslation("tricks");
  const colors = useThemeColors();
  return (
    <Dialog isOpen={isOpen} title={t("path.setPickerTitle")} onClose={onClose}>
      {upNext.length > 0 && (
        <>
          <SectionHeader title={t("path.upNext")} />
          <Panel padding="rows">
            {upNext.slice(0, UP_NEXT_COUNT).map((trick) => (
              <TrickRow
                key={trick.id}
                trick={trick}
                state="available"
                trailing={<ChevronRight size={20} color={colors.textMuted} />}
                subtitle={getSet(trick.setId).name}
                onPress={() => onPick(trick)}
              />
            ))}
          </Panel>
        </>
      )}
      {decks.map((deck) => (
        <Fragment key={deck.id}>
          <SectionHeader title={deck.name} />
          <Panel padding="rows">
            {deck.sets.map((set) => (
              <SetRow key={set.id} set={set} upNext={upNext} onPick={onPick} />
            ))}
          </Panel>
        </Fragment>
      ))}
    </Dialog>
  );
}
