// The contexts that every screen relies on, and the hosts of toasts and confirmations.
import { TamaguiProvider } from "@tamagui/core";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ConfirmationHost, ToastHost } from "@/components/ui";
import { DeviceContext } from "@/device/context";
import type { Device } from "@/device/types";
import { installValidationMessages } from "@/locales/validation";
import { queryClient } from "@/stores/queryClient";
import { palettes, tamaguiConfig } from "@/tamagui.config";

installValidationMessages();

export function Providers({ device, children }: { device: Device; children: ReactNode }) {
  const themeName = useColorScheme() === "dark" ? "dark" : "light";
  // The native root view is white, and shows between the splash screen and the first screen.
  const rootStyle = { flex: 1, backgroundColor: palettes[themeName].page };
  return (
    <GestureHandlerRootView style={rootStyle}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
            <DeviceContext value={device}>
              <QueryClientProvider client={queryClient}>
                {children}
                <ToastHost />
                <ConfirmationHost />
              </QueryClientProvider>
            </DeviceContext>
          </TamaguiProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
