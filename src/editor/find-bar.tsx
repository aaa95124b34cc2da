import CaseSensitive from "lucide-react-native/icons/case-sensitive";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import X from "lucide-react-native/icons/x";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Pressable, type TextInput, View, type TextInputProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { LiveText } from "@/components/ui/live-text";
import { ThemedTextInput } from "@/components/ui/themed-text-input";
import { useIsLandscape } from "@/components/ui/use-is-landscape";
import { verbatimInputProps } from "@/components/ui/verbatim-input-props";
import { codeFontStyle } from "@/styles/code-text-style";
import { colors } from "@/styles/tokens";
import { revertSmartPunctuation } from "@/text/smart-punctuation";
import type { SearchCommand, SearchMatches } from "./editor-messages";
import type { EditorSession } from "./editor-session";

interface FindBarProps {
  session: EditorSession;
  /** Each new value focuses the find field. */
  requestCount: number;
  onFocusChange: (isFocused: boolean) => void;
  onClose: () => void;
}

function describeMatches({ count, selectedNumber }: SearchMatches): string {
  if (count === 0) {
    return "No matches";
  }
  return selectedNumber === null ? `${count} found` : `${selectedNumber} of ${count}`;
}

export function FindBar({
  session,
  requestCount,
  onFocusChange,
  onClose,
}: FindBarProps): ReactNode {
  const [text, setText] = useState("");
  const [replacement, setReplacement] = useState("");
  const [isCaseSensitive, setIsCaseSensitive] = useState(false);
  const matches = useStore(session.state, (state) => (text === "" ? null : state.matches));
  const hasNoMatch = matches === null || matches.count === 0;
  const isLandscape = useIsLandscape();
  const findFieldRef = useRef<TextInput>(null);

  useEffect(() => findFieldRef.current?.focus(), [requestCount]);

  useEffect(() => {
    session.setSearch({ text, replacement, isCaseSensitive });
  }, [session, text, replacement, isCaseSensitive]);
  useEffect(() => () => session.setSearch(null), [session]);

  function runCommand(command: SearchCommand): void {
    session.sendInput({ type: "searchCommand", command });
  }

  const fieldProps: TextInputProps = {
    ...verbatimInputProps,
    submitBehavior: "submit",
    disableFullscreenUI: true,
    onFocus: () => onFocusChange(true),
    onBlur: () => onFocusChange(false),
    onKeyPress: ({ nativeEvent }) => nativeEvent.key === "Escape" && onClose(),
  };

  return (
    <View style={[styles.bar, isLandscape && styles.landscapeBar]}>
      <View style={[styles.row, isLandscape && styles.landscapeRow]}>
        <View style={styles.field}>
          <ThemedTextInput
            {...fieldProps}
            aria-label="Find in this file"
            placeholder="Find"
            ref={findFieldRef}
            enterKeyHint="search"
            value={text}
            onChangeText={(nextText) => setText(revertSmartPunctuation(text, nextText))}
            onSubmitEditing={() => runCommand("findNext")}
            style={[styles.input, codeFontStyle]}
          />
          <LiveText variant="meta" tone="muted" style={styles.count}>
            {matches === null ? "" : describeMatches(matches)}
          </LiveText>
        </View>
        <IconButton
          icon={ChevronUp}
          label="Previous match"
          isDisabled={hasNoMatch}
          onPress={() => runCommand("findPrevious")}
        />
        <IconButton
          icon={ChevronDown}
          label="Next match"
          isDisabled={hasNoMatch}
          onPress={() => runCommand("findNext")}
        />
        <IconButton icon={X} label="Close find" onPress={onClose} />
      </View>
      <View style={[styles.row, isLandscape && styles.landscapeRow]}>
        <View style={styles.field}>
          <ThemedTextInput
            {...fieldProps}
            aria-label="Replace with"
            placeholder="Replace"
            enterKeyHint="done"
            value={replacement}
            onChangeText={(nextText) =>
              setReplacement(revertSmartPunctuation(replacement, nextText))
            }
            onSubmitEditing={() => runCommand("replaceNext")}
            style={[styles.input, codeFontStyle]}
          />
        </View>
        <Pressable
          role="checkbox"
          aria-label="Match case"
          aria-checked={isCaseSensitive}
          onPress={() => setIsCaseSensitive(!isCaseSensitive)}
          style={({ pressed }) => [
            styles.toggle,
            isCaseSensitive && styles.checkedToggle,
            pressed && styles.pressedToggle,
          ]}
        >
          <Icon icon={CaseSensitive} color={isCaseSensitive ? colors.accent : colors.muted} />
        </Pressable>
        <View style={styles.actions}>
          <Button
            label="Replace"
            size="compact"
            isDisabled={hasNoMatch}
            onPress={() => runCommand("replaceNext")}
          />
          <Button
            label="All"
            accessibilityLabel="Replace all"
            size="compact"
            isDisabled={hasNoMatch}
            onPress={() => runCommand("replaceAll")}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ fontSizes, radii, sizes, spacing, tintSurfaces }) => ({
  bar: {
    gap: spacing[6],
    paddingVertical: spacing[6],
    paddingLeft: spacing[12],
    paddingRight: spacing[4],
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  landscapeBar: { flexDirection: "row", paddingVertical: spacing[2] },
  row: { flexDirection: "row", alignItems: "center" },
  landscapeRow: { flex: 1 },
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  input: {
    flex: 1,
    paddingLeft: spacing[12],
    paddingRight: spacing[4],
    fontSize: fontSizes.code,
  },
  count: { marginRight: spacing[8] },
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: spacing[4],
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
  },
  checkedToggle: { backgroundColor: tintSurfaces.green },
  pressedToggle: { backgroundColor: colors.pressed },
  actions: { flexDirection: "row", gap: spacing[8], marginRight: spacing[8] },
}));
