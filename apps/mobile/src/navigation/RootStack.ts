import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { RootStackParams } from "./params";

export const RootStack = createNativeStackNavigator<RootStackParams>();
