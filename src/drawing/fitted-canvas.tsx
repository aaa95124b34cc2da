import { type ReactNode, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { fitCamera } from "./camera";
import type { Drawing } from "./drawing";
import { PictureView } from "./picture-view";
import type { Picture } from "./player";
import { useLayoutSize } from "./use-layout-size";

const MAX_HEIGHT = 420;

interface FittedCanvasProps {
  drawing: Drawing;
  picture: Picture;
}

/** Shows `picture` at the scale at which the whole of `drawing` fits. */
export function FittedCanvas({ drawing, picture }: FittedCanvasProps): ReactNode {
  const window = useWindowDimensions();
  const height = Math.round(Math.min(window.width * 0.8, window.height * 0.42, MAX_HEIGHT));
  const [size, handleLayout] = useLayoutSize();
  const camera = useMemo(() => size && fitCamera(drawing, size), [drawing, size]);
  return (
    <View
      accessible
      role="img"
      aria-label="Turtle drawing"
      onLayout={handleLayout}
      style={[styles.canvas, { height, backgroundColor: picture.background }]}
    >
      {size && camera && <PictureView picture={picture} camera={camera} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { overflow: "hidden" } });
