import { findTrick, getSportTricks } from "@spindrift/catalog";
import { compareBands, isTrickOpen, type Sport, type Trick } from "@spindrift/domain";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog, SearchField } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { useIsPaid } from "../../../hooks/useIsPaid";
import { useUpNext } from "../useUpNext";
import { SearchResults } from "./SearchResults";

type TrickPickerProps = {
  sport: Sport;
  /** Listed first, in this order. "Up next", the bag and the locked tricks follow. */
  preferredIds?: readonly string[];
  excludedIds?: readonly string[];
  onPick: (trick: Trick) => void;
};

function TrickPicker({ sport, preferredIds, excludedIds, onPick }: TrickPickerProps): ReactElement {
  const { t } = useTranslation("tricks");
  const [query, setQuery] = useState("");
  const bag = useBag();
  const isPaid = useIsPaid();
  const upNext = useUpNext(sport);

  const tricks = useMemo(() => {
    const easiestFirst = [...getSportTricks(sport)].sort(compareBands);
    const preferred = (preferredIds ?? []).flatMap((id) => findTrick(id) ?? []);
    const landed = easiestFirst.filter((trick) => bag.has(trick.id)).reverse();
    const excluded = new Set(excludedIds);
    return [...new Set([...preferred, ...upNext, ...landed, ...easiestFirst])].filter(
      (trick) => !excluded.has(trick.id) && (isTrickOpen(trick, isPaid) || bag.has(trick.id)),
    );
  }, [sport, preferredIds, excludedIds, upNext, bag, isPaid]);

  return (
    <>
      <SearchField label={t("search.label")} value={query} onChangeText={setQuery} />
      <SearchResults query={query} tricks={tricks} onPick={onPick} />
    </>
  );
}

type TrickPickerDialogProps = TrickPickerProps & {
  isOpen: boolean;
  title?: string;
  /** Also called after `onPick`. */
  onClose: () => void;
};

export function TrickPickerDialog({
  isOpen,
  title,
  onPick,
  onClose,
  ...pickerProps
}: TrickPickerDialogProps): ReactElement {
  const { t } = useTranslation("tricks");
  return (
    <Dialog isOpen={isOpen} title={title ?? t("picker.title")} layout="list" onClose={onClose}>
      <TrickPicker
        {...pickerProps}
        onPick={(trick) => {
          onPick(trick);
          onClose();
        }}
      />
    </Dialog>
  );
}
