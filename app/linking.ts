// Deep links: `vitrine://games/<id>` opens that screen above the tabs.
import { getStateFromPath, useLinkTo, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { useEffect } from "react";

import { STACK_SCREENS, TAB_SCREENS, type NamedScreen } from "./areas";

import { resolveApiUrl } from "@/api/address";
import { OIDC_RETURN_PATH } from "@/constants/links";
import type { StackRoutes } from "@/constants/routes";

// A link that needed an account while the user was signed out.
let deferredPath: string | null = null;

function getPaths(screens: NamedScreen[]): Record<string, string> {
  return Object.fromEntries(screens.flatMap(({ name, path }) => (path ? [[name, path]] : [])));
}

function requiresAccount(routeName: string): boolean {
  const { access = "signedIn" } = STACK_SCREENS.find(({ name }) => name === routeName) ?? {};
  return access === "signedIn";
}

export function buildLinking(isSignedIn: boolean): LinkingOptions<StackRoutes> {
  return {
    prefixes: [createURL("/"), resolveApiUrl("/shared/")],
    filter: (url) => !url.includes(OIDC_RETURN_PATH),
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const target = state?.routes.at(-1);
      if (isSignedIn || !target || !requiresAccount(target.name)) return state;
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
