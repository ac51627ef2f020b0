// Navigation to a tab from any screen.
import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";

import type { TabRoutes } from "@/constants/routes";

/** Returns a function that closes the stacked screens and shows a tab: `openTab({ screen: "ScanTab" })`. */
export function useOpenTab(): (tab: NavigatorScreenParams<TabRoutes>) => void {
  const navigation = useNavigation();
  return (tab) => navigation.navigate("Tabs", tab, { pop: true });
}
