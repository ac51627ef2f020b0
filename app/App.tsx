// The whole app. An entry point gives it a device and the API's address.
import { ErrorBoundary } from "@sentry/react-native";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";

import { CrashScreen } from "./CrashScreen";
import { Providers } from "./Providers";
import { RootNavigator } from "./RootNavigator";
import { useStartup } from "./useStartup";

import type { Device } from "@/device/types";

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  device: Device;
  apiUrl: string;
  /** Rendered over the screens, inside the providers. */
  children?: ReactNode;
}

export function App({ device, apiUrl, children }: AppProps) {
  const isReady = useStartup(device, apiUrl);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Providers device={device}>
      <StatusBar style="auto" />
      <ErrorBoundary fallback={({ resetError }) => <CrashScreen onRestart={resetError} />}>
        <RootNavigator />
      </ErrorBoundary>
      {children}
    </Providers>
  );
}
