// Sentry receives errors only: no sessions, traces, breadcrumbs or personal data.
import { init } from "@sentry/react-native";

export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    maxBreadcrumbs: 0,
  });
}
