import Maximize2 from "lucide-react-native/icons/maximize-2";
import { type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { Drawing } from "./drawing";
import { FittedCanvas } from "./fitted-canvas";
import { FullScreenDrawing } from "./full-screen-drawing";
import { PlaybackButton } from "./playback-button";
import { usePlayback } from "./use-playback";

/** A run's turtle drawing, animated and fitted to the available width. It has no outer margin. */
export function DrawingView({ drawing }: { drawing: Drawing }): ReactNode {
  const playback = usePlayback(drawing);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const title = drawing.title || "Drawing";

  function openFullScreen(): void {
    Keyboard.dismiss();
    setIsFullScreen(true);
  }

  return (
    <Card>
      <View style={styles.toolbar}>
        <Text variant="meta" tone="muted" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <PlaybackButton playback={playback} />
        <IconButton icon={Maximize2} label="Show drawing full screen" onPress={openFullScreen} />
      </View>
      <FittedCanvas drawing={drawing} picture={playback.picture} />
      {(drawing.isLimitReached || playback.picture.isFull) && (
        <Text variant="meta" tone="muted" style={styles.notice}>
          This drawing is too big to show in full, so the rest is left out. Does a loop never end?
        </Text>
      )}
      {isFullScreen && (
        <FullScreenDrawing
          title={title}
          drawing={drawing}
          playback={playback}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  toolbar: { flexDirection: "row", alignItems: "center", paddingLeft: spacing[12] },
  title: { flex: 1 },
  notice: { padding: spacing[12] },
}));
