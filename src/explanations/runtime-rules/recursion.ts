import type { Diagnosis } from "@/explanations/diagnosis";
import {
  getDefinitionName,
  getParameters,
  getScope,
  isMethod,
} from "@/explanations/source/bindings";
import { getIndent, replaceRange, setIndent } from "@/explanations/source/source-file";
import {
  appendToNode,
  asAttribute,
  asCall,
  asOperation,
  findAncestor,
  getDescendants,
  getSibling,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { getValue } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";

function diagnoseRecursiveProperty({ node }: RuntimeFailure): Diagnosis | undefined {
  const method = getScope(node);
  const name = getDefinitionName(method);
  const owner = findAncestor(node, "ClassDefinition");
  if (
    !owner ||
    method.parent?.kind !== "DecoratedStatement" ||
    !/^@(property|\w+\.setter)/.test(method.parent.text) ||
    !method.text.includes(`self.${name}`)
  ) {
    return undefined;
  }
  const hasSetter = owner.text.includes(`@${name}.setter`);
  const uses = getDescendants(owner).filter(
    (part) =>
      part.text === `self.${name}` && (!hasSetter || getDefinitionName(getScope(part)) === name),
  );
  return {
    cause: "recursive-property",
    text: `Inside the property ‹${name}›, ‹self.${name}› calls the property again, for ever. Keep the value under another name, such as ‹self._${name}›.`,
    location: node,
    edits: uses.map((use) => replaceRange(asAttribute(use)?.property ?? use, `_${name}`)),
  };
}

function diagnoseUnreachedBaseCase(
  failure: RuntimeFailure,
  definition: CodeNode,
  recursiveCall: CodeNode,
): Diagnosis {
  const name = getDefinitionName(definition);
  const parameters = getParameters(definition)
    .slice(isMethod(definition) ? 1 : 0)
    .map((parameter) => parameter.name);
  const values = asCall(recursiveCall)?.positional ?? [];
  const test = getDescendants(definition)
    .map(asOperation)
    .find(
      (operation) =>
        operation?.operatorNode.kind === "CompareOp" && parameters.includes(operation.left.text),
    );
  const argument = values[parameters.indexOf(test?.left.text ?? "")];
  const stopsAtBottom =
    test !== undefined && /^(==|<=?|>|!=)$/.test(test.operator) && /^[01]$/.test(test.right.text);
  if (values.every(({ text }, index) => text === parameters[index])) {
    const text = `‹${name}› calls itself with exactly the same values, so it never gets closer to stopping. Change the value in each call.`;
    return {
      cause: "recursion-without-progress",
      text,
      location: recursiveCall,
      edits: stopsAtBottom && argument ? [appendToNode(argument, " - 1")] : undefined,
    };
  }
  const step = asOperation(argument);
  const current = test && getValue(failure, test.left)?.preview;
  const reached = current ? ` ‹${test.left.text}› had reached ${quoteCode(current)}.` : "";
  if (stopsAtBottom && step?.operator === "+") {
    return {
      cause: "recursion-wrong-direction",
      text: `‹${name}› stops at ${test.right.text}, but each call makes ‹${test.left.text}› bigger.${reached} Subtract instead.`,
      edits: [replaceRange(step.operatorNode, "-")],
    };
  }
  if (test?.operator === "==" && step?.operator === "-" && current?.startsWith("-")) {
    return {
      cause: "base-case-skipped",
      text: `‹${name}› only stops when ${quoteCode(test.node.text)}, and it went past that base case.${reached} Test with ‹<=› so that it can't be skipped.`,
      location: test.node,
    };
  }
  return {
    cause: "base-case-not-reached",
    text: `‹${name}› called itself too many times without reaching its base case.${reached} Check that each call gets closer to stopping. For very many steps, use a loop.`,
    location: recursiveCall,
  };
}

function diagnoseEndlessRecursion(failure: RuntimeFailure): Diagnosis | undefined {
  const recursiveCall = failure.callSites.find(
    (call) => call.name === getDefinitionName(getScope(call.node)),
  )?.node;
  const names = [...new Set(failure.callSites.map(({ name }) => name))];
  if (!recursiveCall) {
    const text = `‹${names[0]}› and ‹${names[1]}› keep calling each other and never finish. One of them needs a base case: a condition under which it stops.`;
    return names.length === 2 ? { cause: "mutual-recursion", text } : undefined;
  }
  const definition = getScope(recursiveCall);
  const name = getDefinitionName(definition);
  if (
    getDescendants(definition).some(({ kind }) =>
      /^(IfStatement|ConditionalExpression|TryStatement|ForStatement|WhileStatement)$/.test(kind),
    ) &&
    !(recursiveCall.parent?.parent?.parent === definition && getParameters(definition).length === 0)
  ) {
    return diagnoseUnreachedBaseCase(failure, definition, recursiveCall);
  }
  const statement = recursiveCall.parent;
  const values = asCall(recursiveCall)?.positional ?? [];
  const hasLiteralArguments =
    values.length > 0 && values.every(({ kind }) => kind === "String" || kind === "Number");
  if (
    statement?.kind === "ExpressionStatement" &&
    !getSibling(statement, 1) &&
    hasLiteralArguments
  ) {
    return {
      cause: "call-inside-definition",
      text: `This call is indented inside ‹${name}›, so the function calls itself for ever. Remove its indentation.`,
      edits: [setIndent(statement, getIndent(definition))],
    };
  }
  return {
    cause: "missing-base-case",
    text: `‹${name}› calls itself every time, so it never finishes. Give it a base case: an ‹if› that returns without calling ‹${name}› again.`,
    location: recursiveCall,
  };
}

export const RECURSION_RULES: RuntimeRule[] = [diagnoseRecursiveProperty, diagnoseEndlessRecursion];
