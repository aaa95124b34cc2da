import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { createErrorLines } from "@/console/output/console-line";
import { TracebackView } from "@/console/traceback-view";
import { fontSizes } from "@/styles/tokens";
import { TEST_TIMEOUT_MS, type TestResult } from "./check-challenge";
import { describeDifference, findFirstDifference, splitOutputLines } from "./compare-output";
import { ValueBox, ValueBoxes } from "./value-boxes";

/** The end of a traceback names the error, and stderr has no length limit. */
const MAX_ERROR_LENGTH = 4000;
/** How many lines of the output are shown beyond the expected number. */
const MAX_EXTRA_LINE_COUNT = 4;

const TIMEOUT_MESSAGE = `Your program was still running after ${TEST_TIMEOUT_MS / 1000} seconds. Look for a loop that never ends.`;

function describeFailure({ test, verdict, run }: TestResult): string {
  if (verdict === "timedOut") {
    return TIMEOUT_MESSAGE;
  }
  if (run.errorType === "EOFError") {
    return "Your program asked for more input than this test gives it.";
  }
  if (verdict === "error") {
    return "Your program stopped with an error.";
  }
  const difference = findFirstDifference(test.expectedStdout, run.stdout);
  return difference === null || run.droppedLineCount > 0
    ? "Your program printed far too many lines."
    : describeDifference(difference);
}

function getErrorText({ run }: TestResult): string {
  const report = [run.stderr, ...run.systemLines].join("\n").trim();
  // `sys.exit(2)` ends with an error but writes nothing.
  return report.slice(-MAX_ERROR_LENGTH) || [run.errorType, run.errorMessage].join(": ");
}

interface FailureDetailsProps {
  result: TestResult;
  onGoToLine: (line: number) => void;
  /** The explanation of the error. */
  children: ReactNode;
}

export function FailureDetails({ result, onGoToLine, children }: FailureDetailsProps): ReactNode {
  const { test, verdict, run } = result;
  const { errorLine } = run;
  return (
    <View style={styles.details}>
      <Text>{describeFailure(result)}</Text>
      <ValueBoxes>
        {test.stdin !== "" && <ValueBox label="Input" text={test.stdin} />}
        <ValueBox label="Expected" text={test.expectedStdout} />
        {(verdict === "wrongOutput" || run.stdout !== "") && (
          <ValueBox
            label="Your output"
            text={run.stdout}
            maxLineCount={splitOutputLines(test.expectedStdout).length + MAX_EXTRA_LINE_COUNT}
            wrongLineNumber={findFirstDifference(test.expectedStdout, run.stdout)?.lineNumber}
          />
        )}
      </ValueBoxes>
      {verdict === "error" && (
        <TracebackView
          lines={createErrorLines(getErrorText(result))}
          fontSize={fontSizes.meta}
          onGoToLine={({ line }) => onGoToLine(line)}
        />
      )}
      {verdict === "error" && errorLine !== null && (
        <Button
          label={`Go to line ${errorLine}`}
          variant="outline"
          size="compact"
          onPress={() => onGoToLine(errorLine)}
          style={styles.lineButton}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  details: { gap: spacing[8], paddingHorizontal: spacing[12], paddingBottom: spacing[12] },
  lineButton: { alignSelf: "flex-start" },
}));
