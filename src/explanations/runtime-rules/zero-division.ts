import type { Diagnosis } from "@/explanations/diagnosis";
import { findBinding, getBindings } from "@/explanations/source/bindings";
import { insertAt, replaceRange } from "@/explanations/source/source-file";
import { asCall, asOperation, unwrapParentheses } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { describeLine, findOrigin, isInputCall } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";

function diagnoseZeroDivisor(failure: RuntimeFailure): Diagnosis | undefined {
  const operation = asOperation(failure.node);
  if (!operation || !/^(\/\/?|%)$/.test(operation.operator)) {
    return undefined;
  }
  const divisor = unwrapParentheses(operation.right);
  const origin = findOrigin(failure, divisor);
  const call = asCall(origin);
  const [argument] = call?.positional ?? [];
  const subject = `${quoteCode(divisor.text)} is 0 here, and nothing can be divided by zero.`;
  const binding = divisor.kind === "VariableName" ? findBinding(divisor) : undefined;
  const range = binding?.kind === "loop" ? asCall(binding.value) : undefined;
  const [start, stop] = range?.name === "range" ? range.positional : [];
  if (start && (!stop || start.text === "0")) {
    const text = `${subject} The ‹range› on line ${start.line} starts counting at 0. Start it at 1 instead.`;
    return {
      cause: "divisor-from-range",
      text,
      edits: [stop ? replaceRange(start, "1") : insertAt(start.source, start.from, "1, ")],
    };
  }
  if (call?.name === "len" && argument) {
    return {
      cause: "average-of-empty",
      text: `${quoteCode(argument.text)} is empty, so ${subject} Check that items were added, or test ${quoteCode(`if ${argument.text}:`)} first.`,
    };
  }
  if (argument && isInputCall(findOrigin(failure, argument))) {
    return {
      cause: "typed-zero-divisor",
      text: `${subject} That is what was typed at ${describeLine(failure, origin)}. Check ${quoteCode(`if ${divisor.text} != 0:`)} before dividing.`,
    };
  }
  if (binding?.value?.text === "0") {
    const isNeverChanged = getBindings(divisor.source, divisor.text).length === 1;
    const reason = isNeverChanged
      ? "nothing ever changes it"
      : "it hasn't been changed by the time this line runs";
    return {
      cause: "counter-still-zero",
      text: `${subject} It starts at 0 on line ${binding.node.line}, and ${reason}. Update it first, or check it with an ‹if›.`,
    };
  }
  const text =
    divisor.kind === "Number"
      ? "This line divides by zero, which has no answer. Use another number."
      : `${subject} Check ${quoteCode(`if ${divisor.text} != 0:`)} before dividing.`;
  return { cause: "zero-divisor", text };
}

export const ZERO_DIVISION_RULES: RuntimeRule[] = [diagnoseZeroDivisor];
