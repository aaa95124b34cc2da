import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { SourceLocation } from "@/code-view/source-location";
import { DrawingView } from "@/drawing/drawing-view";
import { ExplanationCard } from "@/explanations/explanation-card";
import type { Fix } from "@/explanations/fix";
import { SystemLine } from "./output-block-view";
import { PromptLine } from "./prompt-line";
import { isRunActive, type RunSession } from "./run-session";
import { StatusLine } from "./status-line";

export interface ErrorActions {
  onGoToLine?: (location: SourceLocation) => void;
  /** Returns false when the fix no longer applies. */
  onApplyFix?: (fix: Fix) => boolean | Promise<boolean>;
}

interface SessionFooterProps extends ErrorActions {
  session: RunSession;
  fontSize: number;
}

/** `sys.exit(2)` fails without writing anything, whereas `sys.exit("text")` writes its text. */
function findExitCode(result: RunSession["result"]): string | null {
  const isExitCode =
    result?.errorType === "SystemExit" && /^-?\d+$/.test(result.errorMessage ?? "");
  return isExitCode ? result.errorMessage : null;
}

/** What follows a session's lines: the drawing, the input field, the status and the explanation. */
export function SessionFooter({
  session,
  fontSize,
  ...errorActions
}: SessionFooterProps): ReactNode {
  const { status, lines, drawing, inputRequest, files, result } = session;
  const unfinishedLine = lines.at(-1);
  const hasOutput = lines.length > 1 || unfinishedLine?.text !== "" || drawing !== null;
  const exitCode = findExitCode(result);
  return (
    <View>
      {drawing !== null && (
        <View style={styles.drawing}>
          <DrawingView drawing={drawing} />
        </View>
      )}
      {isRunActive(status) && inputRequest !== null && unfinishedLine !== undefined && (
        <PromptLine
          line={unfinishedLine}
          isAwaitingInput={status === "awaitingInput"}
          isSecret={inputRequest.isSecret}
          fontSize={fontSize}
        />
      )}
      {status === "finished" && !hasOutput && (
        <SystemLine text="No output. Use print() to show something here." />
      )}
      {exitCode !== null && (
        <SystemLine text={`Your program ended itself with exit code ${exitCode}.`} />
      )}
      <StatusLine status={status} result={result} />
      {result !== null && <ExplanationCard files={files} result={result} {...errorActions} />}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  drawing: { marginVertical: spacing[4] },
}));
