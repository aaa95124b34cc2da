import { waitForSharedLine } from "../line-buffer";
import type { InputChannelName } from "../worker-protocol";
import type { PendingLine } from "./program-host";

/** Unwinds the program at an unanswered request. It is executed again when `answer` resolves. */
export class ReplayRequired extends Error {
  constructor(readonly answer: Promise<string | null>) {
    super("The program must be replayed to receive its input");
  }
}

export interface InputChannel {
  /** True when `waitForLine` throws `ReplayRequired`, so the run must keep a journal. */
  needsJournal: boolean;
  /** Waits for the answer to the request that was just posted. */
  waitForLine(): PendingLine;
}

interface ChannelSources {
  lineBuffer: SharedArrayBuffer | null;
  /** Resolves with the line of the page's next `input` command. */
  receiveLine: () => Promise<string | null>;
}

export function createInputChannel(
  channelName: InputChannelName,
  { lineBuffer, receiveLine }: ChannelSources,
): InputChannel {
  if (lineBuffer !== null) {
    return { needsJournal: false, waitForLine: () => waitForSharedLine(lineBuffer) };
  }
  if (channelName === "jspi") {
    return { needsJournal: false, waitForLine: receiveLine };
  }
  return {
    needsJournal: true,
    waitForLine() {
      throw new ReplayRequired(receiveLine());
    },
  };
}
