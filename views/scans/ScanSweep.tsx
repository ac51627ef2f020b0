// The line of light that travels over its parent, a photo that is being recognized.
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const SWEEP_DURATION_MS = 1100;

export function ScanSweep() {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ top: `${progress.get() * 100}%` }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [progress]);

  if (isMotionReduced) return null;
  return <Animated.View style={[styles.line, position]} />;
}

const styles = StyleSheet.create({
  line: {
    height: 2,
    backgroundColor: "#FFFFFF",
    boxShadow: "0 0 22px 8px rgba(255, 204, 167, 0.75)",
  },
});
