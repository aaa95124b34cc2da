import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CodeText } from "@/components/ui/code-text";
import { SectionLabel } from "@/components/ui/section-label";
import { Text } from "@/components/ui/text";
import { getOutputTail, MAX_OUTPUT_LINE_COUNT, type Step, type Trace } from "./trace";

/** Few enough that the newest line stays near the variables. */
const COLLAPSED_LINE_COUNT = 6;
const TONES = { stdout: "default", stderr: "error", stdin: "accent" } as const;

export function StepOutput({ trace, step }: { trace: Trace; step: Step }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedTail = getOutputTail(trace, step, COLLAPSED_LINE_COUNT);
  const { chunks, isCut } = isExpanded
    ? getOutputTail(trace, step, MAX_OUTPUT_LINE_COUNT)
    : collapsedTail;
  return (
    <>
      <SectionLabel>Output so far</SectionLabel>
      <Card testID="step-output" style={styles.output}>
        {isCut && (
          <Text variant="meta" tone="muted">
            {isExpanded ? "Step back to see earlier output" : "…"}
          </Text>
        )}
        {chunks.length === 0 ? (
          <Text variant="meta" tone="muted">
            Nothing printed yet
          </Text>
        ) : (
          <CodeText selectable>
            {chunks.map(({ stream, text }, index) => (
              <CodeText key={index} tone={TONES[stream]}>
                {text}
              </CodeText>
            ))}
          </CodeText>
        )}
      </Card>
      {collapsedTail.isCut && (
        <Button
          label={isExpanded ? "Show less output" : "Show earlier output"}
          variant="ghost"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create(({ colors, spacing }) => ({
  output: { padding: spacing[12], backgroundColor: colors.sunken },
}));
