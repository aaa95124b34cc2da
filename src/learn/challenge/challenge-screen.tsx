import ArrowRight from "lucide-react-native/icons/arrow-right";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Footprints from "lucide-react-native/icons/footprints";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { openMenu } from "@/components/ui/open-menu";
import { Screen } from "@/components/ui/screen";
import { useIsLandscape } from "@/components/ui/use-is-landscape";
import { InlineOutput } from "@/console/inline-output";
import { isRunActive } from "@/console/run-session";
import { useRunStatus } from "@/console/use-run-session";
import { CodeEditor } from "@/editor/code-editor";
import { findCourseItem } from "@/learn/bundled-course";
import type { ChallengeItem } from "@/learn/course";
import { DIFFICULTY_LABELS } from "@/learn/course-labels";
import { getNextAction } from "@/learn/course-navigation";
import { findEntry } from "@/learn/progress";
import { useProgress } from "@/learn/progress-store";
import { useServices } from "@/services/services-context";
import { colors } from "@/styles/tokens";
import { OutputPanel } from "./output-panel";
import { TaskPanel } from "./task-panel";
import { useChallenge } from "./use-challenge";

export function ChallengeScreen({ challengeId }: { challengeId: string }): ReactNode {
  const item = findCourseItem(challengeId);
  if (item?.type !== "challenge") {
    return <NotFoundScreen subject="Challenge" />;
  }
  return <ChallengeView key={item.id} challenge={item} />;
}

function ChallengeView({ challenge }: { challenge: ChallengeItem }): ReactNode {
  const { runner } = useServices();
  const { editorRef, document, sessionId, ...actions } = useChallenge(challenge);
  const runStatus = useRunStatus(sessionId);
  const isSolved = useProgress((progress) => findEntry(progress, challenge.id)?.state === "solved");
  const isLandscape = useIsLandscape();
  const hasOutput = runStatus !== "idle";
  const runAction = isRunActive(runStatus)
    ? { label: "Stop", icon: Square, onPress: () => runner.stop() }
    : { label: "Run", icon: Play, onPress: actions.runCode };

  function openOptions(): void {
    void editorRef.current?.finishEditing();
    openMenu({
      title: challenge.title,
      items: [
        { label: "Step through", icon: Footprints, onPress: actions.stepThrough },
        { label: "Reset code", icon: RotateCcw, onPress: actions.resetCode },
        { icon: ArrowRight, ...getNextAction(challenge) },
      ],
    });
  }

  return (
    <Screen isFullWidth>
      <Header
        title={challenge.title}
        subtitle={`${DIFFICULTY_LABELS[challenge.difficulty]} · ${challenge.category.title}`}
      >
        <View>
          <IconButton {...runAction} color={colors.text} isFilled />
          {isRunActive(runStatus) && <DoubleTapGuard />}
        </View>
        <Button label="Check" variant="primary" size="compact" onPress={actions.checkCode} />
      </Header>
      <View style={[styles.fill, isLandscape && styles.row]}>
        <TaskPanel challenge={challenge} isSolved={isSolved} isBesideEditor={isLandscape}>
          <Button
            label="Hint"
            icon={Lightbulb}
            variant="ghost"
            size="compact"
            onPress={actions.showHint}
          />
          <IconButton icon={EllipsisVertical} label="More options" onPress={openOptions} />
        </TaskPanel>
        <View style={styles.fill}>
          {/* Otherwise `aria-hidden` would decide its flattening, and move the WebView to a new parent. */}
          <View aria-hidden={hasOutput} collapsable={false} style={styles.fill}>
            <CodeEditor ref={editorRef} document={document} onRun={actions.runCode} />
          </View>
          {hasOutput && (
            <OutputPanel onClose={actions.closeOutput}>
              <InlineOutput
                sessionId={sessionId}
                onGoToLine={({ line }) => actions.goToLine(line)}
                onApplyFix={actions.applyCodeFix}
              />
            </OutputPanel>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
});
