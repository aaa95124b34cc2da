import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useState } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useKeyboardHeight } from "@/components/ui/use-keyboard-height";
import type { Challenge } from "@/content/content-types";
import { ProseBlockView } from "@/learn/prose/prose-block-view";
import { sizes } from "@/styles/tokens";
import { TaskScrollView } from "./task-scroll-view";
import { ValueBox, ValueBoxes } from "./value-boxes";

/** Of the window height that the keyboard leaves. */
const MAX_HEIGHT_RATIO = 0.42;
const MAX_HEIGHT_RATIO_WHILE_TYPING = 0.26;

interface TaskPanelProps {
  challenge: Challenge;
  isSolved: boolean;
  /** Beside the editor, the panel has the full height and never collapses. */
  isBesideEditor: boolean;
  /** The trailing actions of the title row. */
  children: ReactNode;
}

export function TaskPanel(props: TaskPanelProps): ReactNode {
  const { challenge, isSolved, isBesideEditor, children } = props;
  const { height: windowHeight } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isTyping = keyboardHeight > 0;
  // The keyboard collapses the task, and the learner's choice is kept for each keyboard state.
  const [isExpandedAtRest, setIsExpandedAtRest] = useState(true);
  const [isExpandedWhileTyping, setIsExpandedWhileTyping] = useState(false);
  const isExpanded = isBesideEditor || (isTyping ? isExpandedWhileTyping : isExpandedAtRest);
  const setIsExpanded = isTyping ? setIsExpandedWhileTyping : setIsExpandedAtRest;
  const heightRatio = isTyping ? MAX_HEIGHT_RATIO_WHILE_TYPING : MAX_HEIGHT_RATIO;
  const scrollStyle = isBesideEditor
    ? { flex: 1, marginBottom: Math.max(keyboardHeight, bottom) }
    : { maxHeight: (windowHeight - keyboardHeight) * heightRatio };

  const title = (
    <>
      <Text variant="label">Task</Text>
      {!isBesideEditor && (
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={sizes.smallIcon} />
      )}
      {isSolved && <Badge label="Solved" tint="green" />}
    </>
  );
  return (
    <View style={isBesideEditor ? styles.sidePanel : styles.topPanel}>
      <View style={styles.titleRow}>
        {isBesideEditor ? (
          <View style={styles.title}>{title}</View>
        ) : (
          <Pressable
            role="button"
            aria-label={isSolved ? "Task, solved" : "Task"}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={({ pressed }) => [styles.title, pressed && styles.pressed]}
          >
            {title}
          </Pressable>
        )}
        {children}
      </View>
      {isExpanded && (
        <TaskScrollView style={scrollStyle}>
          <Task challenge={challenge} />
        </TaskScrollView>
      )}
    </View>
  );
}

function Task({ challenge }: { challenge: Challenge }): ReactNode {
  const [example] = challenge.tests;
  return (
    <>
      {challenge.promptBlocks.map((block, index) => (
        <ProseBlockView key={index} block={block} variant="interface" />
      ))}
      {example !== undefined && (
        <ValueBoxes>
          {example.stdin !== "" && <ValueBox label="Example input" text={example.stdin} />}
          <ValueBox label="Output" text={example.expectedStdout} />
        </ValueBoxes>
      )}
    </>
  );
}

const styles = StyleSheet.create(({ colors, spacing }) => ({
  topPanel: { borderBottomWidth: 1, borderColor: colors.border },
  sidePanel: { width: "36%", borderRightWidth: 1, borderColor: colors.border },
  titleRow: { flexDirection: "row", alignItems: "center", paddingRight: spacing[4] },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[6],
    paddingLeft: spacing[16],
  },
  pressed: { opacity: 0.7 },
}));
