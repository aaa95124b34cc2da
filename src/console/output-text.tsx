import { Fragment, type ReactNode } from "react";
import { Text, type TextStyle } from "react-native";
import { CodeText } from "@/components/ui/code-text";
import { colors, fonts } from "@/styles/tokens";
import type { ConsoleLine, ConsoleStream, OutputSpan } from "./output/console-line";

const STREAM_COLORS: Record<ConsoleStream, string> = {
  stdout: colors.text,
  stderr: colors.error,
  stdin: colors.accent,
  system: colors.muted,
};

function getSpanStyle({ stream, style }: OutputSpan): TextStyle {
  const defaultColor = style?.isDim ? colors.muted : STREAM_COLORS[stream];
  return {
    color: style?.color ?? defaultColor,
    backgroundColor: style?.backgroundColor ?? undefined,
    // Given `fontWeight`, Android replaces a loaded font with the proportional system font.
    fontFamily: style?.isBold ? fonts.codeBold : fonts.code,
    textDecorationLine: style?.isUnderlined ? "underline" : undefined,
  };
}

function renderLine(line: ConsoleLine, hasLinks: boolean): ReactNode {
  if (hasLinks && line.fileName !== null) {
    const link = line.text.trimStart();
    return (
      <>
        {line.text.slice(0, -link.length)}
        <Text style={{ textDecorationLine: "underline" }}>{link}</Text>
      </>
    );
  }
  return line.spans.map((span, index) =>
    span.style === null && span.stream !== "stdin" ? (
      span.text
    ) : (
      <Text key={index} style={getSpanStyle(span)}>
        {span.text}
      </Text>
    ),
  );
}

interface OutputTextProps {
  lines: ConsoleLine[];
  fontSize: number;
  isSelectable?: boolean;
  /** Underlines the lines that name a project location. */
  hasLinks?: boolean;
}

/** `lines` are of one block, so they share their default colour. */
export function OutputText({
  lines,
  fontSize,
  isSelectable = false,
  hasLinks = false,
}: OutputTextProps): ReactNode {
  const color =
    lines[0]?.stream === "stdin" ? colors.text : STREAM_COLORS[lines[0]?.stream ?? "stdout"];
  // A text view gives no height to an empty last line.
  const lastLineFiller = lines.at(-1)?.text === "" && " ";
  return (
    <CodeText
      fontSize={fontSize}
      selectable={isSelectable}
      textBreakStrategy="simple"
      style={{ color }}
    >
      {lines.map((line, index) => (
        <Fragment key={line.id}>
          {index > 0 && "\n"}
          {renderLine(line, hasLinks)}
        </Fragment>
      ))}
      {lastLineFiller}
    </CodeText>
  );
}
