import Scan from "lucide-react-native/icons/scan";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ReactNode, useMemo, useState } from "react";
import { Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { Footer } from "@/components/ui/footer";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { type Camera, type CameraMove, fitCamera, moveCamera, NO_MOVE } from "./camera";
import type { Drawing } from "./drawing";
import { PlaybackButton } from "./playback-button";
import { useLayoutSize } from "./use-layout-size";
import type { Playback } from "./use-playback";
import { ZoomableCanvas } from "./zoomable-canvas";

const BUTTON_ZOOM = 2;

interface FullScreenDrawingProps {
  title: string;
  drawing: Drawing;
  playback: Playback;
  onClose: () => void;
}

export function FullScreenDrawing({
  title,
  drawing,
  playback,
  onClose,
}: FullScreenDrawingProps): ReactNode {
  const { picture } = playback;
  const [size, handleLayout] = useLayoutSize();
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const fittedCamera = useMemo(() => size && fitCamera(drawing, size), [drawing, size]);
  const camera = movedCamera ?? fittedCamera;
  const zoom = camera && fittedCamera ? camera.scale / fittedCamera.scale : 1;

  function applyMove(move: CameraMove): void {
    if (camera && fittedCamera) {
      setMovedCamera(moveCamera(camera, move, fittedCamera.scale));
    }
  }

  function zoomBy(factor: number): void {
    applyMove({ ...NO_MOVE, zoom: factor });
  }

  return (
    <Modal
      aria-label={title}
      navigationBarTranslucent
      statusBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <Screen isFullWidth>
          <Header title={title} subtitle={`Zoom ${Math.round(zoom * 100)}%`} onBack={onClose}>
            <PlaybackButton playback={playback} />
          </Header>
          <View
            testID="full-screen-canvas"
            onLayout={handleLayout}
            style={[styles.canvas, { backgroundColor: picture.background }]}
          >
            {size && camera && (
              <ZoomableCanvas picture={picture} camera={camera} size={size} onMove={applyMove} />
            )}
          </View>
          <Footer>
            <View style={styles.zoomButtons}>
              <IconButton icon={ZoomOut} label="Zoom out" onPress={() => zoomBy(1 / BUTTON_ZOOM)} />
              <IconButton icon={Scan} label="Fit to screen" onPress={() => setMovedCamera(null)} />
              <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoomBy(BUTTON_ZOOM)} />
            </View>
          </Footer>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  canvas: { flex: 1, overflow: "hidden" },
  zoomButtons: { flexDirection: "row", justifyContent: "center", gap: spacing[32] },
}));
