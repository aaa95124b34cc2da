import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import type { SourceLocation } from "@/code-view/source-location";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { InlineCode } from "@/components/ui/inline-code";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useIsPro } from "@/pro/entitlement-store";
import type { ProgramFile, RunResult } from "@/runner/python-runner";
import { useServices } from "@/services/services-context";
import { colors, tints } from "@/styles/tokens";
import { formatLocationCaption, isExplainable } from "./explain-run";
import { getExplanationStore, requestFix, type ApplyFixHandler } from "./explanation-store";
import { FixDiff } from "./fix-diff";
import { LockedCard } from "./locked-card";
import { splitInlineCode } from "./wording";

interface ExplanationCardProps {
  /** The files as they were when the run began. */
  files: ProgramFile[];
  result: RunResult;
  onGoToLine?: (location: SourceLocation) => void;
  /** Without it the fix is shown but cannot be applied, as in a lesson's read-only example. */
  onApplyFix?: ApplyFixHandler;
}

const APPLIED_TEXT = "Fix applied. Run again to try it.";
const REFUSED_TEXT =
  "This line has changed since the run, so the fix wasn't applied. Run again to check it.";

function FixOutcome({ isApplied, text }: { isApplied: boolean; text: string }): ReactNode {
  return (
    <View role="alert" style={styles.row}>
      <Icon
        icon={isApplied ? CircleCheck : CircleAlert}
        color={isApplied ? colors.accent : colors.error}
      />
      <Text tone={isApplied ? "accent" : "error"} style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

function UnlockedCard({ files, result, onGoToLine, onApplyFix }: ExplanationCardProps): ReactNode {
  const { runner } = useServices();
  const store = getExplanationStore({
    files,
    result,
    checkSyntax: (source) => runner.checkSyntax(source),
  });
  const { explanation, fixStatus } = useStore(store);
  const location = explanation?.location;
  const isSettled = fixStatus === "applied" || fixStatus === "refused";
  const outcomeText = fixStatus === "applied" ? APPLIED_TEXT : REFUSED_TEXT;
  useAnnouncement(isSettled ? outcomeText : "");
  const canApply = explanation?.fix && onApplyFix && !isSettled;
  return (
    <Card role="region" aria-label="Explanation" style={styles.card}>
      <View style={styles.row}>
        <Icon icon={Lightbulb} color={tints.yellow} />
        <Text role="heading" aria-level={2} variant="label" style={styles.fill}>
          Explanation
        </Text>
        <Badge label="Pro" tint="yellow" />
      </View>
      {explanation ? (
        <Text selectable>
          {splitInlineCode(explanation.text).map(({ text, isCode }, index) =>
            isCode ? <InlineCode key={index}>{text}</InlineCode> : text,
          )}
        </Text>
      ) : (
        <Text tone="muted">Looking at your code…</Text>
      )}
      {location && (
        <View style={styles.change}>
          <Text variant="meta" tone="muted">
            {formatLocationCaption(explanation)}
          </Text>
          {explanation.fix && <FixDiff fix={explanation.fix} />}
        </View>
      )}
      {isSettled && <FixOutcome text={outcomeText} isApplied={fixStatus === "applied"} />}
      {(canApply || (location && onGoToLine)) && (
        <View style={styles.actions}>
          {canApply && (
            <Button
              label="Apply fix"
              variant="primary"
              isBusy={fixStatus === "applying"}
              onPress={() => void requestFix(store, onApplyFix)}
            />
          )}
          {location && onGoToLine && (
            <Button
              label="Go to line"
              variant={canApply ? "ghost" : "secondary"}
              onPress={() => onGoToLine(location)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

/** Explains a failed run to Pro users, shows others the locked card, and is empty otherwise. */
export function ExplanationCard(props: ExplanationCardProps): ReactNode {
  const isPro = useIsPro();
  if (!isExplainable(props.result)) {
    return null;
  }
  return <View style={styles.margin}>{isPro ? <UnlockedCard {...props} /> : <LockedCard />}</View>;
}

const styles = StyleSheet.create(({ spacing }) => ({
  margin: { marginTop: spacing[12] },
  card: { padding: spacing[16], gap: spacing[12] },
  row: { flexDirection: "row", alignItems: "center", gap: spacing[8] },
  fill: { flex: 1 },
  change: { gap: spacing[6] },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing[8], marginTop: spacing[4] },
}));
