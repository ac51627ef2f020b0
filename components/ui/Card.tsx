// A rounded surface on the page.
import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";

export const Card = styled(YStack, {
  backgroundColor: "$surface",
  borderRadius: "$card",
  padding: 16,
});
