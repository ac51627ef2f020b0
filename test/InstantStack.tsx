// A stack navigator without transitions, whose timers would update it outside `act`.
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from "@react-navigation/native";
import type { ReactNode } from "react";

function InstantNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  const focusedRoute = state.routes[state.index]!;
  return <NavigationContent>{descriptors[focusedRoute.key]!.render()}</NavigationContent>;
}

export const InstantStack = createNavigatorFactory(InstantNavigator)();
