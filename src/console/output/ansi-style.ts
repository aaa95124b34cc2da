import Anser from "anser";
import { colors, tints } from "@/styles/tokens";
import type { AnsiStyle } from "./console-line";

// Anser reports the 16 basic colours as these RGB values, which are too dark on our background.
const THEMED_COLORS: Record<string, string> = {
  "0, 0, 0": colors.sunken,
  "187, 0, 0": "#E07070",
  "0, 187, 0": "#5DBA80",
  "187, 187, 0": "#D4A44A",
  "0, 0, 187": "#6A9DE0",
  "187, 0, 187": "#B07AD0",
  "0, 187, 187": "#4AABB8",
  "255,255,255": "#D4D4D8",
  "85, 85, 85": colors.lineNumber,
  "255, 85, 85": tints.red,
  "0, 255, 0": tints.green,
  "255, 255, 85": tints.yellow,
  "85, 85, 255": tints.blue,
  "255, 85, 255": tints.purple,
  "85, 255, 255": tints.cyan,
};

function getThemedColor(rgb: string | null): string | null {
  return rgb === null ? null : (THEMED_COLORS[rgb] ?? `rgb(${rgb})`);
}

/** Returns a function that applies one colour escape sequence to the style so far. */
export function createAnsiStyleReader(): (sequence: string) => AnsiStyle | null {
  const anser = new Anser();
  return (sequence) => {
    const entry = anser.ansiToJson(sequence)[1];
    if (!entry?.was_processed) {
      return null;
    }
    const backgroundColor = getThemedColor(entry.bg);
    const color = getThemedColor(entry.fg);
    const isInvisible = color === colors.sunken && backgroundColor === null;
    return {
      color: isInvisible ? colors.lineNumber : color,
      backgroundColor,
      isBold: entry.decorations.includes("bold"),
      isDim: entry.decorations.includes("dim"),
      isUnderlined: entry.decorations.includes("underline"),
    };
  };
}
