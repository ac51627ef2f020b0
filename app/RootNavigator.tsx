// The stack of screens. Which ones exist depends on whether a user is signed in.
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useThemeName } from "@tamagui/core";
import { useMemo } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { STACK_SCREENS } from "./areas";
import { buildLinking } from "./linking";
import { SignedInRuntime } from "./SignedInRuntime";
import { TabNavigator } from "./TabNavigator";

import { useColors } from "@/components/ui";
import type { AllRoutes } from "@/constants/routes";
import { ProfileContext } from "@/stores/profile";
import { useSessionStore } from "@/stores/session";

const Stack = createStackNavigator<AllRoutes>();

function useNavigationTheme(): Theme {
  const { page, surface, link } = useColors();
  const baseTheme = useThemeName() === "dark" ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({
      ...baseTheme,
      colors: { ...baseTheme.colors, background: page, card: surface, primary: link },
    }),
    [baseTheme, page, surface, link],
  );
}

export function RootNavigator() {
  const profile = useSessionStore((session) => session.profile);
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const isSignedIn = profile !== null;
  const linking = useMemo(() => buildLinking(isSignedIn), [isSignedIn]);
  const screens = STACK_SCREENS.filter(
    ({ access = "signedIn" }) => access === "everyone" || (access === "signedIn") === isSignedIn,
  );

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <ProfileContext value={profile}>
        <Stack.Navigator
          // Remounting drops the previous account's screens at once, with no closing animation.
          key={profile?.id}
          initialRouteName={isSignedIn ? "Tabs" : "SignIn"}
          screenOptions={{
            headerShown: false,
            cardStyle: { flex: 1 },
            animation: isMotionReduced ? "none" : "default",
          }}
        >
          {isSignedIn && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {screens.map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
        {isSignedIn && <SignedInRuntime key={`runtime-${profile.id}`} />}
      </ProfileContext>
    </NavigationContainer>
  );
}
