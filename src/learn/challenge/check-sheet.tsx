import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type StoreApi, useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { DividedCard } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { closeSheet } from "@/components/ui/sheet-store";
import { Text } from "@/components/ui/text";
import { createProgramFiles } from "@/content/create-program-files";
import { ExplanationCard } from "@/explanations/explanation-card";
import type { Fix } from "@/explanations/fix";
import type { ChallengeItem } from "@/learn/course";
import type { CheckOutcome, TestResult } from "./check-challenge";
import { FailureDetails } from "./failure-details";
import { SolvedSummary } from "./solved-summary";
import { TestRow, type TestStatus } from "./test-row";

export interface CheckState {
  results: TestResult[];
  /** Null while tests are running. */
  outcome: CheckOutcome | null;
}

export interface CheckRequest {
  challenge: ChallengeItem;
  code: string;
  onClose: () => void;
  onShowHint: () => void;
  onGoToLine: (line: number) => void;
  onApplyFix: (fix: Fix) => boolean;
}

export function countPassedTests(results: TestResult[]): number {
  return results.filter((result) => result.verdict === "passed").length;
}

function getTestStatus({ results, outcome }: CheckState, index: number): TestStatus {
  const result = results[index];
  if (result === undefined) {
    return index === results.length && outcome === null ? "running" : "waiting";
  }
  return result.verdict === "passed" ? "passed" : "failed";
}

export function CheckSheet(props: CheckRequest & { store: StoreApi<CheckState> }): ReactNode {
  const { challenge, code, store, onShowHint, onGoToLine, onApplyFix } = props;
  const state = useStore(store);
  if (state.outcome === "passed") {
    return <SolvedSummary challenge={challenge} />;
  }
  if (state.outcome === "runtimeUnavailable") {
    return <RuntimeUnavailable />;
  }
  const firstFailure = state.results.find((result) => result.verdict !== "passed");

  function goToLine(line: number): void {
    closeSheet();
    onGoToLine(line);
  }

  function renderFailure(failure: TestResult): ReactNode {
    return (
      <FailureDetails result={failure} onGoToLine={goToLine}>
        <ExplanationCard
          files={createProgramFiles(code)}
          result={failure.run}
          onGoToLine={({ line }) => goToLine(line)}
          onApplyFix={onApplyFix}
        />
      </FailureDetails>
    );
  }

  return (
    <View style={styles.content}>
      <ProgressBar
        value={countPassedTests(state.results)}
        total={challenge.tests.length}
        label="Tests passed"
      />
      <DividedCard>
        {challenge.tests.map((test, index) => (
          <View key={index}>
            <TestRow index={index} status={getTestStatus(state, index)} />
            {firstFailure?.test === test && renderFailure(firstFailure)}
          </View>
        ))}
      </DividedCard>
      {firstFailure === undefined ? (
        <Button label="Stop" onPress={closeSheet} />
      ) : (
        <ButtonRow>
          <Button label="Show a hint" onPress={onShowHint} />
          <Button label="Keep trying" variant="primary" onPress={closeSheet} />
        </ButtonRow>
      )}
    </View>
  );
}

function RuntimeUnavailable(): ReactNode {
  return (
    <View style={styles.content}>
      <View style={styles.notice}>
        <IconTile icon={CircleAlert} tint="red" />
        <Text tone="muted" style={styles.noticeText}>
          Your code is safe, but it wasn't checked. Try again, or close other apps to free some
          memory.
        </Text>
      </View>
      <Button label="Back to my code" variant="primary" onPress={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  content: { gap: spacing[16] },
  notice: { flexDirection: "row", alignItems: "center", gap: spacing[12] },
  noticeText: { flex: 1 },
}));
