// A photo that zooms with a pinch or a double tap, and pans while it is zoomed.
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { resolveApiUrl } from "@/api/address";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  url: string;
  label: string;
  /** Called while the photo is not zoomed, with 1 for the next photo or -1 for the previous one. */
  onSwipe: (step: number) => void;
}

/** Keeps the zoomed frame covering the viewport along one axis. */
function clampOffset(offset: number, viewportLength: number, scale: number): number {
  "worklet";
  const maxOffset = (viewportLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomablePhoto({ url, label, onSwipe }: ZoomablePhotoProps) {
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Returns the zoom at `scale` that keeps the point (`focalX`, `focalY`) in place. */
  function getZoomAround(scale: number, focalX: number, focalY: number) {
    "worklet";
    const current = zoom.get();
    const factor = scale / current.scale;
    return {
      scale,
      x: clampOffset(current.x * factor + (focalX - width / 2) * (1 - factor), width, scale),
      y: clampOffset(current.y * factor + (focalY - height / 2) * (1 - factor), height, scale),
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(getZoomAround(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      zoom.set(withTiming(getZoomAround(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set({
        scale,
        x: clampOffset(x + changeX, width, scale),
        y: clampOffset(y + changeY, height, scale),
      });
    })
    .onEnd(({ translationX }, isSuccessful) => {
      const isSwipe =
        isSuccessful && zoom.get().scale === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan)}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {/* Without downscaling, the photo stays sharp when it is zoomed. */}
          <Image
            source={resolveApiUrl(url)}
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
