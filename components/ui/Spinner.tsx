// An activity indicator for short waits. A loading screen uses skeletons instead.
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useColors } from "./useColors";

import type { ColorName } from "@/tamagui.config";

export function Spinner({ color = "textSecondary" }: { color?: ColorName }) {
  const { t } = useTranslation();
  return <ActivityIndicator color={useColors()[color]} aria-label={t("common.loading")} />;
}
