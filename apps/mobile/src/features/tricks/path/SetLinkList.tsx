import { getDeck } from "@spindrift/catalog";
import { getTrickState, type Trick } from "@spindrift/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ListRow, Panel, SectionHeader, TrickCard } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { findEntryTrick, type SetLink } from "./setLinks";

type SetLinkListProps = { title: string; links: SetLink[]; onFocus: (trick: Trick) => void };

export function SetLinkList({ title, links, onFocus }: SetLinkListProps): ReactElement | null {
  const bag = useBag();
  if (links.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeader title={title} />
      <Panel padding="rows">
        {links.map(({ set, tricks }) => {
          const entryTrick = findEntryTrick(tricks, bag);
          if (!entryTrick) return null;
          return (
            <ListRow
              key={set.id}
              title={set.name}
              subtitle={`${getDeck(set.deckId).name} · ${tricks.map(({ name }) => name).join(", ")}`}
              leading={
                <TrickCard trick={entryTrick} state={getTrickState(entryTrick, bag)} width={36} />
              }
              onPress={() => onFocus(entryTrick)}
            />
          );
        })}
      </Panel>
    </View>
  );
}
