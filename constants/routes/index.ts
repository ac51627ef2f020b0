// Every route of the app, so that `navigate` is type-checked across areas.
import type { NavigatorScreenParams, RouteProp } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";

import type { AccountsRoutes } from "./accounts";
import type { CatalogRoutes } from "./catalog";
import type { CollectionRoutes, CollectionTabParams } from "./collection";
import type { ImportsRoutes } from "./imports";
import type { MarketRoutes, MarketTabParams } from "./market";
import type { ModerationRoutes } from "./moderation";
import type { OrdersRoutes } from "./orders";
import type { ProgressRoutes } from "./progress";
import type { ScansRoutes, ScanTabParams } from "./scans";

export type TabRoutes = {
  CollectionTab: CollectionTabParams;
  MarketTab: MarketTabParams;
  ScanTab: ScanTabParams;
  ProgressTab: undefined;
  ProfileTab: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountsRoutes &
  CatalogRoutes &
  CollectionRoutes &
  ImportsRoutes &
  MarketRoutes &
  ModerationRoutes &
  OrdersRoutes &
  ProgressRoutes &
  ScansRoutes;

export type AllRoutes = StackRoutes & TabRoutes;

/** The props of a screen: `function GameDetailScreen({ route }: ScreenProps<"GameDetail">)`. */
export interface ScreenProps<Name extends keyof AllRoutes> {
  route: RouteProp<AllRoutes, Name>;
  navigation: StackNavigationProp<StackRoutes>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
