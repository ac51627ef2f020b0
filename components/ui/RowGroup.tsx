// Rows in one card, with separators between them.
import { YStack } from "@tamagui/stacks";
import { Children, type ReactNode } from "react";

import { ROW_PADDING } from "./Row";
import { Separator } from "./Separator";

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of the card, for virtualized lists, which cannot wrap their rows. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
  const topRadius = isFirst ? "$card" : 0;
  const bottomRadius = isLast ? "$card" : 0;
  return (
    <YStack
      backgroundColor="$surface"
      overflow="hidden"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {!isFirst && <Separator marginHorizontal={ROW_PADDING} />}
      {children}
    </YStack>
  );
}

export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <YStack backgroundColor="$surface" borderRadius="$card" overflow="hidden">
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Separator marginHorizontal={ROW_PADDING} />}
          {row}
        </>
      ))}
    </YStack>
  );
}

/** Rows whose content lines up with the margin of the sheet that holds them. */
export function SheetRows({ children }: { children: ReactNode }) {
  return (
    <YStack marginHorizontal={-ROW_PADDING}>
      <RowGroup>{children}</RowGroup>
    </YStack>
  );
}
