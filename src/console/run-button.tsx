import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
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
  return <Button {...action} size="compact" isIconFilled />;
}
