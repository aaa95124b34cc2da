import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/components/ui/card";
import { CodeText } from "@/components/ui/code-text";
import { SectionLabel } from "@/components/ui/section-label";
import { Text } from "@/components/ui/text";
import type { OutputTail } from "./trace";

const TONES = { stdout: "default", stderr: "error", stdin: "accent" } as const;

export function StepOutput({ tail: { chunks, isCut } }: { tail: OutputTail }): ReactNode {
  return (
    <>
      <SectionLabel>Output so far</SectionLabel>
      <Card testID="step-output" style={styles.output}>
        {(isCut || chunks.length === 0) && (
          <Text variant="meta" tone="muted">
            {isCut ? "Step back to see earlier output" : "Nothing printed yet"}
          </Text>
        )}
        {chunks.length > 0 && (
          <CodeText selectable>
            {chunks.map(({ stream, text }, index) => (
              <CodeText key={index} tone={TONES[stream]}>
                {text}
              </CodeText>
            ))}
          </CodeText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create(({ colors, spacing }) => ({
  output: { gap: spacing[4], padding: spacing[12], backgroundColor: colors.sunken },
}));
