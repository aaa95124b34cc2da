import type { ReactNode } from "react";
import { Text } from "react-native";
import { CodeText } from "@/components/ui/code-text";
import { codeColors, fontSizes } from "@/styles/tokens";
import type { CodeToken } from "./highlight-python";

interface HighlightedLineProps {
  /** One line of the result of `highlightPython`. */
  tokens: CodeToken[];
  fontSize?: number;
}

export function HighlightedLine({
  tokens,
  fontSize = fontSizes.code,
}: HighlightedLineProps): ReactNode {
  return (
    <CodeText fontSize={fontSize}>
      {/* Without a character, an empty line would have no height. */}
      {tokens.length === 0 && " "}
      {tokens.map((token, index) => (
        <Text key={index} style={{ color: codeColors[token.kind] }}>
          {token.text}
        </Text>
      ))}
    </CodeText>
  );
}
