import Footprints from "lucide-react-native/icons/footprints";
import { type ReactNode, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDebouncedCallback } from "use-debounce";
import { CodeView } from "@/code-view/code-view";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { InlineOutput } from "@/console/inline-output";
import { RunButton } from "@/console/run-button";
import type { Lesson, ProgramBlock } from "@/content/content-types";
import { createProgramFiles } from "@/content/create-program-files";
import { useProgram } from "@/learn/use-program";
import { openProjectInEditor } from "@/projects/open-project-in-editor";
import { getProjectStore } from "@/projects/project-store";
import { useServices } from "@/services/services-context";
import { fontSizes } from "@/styles/tokens";

/** The narrowest window, at the default text size, in which three labelled buttons fit. */
const MIN_WIDTH_FOR_LABELS = 385;
const DOUBLE_TAP_MS = 500;

interface ProgramCardProps {
  lesson: Lesson;
  block: ProgramBlock;
  /** Receives the view below which the output appears. */
  onRun: (actionRow: View | null) => void;
}

export function ProgramCard({
  lesson,
  block: { code, raises },
  onRun,
}: ProgramCardProps): ReactNode {
  const services = useServices();
  const program = useProgram();
  const actionRowRef = useRef<View>(null);
  const [markedLine, setMarkedLine] = useState<number>();
  const { width, fontScale } = useWindowDimensions();

  // Debounced, so that a double tap creates one project.
  const openInEditor = useDebouncedCallback(
    () => {
      const project = getProjectStore(services).create({
        name: lesson.title,
        origin: "lesson",
        originRef: lesson.id,
        files: createProgramFiles(`${code}\n`),
      });
      program.close();
      openProjectInEditor(project.id);
    },
    DOUBLE_TAP_MS,
    { leading: true, trailing: false },
  );

  function runProgram(): void {
    setMarkedLine(undefined);
    onRun(actionRowRef.current);
    void program.run(code);
  }

  function stepThrough(): void {
    program.stepThrough(lesson.title, code);
  }

  return (
    <Card>
      {raises !== null && (
        <View style={styles.badge}>
          <Badge label="Fails on purpose" tint="yellow" />
        </View>
      )}
      <CodeView code={code} currentLine={markedLine} fontSize={fontSizes.meta} />
      <View ref={actionRowRef} collapsable={false} style={styles.actions}>
        <RunButton sessionId={program.sessionId} onRun={runProgram} />
        <Button
          label="Open in editor"
          variant="ghost"
          size="compact"
          onPress={openInEditor}
          style={styles.textButton}
        />
        {width / fontScale >= MIN_WIDTH_FOR_LABELS ? (
          <Button
            label="Step through"
            variant="ghost"
            size="compact"
            onPress={stepThrough}
            style={styles.textButton}
          />
        ) : (
          <IconButton icon={Footprints} label="Step through" onPress={stepThrough} />
        )}
      </View>
      <InlineOutput sessionId={program.sessionId} onGoToLine={({ line }) => setMarkedLine(line)} />
    </Card>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  badge: { flexDirection: "row", paddingTop: spacing[12], paddingHorizontal: spacing[12] },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing[4],
    paddingHorizontal: spacing[8],
    paddingBottom: spacing[8],
  },
  textButton: { paddingHorizontal: spacing[12] },
}));
