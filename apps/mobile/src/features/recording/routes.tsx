import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { LiveSessionScreen } from "./live/LiveSessionScreen";
import { HeartRateSensorScreen } from "./sensor/HeartRateSensorScreen";
import { StartSessionScreen } from "./start/StartSessionScreen";

export const recordingRoutes: ReactElement = (
  <RootStack.Group>
    <RootStack.Screen name="StartSession" component={StartSessionScreen} />
    <RootStack.Screen
      name="LiveSession"
      component={LiveSessionScreen}
      // Water on the screen must not swipe it away.
      options={{ gestureEnabled: false, animation: "slide_from_bottom" }}
    />
    <RootStack.Screen name="HeartRateSensor" component={HeartRateSensorScreen} />
  </RootStack.Group>
);
