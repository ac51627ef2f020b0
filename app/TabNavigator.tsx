// The five tabs.
import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { TAB_SCREENS } from "./areas";

import { Icon, Text, Touchable, XStack, type IconName } from "@/components/ui";
import type { AllRoutes, TabRoutes } from "@/constants/routes";

const Tab = createBottomTabNavigator<AllRoutes>();

const TABS: { name: keyof TabRoutes; icon: IconName; activeIcon: IconName }[] = [
  { name: "CollectionTab", icon: "albums-outline", activeIcon: "albums" },
  { name: "MarketTab", icon: "storefront-outline", activeIcon: "storefront" },
  { name: "ScanTab", icon: "scan-outline", activeIcon: "scan" },
  { name: "ProgressTab", icon: "trophy-outline", activeIcon: "trophy" },
  { name: "ProfileTab", icon: "person-circle-outline", activeIcon: "person-circle" },
];

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { tabBarStyle } = descriptors[state.routes[state.index]?.key ?? ""]?.options ?? {};
  // A screen hides the bar with `navigation.setOptions({ tabBarStyle: { display: "none" } })`.
  if (tabBarStyle && "display" in tabBarStyle && tabBarStyle.display === "none") return null;

  function selectTab(index: number, name: string) {
    // `useScrollToTop` listens to this event.
    navigation.emit({
      type: "tabPress",
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <XStack
      role="tablist"
      paddingBottom={insets.bottom}
      borderTopWidth={1}
      borderColor="$field"
      backgroundColor="$surface"
    >
      {TABS.map(({ name, icon, activeIcon }, index) => {
        const isActive = index === state.index;
        const color = isActive ? "link" : "textSecondary";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isActive}
            onPress={() => selectTab(index, name)}
            flex={1}
            alignItems="center"
            justifyContent="center"
            minHeight={50}
            paddingTop={4}
          >
            <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
            <Text
              variant="caption"
              fontSize={11}
              color={`$${color}`}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </XStack>
  );
}

export function TabNavigator() {
  const screens = TABS.flatMap((tab) => TAB_SCREENS.filter(({ name }) => name === tab.name));
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {screens.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
