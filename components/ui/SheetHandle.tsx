// The grey bar that shows a sheet can be dragged.
import { YStack } from "@tamagui/stacks";

export function SheetHandle() {
  return (
    <YStack
      alignSelf="center"
      width={38}
      height={5}
      marginVertical={8}
      borderRadius="$round"
      backgroundColor="$field"
    />
  );
}
