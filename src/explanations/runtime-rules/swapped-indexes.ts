import type { Diagnosis } from "@/explanations/diagnosis";
import { asSubscript } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import type { IndexFailure } from "./index-failure";
import { getValue } from "./runtime-failure";

/** No fix is offered, because the grid could as well have been built with its sizes swapped. */
export function diagnoseSwappedIndexes(failure: IndexFailure): Diagnosis | undefined {
  const { subscript, summary, position, length } = failure;
  const inner = asSubscript(subscript.node.parent) ?? subscript;
  const outer = asSubscript(inner.container);
  const grid = outer && getValue(failure, outer.container);
  if (!outer || !grid) {
    return undefined;
  }
  const [first = NaN, second = NaN] = [outer.index, inner.index].map((index) =>
    Number(getValue(failure, index)?.preview ?? index.text),
  );
  const fitsWhenSwapped =
    second < (grid.length ?? 0) && first < (grid.items?.[second]?.length ?? 0);
  const isColumnFirst = /^(x|c|col\w*) (y|r|row\w*)$/.test(
    `${outer.index.text} ${inner.index.text}`,
  );
  // One past the end is more often a loop that goes too far.
  if (!fitsWhenSwapped || (position === length && !isColumnFirst)) {
    return undefined;
  }
  const swapped = `${outer.container.text}[${inner.index.text}][${outer.index.text}]`;
  return {
    cause: "swapped-indexes",
    text: `${summary} The row and column look swapped: the first brackets pick the row, and the second pick the column. You may mean ${quoteCode(swapped)}.`,
  };
}
