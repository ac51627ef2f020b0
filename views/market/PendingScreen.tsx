// A screen whose main query has no data: it is loading, offline or has failed.
import type { ComponentProps } from "react";

import { QueryView, Screen } from "@/components/ui";

interface PendingScreenProps extends Omit<ComponentProps<typeof QueryView>, "children"> {
  title: string;
}

export function PendingScreen({ title, ...queryViewProps }: PendingScreenProps) {
  return (
    <Screen title={title}>
      <QueryView {...queryViewProps}>{() => null}</QueryView>
    </Screen>
  );
}
