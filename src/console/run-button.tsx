import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { useServices } from "@/services/services-context";
import { isRunActive } from "./run-session";
import { getRunStore } from "./run-store";
import { useRunStatus } from "./use-run-session";

interface RunButtonProps {
  sessionId: string;
  onRun: () => void;
}

/** Run, which becomes Stop while the session's program runs. */
export function RunButton({ sessionId, onRun }: RunButtonProps): ReactNode {
  const runs = getRunStore(useServices());
  const isActive = isRunActive(useRunStatus(sessionId));
  const action = isActive
    ? { label: "Stop", icon: Square, onPress: runs.stop }
    : { label: "Run", icon: Play, onPress: onRun };
  return (
    <View>
      <Button {...action} size="compact" isIconFilled />
      {isActive && <DoubleTapGuard />}
    </View>
  );
}
