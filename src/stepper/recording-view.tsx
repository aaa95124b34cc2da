import { type ReactNode, useRef } from "react";
import { ScrollView } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { InlineOutput } from "@/console/inline-output";
import { RunButton } from "@/console/run-button";
import { STEP_THROUGH_SESSION_ID, type StepThroughProgram } from "./step-through-store";

interface RecordingViewProps {
  program: StepThroughProgram;
  /** False once the run has ended without a single step. */
  isRecording: boolean;
  onRecordAgain: () => void;
}

export function RecordingView({
  program,
  isRecording,
  onRecordAgain,
}: RecordingViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const { bottom } = useSafeAreaInsets();

  function revealInput(): void {
    if (isRecording) {
      scrollView.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen isFullWidth>
        <Header title="Step through" subtitle={program.title}>
          <RunButton sessionId={STEP_THROUGH_SESSION_ID} onRun={onRecordAgain} />
        </Header>

        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={revealInput}
          onLayout={revealInput}
          contentContainerStyle={{ paddingBottom: bottom }}
        >
          <Text tone="muted" style={styles.notice}>
            {isRecording
              ? "Your program runs once while each step is recorded. Answer any questions as usual, or tap Stop to see the steps so far."
              : "No line of your program ran, so there are no steps to show. Go back to change the code, or tap Run to try again."}
          </Text>
          <InlineOutput sessionId={STEP_THROUGH_SESSION_ID} />
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  notice: { paddingHorizontal: spacing[16], paddingTop: spacing[4], paddingBottom: spacing[16] },
}));
