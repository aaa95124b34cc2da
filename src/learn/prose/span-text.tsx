import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { InlineCode } from "@/components/ui/inline-code";
import { Text, type TextProps } from "@/components/ui/text";
import type { Span } from "@/content/content-types";

function renderSpan({ kind, text }: Span, index: number): ReactNode {
  switch (kind) {
    case "text":
      return text;
    case "code":
      return <InlineCode key={index}>{text}</InlineCode>;
    case "strong":
    case "emphasis":
      return (
        <NativeText key={index} style={styles[kind]}>
          {text}
        </NativeText>
      );
  }
}

export function SpanText({ spans, ...textProps }: TextProps & { spans: Span[] }): ReactNode {
  return <Text {...textProps}>{spans.map(renderSpan)}</Text>;
}

const styles = StyleSheet.create(({ fonts }) => ({
  strong: { fontFamily: fonts.semibold },
  emphasis: { fontFamily: fonts.italic },
}));
