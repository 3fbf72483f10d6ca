import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { CrewScreen } from "./CrewScreen";
import { JoinCrewScreen } from "./invite/JoinCrewScreen";

export const crewsRoutes: ReactElement = (
  <RootStack.Group>
    <RootStack.Screen name="Crew" component={CrewScreen} getId={({ params }) => params.crewId} />
    <RootStack.Screen name="JoinCrew" component={JoinCrewScreen} />
  </RootStack.Group>
);
