import type { Diagnosis } from "@/explanations/diagnosis";
import {
  findBinding,
  findDefinition,
  getParameters,
  isMethod,
} from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import {
  appendToNode,
  asAttribute,
  asCall,
  asSubscript,
  findCallOf,
  getNodes,
} from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { getInputs } from "./none-values";
import { describeLine, findOrigin, getType } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import type { CodeNode } from "@/explanations/source/syntax-tree";

const FUNCTION_TYPE =
  /^(function|method|builtin_function_or_method|(?:class)?method_descriptor|classmethod|staticmethod)$/;
const TAKES_NO_ARGUMENTS =
  /^(input|lower|upper|title|capitalize|[lr]?strip|split|keys|values|items|read|readlines?|copy|pop|random|now|today|time|isdigit|splitlines|perf_counter|popleft|json|fetchall|fetchone)$/;

function diagnoseSquareBracketCall(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, message } = failure;
  const callee = asSubscript(node)?.container;
  const isCallable =
    /(function|method|'type)' object is not subscriptable|^type '\w+' is not subscriptable/.test(
      message,
    );
  // In `text.split[0]` the square brackets are right and the call is missing.
  const isCallMissing = /\.(split|keys|values|items|lower|upper)$/.test(callee?.text ?? "");
  if (!callee || !isCallable || isCallMissing || findOrigin(failure, callee) !== callee) {
    return undefined;
  }
  // A loop variable holds a function only when an earlier line stored one without calling it.
  if (callee.kind === "VariableName" && findBinding(callee)?.kind === "loop") {
    return undefined;
  }
  const subscripts = getNodes(node.source).flatMap((other) => asSubscript(other) ?? []);
  return {
    cause: "square-bracket-call",
    text: `${quoteCode(callee.text)} is a function, so call it with round brackets ‹( )›. Square brackets pick an item out of a list.`,
    location: node,
    edits: subscripts
      .filter(({ container }) => container.text === callee.text)
      .map(({ brackets }) => replaceRange(brackets, `(${brackets.text.slice(1, -1)})`)),
  };
}

/** An attribute whose value could not be read may be a method too. */
function mayBeFunction(failure: RuntimeFailure, node: CodeNode): boolean {
  const type = getType(failure, node);
  return type === undefined ? asAttribute(node) !== undefined : FUNCTION_TYPE.test(type);
}

function diagnoseUncalledFunction(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, message, sources } = failure;
  const isAboutFunction = /\b(builtin_function_or_method|function|method)(?:'|"| object|$)/.test(
    message,
  );
  const culprit = getInputs(failure).find(
    (input) => input !== asCall(node)?.callee && mayBeFunction(failure, input),
  );
  if (!isAboutFunction || !culprit) {
    return undefined;
  }
  const origin = findOrigin(failure, culprit);
  const name = asAttribute(origin)?.property.text ?? origin.text;
  const definition = findDefinition(sources, name);
  const requiredCount =
    definition &&
    getParameters(definition).filter(({ isRequired }) => isRequired).length -
      (isMethod(definition) ? 1 : 0);
  const property = asAttribute(node)?.property.text;
  const importStatement = findBinding(origin)?.statement;
  if (property && importStatement?.text === `from ${name} import ${name}`) {
    const text = `‹${importStatement.text}› makes ‹${name}› one function, not the whole module. To use ‹${name}.${property}›, write ‹import ${name}›.`;
    return {
      cause: "function-imported-as-module",
      text,
      edits: [replaceRange(importStatement, `import ${name}`)],
    };
  }
  if (
    failure.facts.builtinNames.includes(name) &&
    origin === culprit &&
    failure.facts.variables.some(({ code }) => code === property)
  ) {
    const text = `‹${name}› is a function, so its value goes in round brackets, not after a dot: ‹${name}(${property})›.`;
    return {
      cause: "dot-instead-of-call",
      text,
      edits: [replaceRange(findCallOf(node)?.node ?? node, `${name}(${property})`)],
    };
  }
  if (!definition && origin.kind === "VariableName" && name !== "input" && !importStatement) {
    return {
      cause: "builtin-as-variable",
      text: `‹${name}› here is one of Python's own functions, because you never gave a variable of that name a value. Create your own variable first, ideally with another name, or call ‹${name}(…)›.`,
    };
  }
  return {
    cause: "function-not-called",
    text: `${quoteCode(origin.text)} on ${describeLine(failure, origin)} has no brackets after it, so it is the function itself, not its result. Call it: ${quoteCode(`${origin.text}(${requiredCount ? "…" : ""})`)}.`,
    location: origin,
    edits:
      requiredCount === 0 || (!definition && TAKES_NO_ARGUMENTS.test(name))
        ? [appendToNode(origin, "()")]
        : undefined,
  };
}

function diagnoseUncalledType(failure: RuntimeFailure): Diagnosis | undefined {
  const receiver = asCall(failure.node)?.receiver;
  if (!receiver || !/^(descriptor '|unbound method )/.test(failure.message)) {
    return undefined;
  }
  const origin = findOrigin(failure, receiver);
  if (origin === receiver && origin.text !== "super") {
    return {
      cause: "builtin-as-variable",
      text: `‹${origin.text}› here is Python's own type, not a variable of yours. Call the method on your own value.`,
    };
  }
  return {
    cause: "type-not-called",
    text: `‹${origin.text}› on line ${origin.line} needs brackets after it: ‹${origin.text}()›. Without them it is the type itself.`,
    edits: [appendToNode(origin, "()")],
  };
}

export const UNCALLED_FUNCTION_RULES: RuntimeRule[] = [
  diagnoseSquareBracketCall,
  diagnoseUncalledFunction,
  diagnoseUncalledType,
];
