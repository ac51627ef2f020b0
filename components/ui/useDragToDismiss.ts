// Follows a downward drag, and dismisses once it has gone far enough.
import { useMemo, useState } from "react";
import { Animated, PanResponder } from "react-native";

const DISMISS_DISTANCE = 80;

export function useDragToDismiss(onDismiss: () => void) {
  const [offset] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_, { dy }) => {
          if (dy > DISMISS_DISTANCE) onDismiss();
          else Animated.spring(offset, { toValue: 0, useNativeDriver: false }).start();
        },
      }),
    [offset, onDismiss],
  );
  return { offset, panHandlers };
}
