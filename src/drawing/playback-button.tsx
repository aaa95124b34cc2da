import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SkipForward from "lucide-react-native/icons/skip-forward";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { IconButton } from "@/components/ui/icon-button";
import type { Playback } from "./use-playback";

export function PlaybackButton({ playback }: { playback: Playback }): ReactNode {
  if (useReducedMotion()) {
    return null;
  }
  if (playback.isPlaying) {
    return <IconButton icon={SkipForward} label="Skip to the end" onPress={playback.skipToEnd} />;
  }
  return <IconButton icon={RotateCcw} label="Replay drawing" onPress={playback.replay} />;
}
