// Deep links: `vitrine://games/<id>` opens that screen above the tabs.
import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";

import { STACK_SCREENS, TAB_SCREENS, type NamedScreen } from "./areas";

import { OIDC_RETURN_PATH } from "@/constants/links";
import type { StackRoutes } from "@/constants/routes";

function getPaths(screens: NamedScreen[]): Record<string, string> {
  return Object.fromEntries(screens.flatMap(({ name, path }) => (path ? [[name, path]] : [])));
}

export function buildLinking(isSignedIn: boolean): LinkingOptions<StackRoutes> {
  return {
    prefixes: [createURL("/")],
    filter: (url) => !url.includes(OIDC_RETURN_PATH),
    config: {
      // Gives the linked screen somewhere to go back to.
      initialRouteName: isSignedIn ? "Tabs" : "SignIn",
      screens: { Tabs: { screens: getPaths(TAB_SCREENS) }, ...getPaths(STACK_SCREENS) },
    },
  };
}
