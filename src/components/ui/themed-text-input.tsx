import type { ReactNode, Ref } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { colors, sizes, tintSurfaces } from "@/styles/tokens";

interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A single-line input without a background or font of its own. */
export function ThemedTextInput({ style, ...inputProps }: ThemedTextInputProps): ReactNode {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS draws the caret in `selectionColor`; Android fills the selection with it.
      selectionColor={Platform.select({ android: tintSurfaces.green, default: colors.accent })}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.text,
  },
});
