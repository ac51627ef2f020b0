// A list row that reveals its actions when swiped left. Offer the same actions without the gesture.
import { useRecyclingState } from "@shopify/flash-list";
import { XStack, YStack } from "@tamagui/stacks";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import type { MenuAction } from "./ActionMenu";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONE_COLORS, type Tone } from "./tones";
import { Touchable } from "./Touchable";

const ACTION_WIDTH = 76;

export interface SwipeAction extends MenuAction {
  tone: Tone;
}

interface SwipeableRowProps {
  /** The row closes when a recycled cell receives another `itemId`. */
  itemId: string;
  actions: SwipeAction[];
  children: ReactNode;
}

function SwipeButton({ label, icon, tone, isDestructive, onPress }: SwipeAction) {
  const color = isDestructive ? "loss" : "text";
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      flex={1}
      alignItems="center"
      justifyContent="center"
      gap={4}
      backgroundColor={TONE_COLORS[tone]}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" color={`$${color}`} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

export function SwipeableRow({ itemId, actions, children }: SwipeableRowProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  // A closed row mounts no buttons, which keeps them from screen readers and keeps scrolling cheap.
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId]);
  useLayoutEffect(() => swipeable.current?.reset(), [itemId]);

  function runAction(action: SwipeAction) {
    swipeable.current?.close();
    action.onPress();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <XStack width={actions.length * ACTION_WIDTH}>
          {isRevealed &&
            actions.map((action) => (
              <SwipeButton key={action.label} {...action} onPress={() => runAction(action)} />
            ))}
        </XStack>
      )}
    >
      <YStack backgroundColor="$surface">{children}</YStack>
    </Swipeable>
  );
}
