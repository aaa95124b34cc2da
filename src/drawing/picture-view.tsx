import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { shallow } from "zustand/shallow";
import { type Camera, formatViewBox, type Size } from "./camera";
import { CursorView, FigureView } from "./figure-view";
import type { Picture } from "./player";
import type { Layer } from "./scene";

const MAX_RECENT_LAYER_COUNT = 8;

interface PictureViewProps {
  picture: Picture;
  camera: Camera;
  size: Size;
}

/**
 * On a phone, any change repaints a whole `Svg`, and each one holds a bitmap. The layers are
 * therefore split among three, of which the largest changes least often.
 */
export function PictureView({ picture, camera, size }: PictureViewProps): ReactNode {
  const { layers, partialLine, cursors } = picture;
  // Keeps lines visible in a reduced drawing. A power of two changes, and re-renders, rarely.
  const minLineWidth = Math.max(1, 2 ** Math.round(Math.log2(0.6 / camera.scale)));
  const surfaceProps = { ...size, viewBox: formatViewBox(camera, size), minLineWidth };
  const lastIndex = Math.max(0, layers.length - 1);
  const recentIndex = lastIndex - (lastIndex % MAX_RECENT_LAYER_COUNT);
  return (
    <View testID="drawing-picture" style={styles.surface}>
      <Surface {...surfaceProps} layers={layers.slice(0, recentIndex)} />
      <Surface {...surfaceProps} layers={layers.slice(recentIndex, lastIndex)} />
      <Surface {...surfaceProps} layers={layers.slice(lastIndex)}>
        {partialLine && <FigureView figure={partialLine} minLineWidth={minLineWidth} />}
        {cursors.map((cursor) => (
          <CursorView key={cursor.id} cursor={cursor} />
        ))}
      </Surface>
    </View>
  );
}

interface SurfaceProps extends Size {
  viewBox: string;
  minLineWidth: number;
  layers: Layer[];
  children?: ReactNode;
}

// Memoised, so that a frame neither reconciles nor repaints the surfaces that have not changed.
const Surface = memo(function Surface(props: SurfaceProps): ReactNode {
  const { layers, minLineWidth, children, ...svgProps } = props;
  if (layers.length === 0 && children === undefined) {
    return null;
  }
  return (
    <View style={styles.surface}>
      <Svg {...svgProps}>
        {layers.map((layer, index) => (
          <LayerView key={index} layer={layer} minLineWidth={minLineWidth} />
        ))}
        {children}
      </Svg>
    </View>
  );
}, areSurfacePropsEqual);

function areSurfacePropsEqual(previous: SurfaceProps, next: SurfaceProps): boolean {
  const { layers: previousLayers, ...previousOthers } = previous;
  const { layers: nextLayers, ...nextOthers } = next;
  return shallow(previousOthers, nextOthers) && shallow(previousLayers, nextLayers);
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
  surface: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "none" },
});
