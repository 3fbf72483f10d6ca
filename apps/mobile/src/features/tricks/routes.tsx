import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { DeckScreen } from "./decks/DeckScreen";
import { TrickDetailScreen } from "./detail/TrickDetailScreen";
import { GoalPathScreen } from "./goal/GoalPathScreen";
import { TrickSearchScreen } from "./search/TrickSearchScreen";

export const tricksRoutes: ReactElement = (
  <RootStack.Group>
    <RootStack.Screen name="Deck" component={DeckScreen} />
    <RootStack.Screen name="GoalPath" component={GoalPathScreen} />
    <RootStack.Screen name="TrickDetail" component={TrickDetailScreen} />
    <RootStack.Screen name="TrickSearch" component={TrickSearchScreen} />
  </RootStack.Group>
);
