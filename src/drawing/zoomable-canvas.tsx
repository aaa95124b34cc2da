import { type ReactNode, useLayoutEffect } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { type Camera, type CameraMove, NO_MOVE, type Size, zoomAbout } from "./camera";
import { PictureView } from "./picture-view";
import type { Picture } from "./player";

const DOUBLE_TAP_ZOOM = 2;

interface ZoomableCanvasProps {
  picture: Picture;
  camera: Camera;
  size: Size;
  onMove: (move: CameraMove) => void;
}

/**
 * A gesture transforms the rendered picture on the UI thread. When it ends, `onMove` changes the
 * camera, and the picture is rendered again at full resolution.
 */
export function ZoomableCanvas({ picture, camera, size, onMove }: ZoomableCanvasProps): ReactNode {
  const move = useSharedValue(NO_MOVE);
  const activeGestureCount = useSharedValue(0);
  const [centerX, centerY] = [size.width / 2, size.height / 2];

  useLayoutEffect(() => {
    if (activeGestureCount.get() === 0) {
      move.set(NO_MOVE);
    }
  }, [camera, move, activeGestureCount]);

  function startGesture(): void {
    "worklet";
    activeGestureCount.set(activeGestureCount.get() + 1);
  }

  function endGesture(): void {
    "worklet";
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) {
      scheduleOnRN(onMove, move.get());
    }
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      const { zoom, translateX, translateY } = move.get();
      move.set({ zoom, translateX: translateX + changeX, translateY: translateY + changeY });
    })
    .onEnd(endGesture);
  const pinch = Gesture.Pinch()
    .onStart(startGesture)
    .onChange(({ scaleChange, focalX, focalY }) => {
      move.set(zoomAbout(move.get(), scaleChange, focalX - centerX, focalY - centerY));
    })
    .onEnd(endGesture);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      scheduleOnRN(onMove, zoomAbout(NO_MOVE, DOUBLE_TAP_ZOOM, x - centerX, y - centerY));
    });

  const gestureStyle = useAnimatedStyle(() => {
    const { zoom, translateX, translateY } = move.get();
    return { transform: [{ translateX }, { translateY }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch))}>
      <View accessible role="img" aria-label="Turtle drawing, full screen" style={size}>
        <Animated.View style={[size, gestureStyle]}>
          <PictureView picture={picture} camera={camera} size={size} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
