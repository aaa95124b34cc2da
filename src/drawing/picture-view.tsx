import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { type Camera, formatViewBox, type Size } from "./camera";
import { CursorView, FigureView } from "./figure-view";
import type { Picture } from "./player";
import type { Layer } from "./scene";

interface PictureViewProps {
  picture: Picture;
  camera: Camera;
  size: Size;
}

/**
 * On a phone, any change repaints a whole `Svg`. The last layer and the turtles, which change in
 * every frame, therefore have an `Svg` of their own above the other layers.
 */
export function PictureView({ picture, camera, size }: PictureViewProps): ReactNode {
  const svgProps = { ...size, viewBox: formatViewBox(camera, size) };
  // Keeps lines visible in a reduced drawing. A power of two changes, and re-renders, rarely.
  const minLineWidth = Math.max(1, 2 ** Math.round(Math.log2(0.6 / camera.scale)));
  const lastLayer = picture.layers.at(-1);
  return (
    <View testID="drawing-picture" style={styles.picture}>
      <View style={styles.picture}>
        <Svg {...svgProps}>
          {picture.layers.slice(0, -1).map((layer, index) => (
            <LayerView key={index} layer={layer} minLineWidth={minLineWidth} />
          ))}
        </Svg>
      </View>
      <View style={styles.picture}>
        <Svg {...svgProps}>
          {lastLayer && <LayerView layer={lastLayer} minLineWidth={minLineWidth} />}
          {picture.partialLine && (
            <FigureView figure={picture.partialLine} minLineWidth={minLineWidth} />
          )}
          {picture.cursors.map((cursor) => (
            <CursorView key={cursor.id} cursor={cursor} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

interface LayerViewProps {
  layer: Layer;
  minLineWidth: number;
}

const LayerView = memo(function LayerView({ layer, minLineWidth }: LayerViewProps): ReactNode {
  return (
    <G>
      {layer.map(
        (figure, index) =>
          figure && <FigureView key={index} figure={figure} minLineWidth={minLineWidth} />,
      )}
    </G>
  );
});

const styles = StyleSheet.create({
  picture: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "none" },
});
