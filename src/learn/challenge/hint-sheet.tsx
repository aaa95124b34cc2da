import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type StoreApi, useStore } from "zustand";
import { CodeView } from "@/code-view/code-view";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { closeSheet, openSheet } from "@/components/ui/sheet-store";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import type { Challenge } from "@/content/content-types";
import { Tip } from "@/learn/prose/tip";
import { fontSizes } from "@/styles/tokens";

interface HintSheetProps {
  challenge: Challenge;
  /** The number of hints revealed, which outlives the sheet. */
  revealedCountStore: StoreApi<number>;
}

export function openSolutionSheet(challenge: Challenge): void {
  openSheet({
    title: "One way to solve it",
    content: (
      <View style={styles.content}>
        <Card>
          <CodeView code={challenge.solutionCode} hasLineNumbers fontSize={fontSizes.meta} />
        </Card>
        <Text tone="muted">Any program that prints the right output passes.</Text>
        <Button label="Back to my code" variant="primary" onPress={closeSheet} />
      </View>
    ),
  });
}

export function openHintSheet(props: HintSheetProps): void {
  openSheet({ title: "Hints", content: <HintList {...props} /> });
}

function HintList({ challenge, revealedCountStore }: HintSheetProps): ReactNode {
  const revealedCount = useStore(revealedCountStore);
  const hints = challenge.hintSpans;
  useAnnouncement((hints[revealedCount - 1] ?? []).map((span) => span.text).join(""));
  return (
    <View style={styles.content}>
      <View style={styles.content}>
        {hints.slice(0, revealedCount).map((spans, index) => (
          <View key={index} style={styles.hint}>
            <Text variant="meta" tone="muted">
              Hint {index + 1} of {hints.length}
            </Text>
            <Tip spans={spans} />
          </View>
        ))}
      </View>
      <ButtonRow>
        {revealedCount < hints.length ? (
          <Button
            label="Next hint"
            onPress={() => revealedCountStore.setState(revealedCount + 1)}
          />
        ) : (
          <Button label="Show solution" onPress={() => openSolutionSheet(challenge)} />
        )}
        <Button label="Keep trying" variant="primary" onPress={closeSheet} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  content: { gap: spacing[16] },
  hint: { gap: spacing[6] },
}));
