// The production entry point.
import { registerRootComponent } from "expo";

import { App } from "./app/App";
import { startCrashReporting } from "./app/crashReporting";
import { nativeDevice } from "./device/native";

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");

function ProductionApp() {
  return <App device={nativeDevice} apiUrl={apiUrl} />;
}

registerRootComponent(ProductionApp);
