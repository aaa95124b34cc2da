import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { useIsLandscape } from "@/components/ui/use-is-landscape";
import { formatNumber } from "@/text/format-number";
import { CodePane } from "./code-pane";
import { getEntryLocation, getStepLocation } from "./describe-step";
import { StepControls } from "./step-controls";
import { StepDetails } from "./step-details";
import type { StepThroughProgram } from "./step-through-store";
import type { StackEntry, Trace } from "./trace";

/** The share of a portrait window that the code may take. */
const CODE_HEIGHT_RATIO = 0.3;

interface TraceViewProps {
  program: StepThroughProgram;
  trace: Trace;
  onRecordAgain: () => void;
}

export function TraceView({ program, trace, onRecordAgain }: TraceViewProps): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const [pressedEntry, setPressedEntry] = useState<StackEntry | null>(null);
  const { height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const stepCount = trace.steps.length;
  const step = trace.steps[stepIndex] ?? trace.steps[0];
  const callerEntry = step.stack.slice(1).find((entry) => entry === pressedEntry);
  const hasFailed = step.event.kind === "end" && step.event.result.status === "error";

  return (
    <Screen isFullWidth>
      <Header
        title="Step through"
        subtitle={`Step ${formatNumber(stepIndex + 1)} of ${formatNumber(stepCount)}`}
      >
        <IconButton icon={RotateCcw} label="Record again" onPress={onRecordAgain} />
      </Header>
      <View style={[styles.panes, isLandscape && styles.sideBySide]}>
        <CodePane
          files={program.files}
          location={callerEntry ? getEntryLocation(callerEntry) : getStepLocation(step)}
          hasFailed={hasFailed && !callerEntry}
          maxHeight={isLandscape ? null : height * CODE_HEIGHT_RATIO}
        />
        <View style={styles.panes}>
          <StepDetails
            trace={trace}
            step={step}
            stepIndex={stepIndex}
            selectedEntry={callerEntry ?? step.stack[0]}
            onSelectEntry={setPressedEntry}
          />
        </View>
      </View>
      <StepControls
        stepIndex={stepIndex}
        stepCount={stepCount}
        isOneRow={isLandscape}
        onChange={setStepIndex}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  sideBySide: { flexDirection: "row" },
});
