import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { LicencesScreen } from "./about/LicencesScreen";
import { PrivacyScreen } from "./about/PrivacyScreen";
import { DeleteAccountScreen } from "./deletion/DeleteAccountScreen";
import { SettingsScreen } from "./SettingsScreen";
import { SyncStatusScreen } from "./sync/SyncStatusScreen";

export const settingsRoutes: ReactElement = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    <RootStack.Screen name="Licences" component={LicencesScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);
