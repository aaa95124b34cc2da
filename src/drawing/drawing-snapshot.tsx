import { type ReactNode, useMemo, useState } from "react";
import { Card } from "@/components/ui/card";
import type { Drawing } from "./drawing";
import { FittedCanvas } from "./fitted-canvas";
import { Player } from "./player";

interface DrawingSnapshotProps {
  /** Must be the same run's drawing for as long as the component is mounted. */
  drawing: Drawing;
  commandCount: number;
}

/** The drawing as it was after `commandCount` commands, without animation. */
export function DrawingSnapshot({ drawing, commandCount }: DrawingSnapshotProps): ReactNode {
  const [player] = useState(() => new Player());
  const picture = useMemo(
    () => player.seek(drawing, commandCount),
    [player, drawing, commandCount],
  );
  return (
    <Card>
      <FittedCanvas drawing={drawing} picture={picture} />
    </Card>
  );
}
