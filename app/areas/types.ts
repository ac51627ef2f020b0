// What an area of the product adds to the app: its tab, its screens and its background work.
import type { StackNavigationOptions } from "@react-navigation/stack";
import type { ComponentType } from "react";

import type { AllRoutes, ScreenProps, StackRoutes, TabRoutes } from "@/constants/routes";

export interface ScreenDefinition<Name extends keyof AllRoutes> {
  component: ComponentType<ScreenProps<Name>>;
  /** The deep link, such as "games/:gameId". Other parameters come from the query string. */
  path?: string;
  /** A link without a query string is ignored, as the screen cannot render without parameters. */
  requiresQuery?: boolean;
  /** Who can open a stack screen. The default is `signedIn`. */
  access?: "signedIn" | "signedOut" | "everyone";
  options?: StackNavigationOptions;
}

export interface Area {
  tabs?: { [Name in keyof TabRoutes]?: ScreenDefinition<Name> };
  screens?: { [Name in keyof StackRoutes]?: ScreenDefinition<Name> };
  /** Mounted over the screens while a user is signed in. It can use `useNavigation`. */
  Runtime?: ComponentType;
}
