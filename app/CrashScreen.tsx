// What the error boundary shows in place of the app after a rendering error.
import { useTranslation } from "react-i18next";

import { EmptyState, YStack } from "@/components/ui";

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <YStack flex={1} justifyContent="center" padding="$gutter" backgroundColor="$page">
      <EmptyState
        icon="construct-outline"
        title={t("common.states.crashTitle")}
        message={t("common.states.crashMessage")}
        action={{ label: t("common.states.restart"), onPress: onRestart }}
      />
    </YStack>
  );
}
