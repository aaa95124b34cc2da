import type { Diagnosis } from "@/explanations/diagnosis";
import { appendToNode, asCall, asSubscript } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { findOrigin } from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";

/** Python joins neighbouring string literals, which leaves a list or a call one item short. */
export function diagnoseAdjacentStrings(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, message } = failure;
  const container = asSubscript(node)?.container;
  const list = container ? findOrigin(failure, container) : asCall(node)?.argumentList;
  const joined = list?.children.find(({ kind }) => kind === "ContinuedString");
  const [first, second] = joined?.children ?? [];
  const isItemMissing =
    /index out of range|missing \d+ required|takes .*argument|expected .*argument|No such file/.test(
      message,
    );
  if (
    !joined ||
    !first ||
    !second ||
    !isItemMissing ||
    (!container && first.line !== second.line)
  ) {
    return undefined;
  }
  return {
    cause: "missing-comma",
    text: `There is no comma between ${quoteCode(first.text)} and ${quoteCode(second.text)} on line ${first.line}, so Python joins them into one piece of text. Separate them with ‹,›.`,
    edits: joined.children.slice(0, -1).map((literal) => appendToNode(literal, ",")),
  };
}
