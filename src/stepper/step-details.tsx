import { type ReactNode, useState } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SectionLabel } from "@/components/ui/section-label";
import { DrawingSnapshot } from "@/drawing/drawing-snapshot";
import { CallStack } from "./call-stack";
import { describeCaller, describeStep, formatFrameName } from "./describe-step";
import { StepOutput } from "./step-output";
import { StepSummary } from "./step-summary";
import type { StackEntry, Step, Trace } from "./trace";
import { isExpandable, listValueRows, listVariableRows, type VariableRow } from "./variable-rows";
import { VariableTable } from "./variable-table";

interface StepDetailsProps {
  trace: Trace;
  step: Step;
  stepIndex: number;
  selectedEntry: StackEntry;
  onSelectEntry: (entry: StackEntry) => void;
}

/** Everything about one step except its code. */
export function StepDetails({
  trace,
  step,
  stepIndex,
  selectedEntry,
  onSelectEntry,
}: StepDetailsProps): ReactNode {
  const [expandedPaths, setExpandedPaths] = useState<ReadonlySet<string>>(new Set());
  const { frame } = selectedEntry;
  const isInCall = step.stack.length > 1;
  const isInnermost = selectedEntry === step.stack[0];
  const globalFrame = isInnermost && step.module?.id !== frame.id ? step.module : null;
  const resultRows = isInnermost ? listResultRows(step, expandedPaths) : [];

  function togglePath(path: string): void {
    const paths = new Set(expandedPaths);
    if (!paths.delete(path)) {
      paths.add(path);
    }
    setExpandedPaths(paths);
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StepSummary
        description={
          isInnermost ? describeStep(step, trace.steps.length) : describeCaller(selectedEntry)
        }
      />
      {trace.drawing && (
        <>
          <SectionLabel>Drawing so far</SectionLabel>
          <DrawingSnapshot drawing={trace.drawing} commandCount={step.drawingCommandCount} />
        </>
      )}
      <VariableTable
        title={isInCall ? `Variables in ${formatFrameName(frame)}` : "Variables"}
        rows={[...listVariableRows(frame, stepIndex, expandedPaths), ...resultRows]}
        onToggle={togglePath}
      />
      {globalFrame && globalFrame.variables.length > 0 && (
        <VariableTable
          title="Global variables"
          rows={listVariableRows(globalFrame, stepIndex, expandedPaths)}
          onToggle={togglePath}
        />
      )}
      {isInCall && <CallStack step={step} selectedEntry={selectedEntry} onSelect={onSelectEntry} />}
      <StepOutput trace={trace} step={step} />
    </ScrollView>
  );
}

/** The summary already shows a result in full unless it has items to expand. */
function listResultRows({ event }: Step, expandedPaths: ReadonlySet<string>): VariableRow[] {
  if ((event.kind !== "return" && event.kind !== "yield") || !isExpandable(event.value)) {
    return [];
  }
  const { kind, value } = event;
  const root = { path: kind, depth: 0, label: kind, value, change: { kind: "created" } } as const;
  return listValueRows(root, expandedPaths);
}

const styles = StyleSheet.create(({ spacing }) => ({
  content: { paddingHorizontal: spacing[16], paddingBottom: spacing[16] },
}));
