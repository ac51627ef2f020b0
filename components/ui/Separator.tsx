// The thin line between rows.
import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";

export const Separator = styled(YStack, { height: 1, backgroundColor: "$field" });
