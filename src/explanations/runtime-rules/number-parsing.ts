import type { Diagnosis } from "@/explanations/diagnosis";
import { findBinding, findReads } from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import {
  appendToNode,
  asCall,
  findAncestor,
  getStringContent,
  wrapInCall,
} from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { findOrigin, getGroups, isInputCall } from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";
import { isNumericText } from "./number-conversion";

export function diagnoseInvalidNumber(failure: RuntimeFailure): Diagnosis | undefined {
  const [quoted] = getGroups(
    failure,
    /(?:invalid literal for int\(\) with base 10|could not convert string to float): (.*)/,
  );
  if (!quoted) {
    return undefined;
  }
  const text = quoted.slice(1, -1).replace(/\\n$/, "");
  const call = asCall(failure.node);
  const name = failure.message.includes("int()") ? "int" : "float";
  const argument = call?.name === name ? call.positional[0] : undefined;
  const isTyped = argument !== undefined && isInputCall(findOrigin(failure, argument));
  const shown = quoteCode(quoted);
  if (isNumericText(text)) {
    return {
      cause: "decimal-text-to-int",
      text: `‹int()› only reads whole numbers, and ${shown} has a decimal point. Use ‹float()› to read decimal numbers.`,
      edits: argument && call && [replaceRange(call.callee, "float")],
    };
  }
  const outerCall = asCall(call?.node.parent?.parent);
  if (call && argument?.kind === "String" && outerCall?.name === "input") {
    return {
      cause: "int-inside-input",
      text: `‹${name}()› is inside ‹input()›, so it tries to convert your question. Swap them: ‹${name}(input(…))›.`,
      edits: [replaceRange(outerCall.callee, name), replaceRange(call.callee, "input")],
    };
  }
  if (argument?.kind === "String" && failure.facts.variables.some(({ code }) => code === text)) {
    return {
      cause: "quoted-variable",
      text: `The quotes make ${shown} a word, not your variable ‹${text}›. Remove them.`,
      edits: [replaceRange(argument, text)],
    };
  }
  if (argument && /[?:] ?$/.test(getStringContent(argument) ?? "")) {
    return {
      cause: "missing-input-call",
      text: `‹${name}()› is trying to convert the question itself. Ask it with ‹input()› first.`,
      edits: wrapInCall(argument, "input"),
    };
  }
  if (text.trim() === "") {
    const reason = isTyped ? "Nothing was typed before Enter" : "The text is empty";
    return {
      cause: "empty-text-to-number",
      text: `${reason}, so ‹${name}()› has no number to read. Check for empty text before you convert it.`,
    };
  }
  if (/^\s*-?[\d.]+(?:,? +-?[\d.]+)+\s*$/.test(text)) {
    return {
      cause: "several-numbers-in-text",
      text: `${shown} holds several numbers, and ‹${name}()› reads only one. Separate them with ‹.split()› and convert each one.`,
    };
  }
  const symbol = /^[$£€]?\d[\d.,]*%?$/.test(text) ? /[$£€%,]/.exec(text)?.[0] : undefined;
  if (symbol) {
    const replacement = /^\d+,\d{1,2}$/.test(text) ? "." : "";
    const canClean =
      argument &&
      argument.kind !== "BinaryExpression" &&
      isNumericText(text.replaceAll(symbol, replacement)) &&
      (name === "float" || !text.replaceAll(symbol, replacement).includes("."));
    return {
      cause: "symbol-in-number-text",
      text: `‹${name}()› can't read ${shown} because of the ‹${symbol}›. A number can only have digits and a decimal point.`,
      edits: canClean
        ? [appendToNode(argument, `.replace("${symbol}", "${replacement}")`)]
        : undefined,
    };
  }
  const advice = isTyped
    ? "Type digits only, or use ‹try› and ‹except ValueError› to ask again. If the answer is meant to be words, don't convert it."
    : "Check that this is the piece of text you meant to convert.";
  return {
    cause: "words-to-number",
    text: `${isTyped ? `You typed ${shown}, which` : shown} isn't a number, so ‹${name}()› can't convert it. ${advice}`,
  };
}

/** `int(input())` on an answer that the program goes on to treat as words. */
export function diagnoseNeedlessConversion(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, statement, message } = failure;
  const call = asCall(node);
  const [argument] = call?.positional ?? [];
  const target =
    statement.kind === "AssignStatement" && node.parent === statement
      ? statement.children[0]
      : undefined;
  if (
    !target ||
    !argument ||
    !isInputCall(argument) ||
    !/^(invalid literal|could not convert).*[A-Za-z]'$/.test(message)
  ) {
    return undefined;
  }
  const uses = findReads(
    findAncestor(node, "FunctionDefinition", "Script") ?? node,
    target.text,
  ).filter((use) => findBinding(use)?.statement === statement);
  const sentinelUses = uses.filter(({ parent }) =>
    /^\w+ *[=!]= *["'][^"']*["']$/.test(parent?.text ?? ""),
  );
  const numericUses = uses.filter((use) => !sentinelUses.includes(use));
  if (
    sentinelUses.length > 0 &&
    numericUses.length > 0 &&
    !/name$/i.test(target.text) &&
    numericUses.every(
      ({ parent }) => !/["']/.test(parent?.kind === "BinaryExpression" ? parent.text : ""),
    )
  ) {
    return {
      cause: "conversion-before-word-check",
      text: `‹${call?.name}()› converts the answer before line ${sentinelUses[0]?.line} can check it for a word. Keep it as text for that check, and convert it afterwards.`,
      edits: [
        replaceRange(node, argument.text),
        ...numericUses.flatMap((use) => wrapInCall(use, call?.name ?? "int")),
      ],
    };
  }
  const isUsedAsText = uses.some(
    ({ parent }) =>
      parent?.kind === "MemberExpression" ||
      (parent?.kind === "BinaryExpression" &&
        /["']/.test(parent.text) &&
        !parent.text.includes("*")),
  );
  return isUsedAsText || /name$/i.test(target.text)
    ? {
        cause: "needless-conversion",
        text: `‹${target.text}› is meant to hold words, but ‹${call?.name}()› tries to turn the answer into a number. Use ‹input()› on its own.`,
        edits: [replaceRange(node, argument.text)],
      }
    : undefined;
}
