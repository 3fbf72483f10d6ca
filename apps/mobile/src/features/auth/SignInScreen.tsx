import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { useNavigationTheme } from "../../theme/useNavigationTheme";
import { CodeScreen } from "./CodeScreen";
import { EmailScreen } from "./EmailScreen";
import type { SignInParams } from "./params";
import { SignInPrivacyScreen } from "./SignInPrivacyScreen";

const Stack = createNativeStackNavigator<SignInParams>();

// Offline, a sign-in request fails at once instead of waiting for a connection.
const queryClient = new QueryClient({
  defaultOptions: { mutations: { networkMode: "always", gcTime: 0 } },
});

/** Shown while no account is open, so it has its own navigation and query client. */
export function SignInScreen(): ReactElement {
  const theme = useNavigationTheme();
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={theme}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Email" component={EmailScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
          <Stack.Screen name="Privacy" component={SignInPrivacyScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
