import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { getCharacterWidth } from "@/styles/code-text-style";
import { CODE_LINE_HEIGHT_RATIO, spacing } from "@/styles/tokens";
import type { OutputBlock } from "./output/output-blocks";

interface Measurement {
  estimatedHeight: number;
  height: number;
}

interface BlockHeights {
  heights: number[];
  recordHeight: (block: OutputBlock, height: number) => void;
}

/** Each block's measured height if it has been drawn, and otherwise an estimate from its text. */
export function useBlockHeights(blocks: OutputBlock[], fontSize: number): BlockHeights {
  const { width, fontScale } = useWindowDimensions();
  // Keyed by a block's first line, so that a dropped block's entry is collected.
  const [measurements] = useState(() => new WeakMap<object, Measurement>());
  const lineHeight = Math.round(fontSize * CODE_LINE_HEIGHT_RATIO) * fontScale;
  const characterWidth = getCharacterWidth(fontSize * fontScale);
  const columnCount = Math.max(Math.floor((width - 2 * spacing[16]) / characterWidth), 1);

  function estimateHeight({ lines }: OutputBlock): number {
    const rowCount = lines.reduce(
      (total, { text }) => total + (Math.ceil(text.length / columnCount) || 1),
      0,
    );
    return rowCount * lineHeight;
  }

  function getHeight(block: OutputBlock): number {
    const estimatedHeight = estimateHeight(block);
    const measurement = measurements.get(block.lines[0]);
    // A changed estimate means that the block, the font size or the width has changed.
    return measurement?.estimatedHeight === estimatedHeight ? measurement.height : estimatedHeight;
  }

  function recordHeight(block: OutputBlock, height: number): void {
    measurements.set(block.lines[0], { estimatedHeight: estimateHeight(block), height });
  }

  return { heights: blocks.map(getHeight), recordHeight };
}
