/** The blocks to mount, and the height of the space that stands for the others. */
export interface BlockWindow {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  heightBefore: number;
  heightAfter: number;
}

export function sumHeights(heights: number[]): number {
  return heights.reduce((total, height) => total + height, 0);
}

/** Returns the index of the block at `offset`, or `heights.length` past the last block. */
function findIndexAtOffset(heights: number[], offset: number): number {
  let bottom = 0;
  const index = heights.findIndex((height) => {
    bottom += height;
    return bottom > offset;
  });
  return index === -1 ? heights.length : index;
}

/** Covers the viewport and one more viewport's height on each side of it. */
export function getBlockWindow(
  heights: number[],
  scrollOffset: number | "end",
  viewportHeight: number,
): BlockWindow {
  const endOffset = sumHeights(heights) - viewportHeight;
  const top = scrollOffset === "end" ? endOffset : Math.min(scrollOffset, endOffset);
  const startIndex = findIndexAtOffset(heights, top - viewportHeight);
  const endIndex = findIndexAtOffset(heights, top + 2 * viewportHeight) + 1;
  return {
    startIndex,
    endIndex,
    heightBefore: sumHeights(heights.slice(0, startIndex)),
    heightAfter: sumHeights(heights.slice(endIndex)),
  };
}
