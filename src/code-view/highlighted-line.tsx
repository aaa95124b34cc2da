import type { ReactElement } from "react";
import { Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CODE_LINE_HEIGHT_RATIO, codeColors } from "@/styles/tokens";
import type { CodeToken } from "./highlight-python";

interface HighlightedLineProps {
  /** One line of the result of `highlightPython`. */
  tokens: CodeToken[];
}

export function HighlightedLine({ tokens }: HighlightedLineProps): ReactElement {
  return (
    <Text style={styles.line}>
      {/* Without a character, an empty line would have no height. */}
      {tokens.length === 0 && " "}
      {tokens.map((token, index) => (
        <Text key={index} style={{ color: codeColors[token.kind] }}>
          {token.text}
        </Text>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: {
    fontFamily: theme.fonts.code,
    fontSize: theme.fontSizes.code,
    lineHeight: theme.fontSizes.code * CODE_LINE_HEIGHT_RATIO,
  },
}));
