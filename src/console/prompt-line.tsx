import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/components/ui/icon-button";
import { ThemedTextInput } from "@/components/ui/themed-text-input";
import { verbatimInputProps } from "@/components/ui/verbatim-input-props";
import { useServices } from "@/services/services-context";
import { codeFontStyle } from "@/styles/code-text-style";
import { colors } from "@/styles/tokens";
import { revertSmartPunctuation } from "@/text/smart-punctuation";
import type { ConsoleLine } from "./output/console-line";
import { OutputText } from "./output-text";
import { getRunStore } from "./run-store";

interface PromptLineProps {
  /** The unfinished line, which holds the prompt. */
  line: ConsoleLine;
  isAwaitingInput: boolean;
  isSecret: boolean;
  fontSize: number;
}

/** Stays mounted and invisible between a run's prompts, so that the keyboard stays open. */
export function PromptLine({
  line,
  isAwaitingInput,
  isSecret,
  fontSize,
}: PromptLineProps): ReactNode {
  const runs = getRunStore(useServices());
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState("");

  useEffect(() => {
    if (isAwaitingInput) {
      inputRef.current?.focus();
    }
  }, [isAwaitingInput, line.id]);

  function submitAnswer(): void {
    if (isAwaitingInput) {
      setText("");
      runs.submitInput(text);
    }
  }

  return (
    <View
      aria-hidden={!isAwaitingInput}
      collapsable={false}
      style={[styles.line, !isAwaitingInput && styles.hidden]}
    >
      {isAwaitingInput && line.text !== "" && (
        <View style={styles.prompt}>
          <OutputText lines={[line]} fontSize={fontSize} />
        </View>
      )}
      <View style={styles.field}>
        <ThemedTextInput
          {...verbatimInputProps}
          ref={inputRef}
          aria-label="Program input"
          accessibilityHint={line.text}
          // `focus()` has no effect before the view is in a window, as while its screen is pushed.
          autoFocus={isAwaitingInput}
          disableFullscreenUI
          enterKeyHint="send"
          placeholder="Type here"
          secureTextEntry={isSecret}
          submitBehavior="submit"
          value={text}
          onChangeText={(nextText) => setText(revertSmartPunctuation(text, nextText))}
          onSubmitEditing={submitAnswer}
          style={[styles.input, codeFontStyle, { fontSize }]}
        />
        <IconButton
          icon={CornerDownLeft}
          label="Send"
          color={colors.accent}
          onPress={submitAnswer}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ radii, spacing }) => ({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    rowGap: spacing[4],
    marginTop: spacing[4],
  },
  hidden: { position: "absolute", opacity: 0, pointerEvents: "none" },
  prompt: { maxWidth: "100%" },
  field: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  input: {
    flex: 1,
    paddingLeft: spacing[12],
    color: colors.accent,
  },
}));
