import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { codeFontStyle } from "@/styles/code-text-style";
import { colors, fonts, fontSizes, radii, spacing } from "@/styles/tokens";
import { Button } from "./button";
import { LiveText } from "./live-text";
import { closeSheet, openSheet } from "./sheet-store";
import { Text } from "./text";
import { ThemedTextInput } from "./themed-text-input";
import { verbatimInputProps } from "./verbatim-input-props";

interface TextPrompt {
  title: string;
  label: string;
  submitLabel: string;
  initialValue?: string;
  placeholder?: string;
  /** Monospaced, with no autocorrection or capitals. */
  isCode?: boolean;
  /** Returns the message to show under the field, or null when `text` is acceptable. */
  getErrorMessage: (text: string) => string | null;
}

/** Resolves with the accepted text, or with null when the sheet is closed. */
export function promptForText(prompt: TextPrompt): Promise<string | null> {
  return new Promise((resolve) => {
    function acceptText(text: string): void {
      resolve(text);
      closeSheet();
    }
    openSheet({
      title: prompt.title,
      hasTextField: true,
      onClose: () => resolve(null),
      content: <TextForm prompt={prompt} onAccept={acceptText} />,
    });
  });
}

interface TextFormProps {
  prompt: TextPrompt;
  onAccept: (text: string) => void;
}

function TextForm({ prompt, onAccept }: TextFormProps): ReactNode {
  const [text, setText] = useState(prompt.initialValue ?? "");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const errorMessage = wasSubmitted ? prompt.getErrorMessage(text) : null;
  const borderColor = errorMessage === null ? colors.accentFill : colors.error;

  function submitText(): void {
    setWasSubmitted(true);
    if (prompt.getErrorMessage(text) === null) {
      onAccept(text);
    }
  }

  return (
    <>
      <Text variant="meta" tone="muted" style={styles.label}>
        {prompt.label}
      </Text>
      <ThemedTextInput
        {...(prompt.isCode && verbatimInputProps)}
        aria-label={prompt.label}
        autoFocus
        disableFullscreenUI
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        placeholder={prompt.placeholder}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        style={[styles.input, prompt.isCode && codeFontStyle, { borderColor }]}
      />
      <LiveText variant="meta" tone="error" style={styles.error}>
        {errorMessage ?? ""}
      </LiveText>
      <Button label={prompt.submitLabel} variant="primary" onPress={submitText} />
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: spacing[6] },
  input: {
    paddingHorizontal: spacing[12],
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.input,
    fontFamily: fonts.regular,
    fontSize: fontSizes.prose,
  },
  error: { minHeight: 18, marginVertical: spacing[6] },
});
