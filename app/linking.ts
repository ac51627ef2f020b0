// Deep links: `vitrine://games/<id>` opens that screen above the tabs.
import { getStateFromPath, useLinkTo, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { useEffect } from "react";
import { Linking } from "react-native";

import { STACK_SCREENS, TAB_SCREENS, type NamedScreen } from "./areas";

import { resolveApiUrl } from "@/api/address";
import { OIDC_RETURN_PATH } from "@/constants/links";
import type { StackRoutes } from "@/constants/routes";

// A link that needed an account while the user was signed out.
let deferredPath: string | null = null;

function getPaths(screens: NamedScreen[]): Record<string, string> {
  return Object.fromEntries(screens.flatMap(({ name, path }) => (path ? [[name, path]] : [])));
}

export function buildLinking(isSignedIn: boolean): LinkingOptions<StackRoutes> {
  return {
    prefixes: [createURL("/"), resolveApiUrl("/shared/")],
    // The default gives up after 150 ms, which loses the link on a slow cold start.
    getInitialURL: () => Linking.getInitialURL(),
    filter: (url) => !url.includes(OIDC_RETURN_PATH),
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const target = state?.routes.at(-1);
      if (!target) return undefined;
      const { access = "signedIn", requiresQuery } =
        STACK_SCREENS.find(({ name }) => name === target.name) ?? {};
      if (requiresQuery && !target.params) return undefined;
      if (isSignedIn || access !== "signedIn") return state;
      deferredPath = path;
      return undefined;
    },
    config: {
      // Gives the linked screen somewhere to go back to.
      initialRouteName: isSignedIn ? "Tabs" : "SignIn",
      screens: { Tabs: { screens: getPaths(TAB_SCREENS) }, ...getPaths(STACK_SCREENS) },
    },
  };
}

/** Once a user is signed in, opens the link that brought them to the sign-in screen. */
export function useDeferredLink(): void {
  const linkTo = useLinkTo();
  useEffect(() => {
    if (deferredPath) linkTo(deferredPath.replace(/^\/?/, "/"));
    deferredPath = null;
  }, [linkTo]);
}
