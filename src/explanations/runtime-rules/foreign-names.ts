import type { Diagnosis } from "@/explanations/diagnosis";
import {
  findOccurrences,
  getBindings,
  getParameters,
  getScope,
  isMethod,
} from "@/explanations/source/bindings";
import { getLineRange, insertAt, replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import {
  asAttribute,
  asCall,
  findAncestor,
  findCallOf,
  findChild,
  getNodes,
  getSibling,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { findSimilarWord } from "@/explanations/spelling";
import type { RuntimeFailure } from "./runtime-failure";
import { findFileOccurrences } from "./unimported-names";

const CONSTANT_BY_WORD = new Map([
  ["true", "True"],
  ["false", "False"],
  ["none", "None"],
  ["null", "None"],
  ["nil", "None"],
  ["undefined", "None"],
  ["ture", "True"],
  ["flase", "False"],
  ["fasle", "False"],
]);
const PYTHON2_FUNCTIONS = new Map([
  ["raw_input", "input"],
  ["xrange", "range"],
  ["unicode", "str"],
  ["long", "int"],
  ["unichr", "chr"],
]);
const FOREIGN_FUNCTIONS = new Map([
  ...[
    "console.log",
    "System.out.println",
    "System.out.print",
    "Console.WriteLine",
    "println",
    "printf",
    "echo",
    "puts",
    "alert",
    "say",
    "display",
    "output",
  ].map((name): [string, string] => [name, "print"]),
  ["prompt", "input"],
  ["length", "len"],
  ["size", "len"],
  ["strlen", "len"],
  ["string", "str"],
  ["String", "str"],
  ["integer", "int"],
  ["Integer", "int"],
  ["parseInt", "int"],
  ["parseFloat", "float"],
  ["double", "float"],
  ["boolean", "bool"],
  ["maximum", "max"],
  ["minimum", "min"],
  ["absolute", "abs"],
  ["typeof", "type"],
  ["dictionary", "dict"],
]);
const METHOD_NAME =
  /^(upper|lower|title|capitalize|strip|split|replace|count|index|find|append|remove|insert|pop|sort|reverse|keys|values|items|startswith|endswith|isdigit|isalpha)$/;
export const CALLABLE_TYPE = /function|method|^type$/;

export function renameUses(node: CodeNode, name: string): TextEdit[] {
  return [node, ...findFileOccurrences(node).filter((use) => use !== node)].map((use) =>
    replaceRange(use, name),
  );
}

export function diagnoseForeignConstant({ node }: RuntimeFailure): Diagnosis | undefined {
  const constant = CONSTANT_BY_WORD.get(node.text.toLowerCase());
  const uses = getNodes(node.source).filter(
    ({ kind, text }) =>
      kind === "VariableName" &&
      CONSTANT_BY_WORD.has(text.toLowerCase()) &&
      getBindings(node.source, text).length === 0,
  );
  return constant === undefined
    ? undefined
    : {
        cause: "foreign-constant",
        text: `Python doesn't know ‹${node.text}›. It is written ‹${constant}›, with a capital first letter.`,
        location: node,
        edits: uses.map((use) =>
          replaceRange(use, CONSTANT_BY_WORD.get(use.text.toLowerCase()) ?? use.text),
        ),
      };
}

export function diagnoseForeignFunction({ node, facts }: RuntimeFailure): Diagnosis | undefined {
  const callee = asCall(findAncestor(node, "CallExpression"))?.callee;
  const name = callee?.from === node.from ? callee.text : "";
  const replacement = PYTHON2_FUNCTIONS.get(name) ?? FOREIGN_FUNCTIONS.get(name);
  const ownFunctions = facts.variables
    .filter(({ type }) => CALLABLE_TYPE.test(type))
    .map(({ code }) => code);
  if (!replacement || findSimilarWord(name, ownFunctions)) {
    return undefined;
  }
  const isPython2 = PYTHON2_FUNCTIONS.has(name);
  return {
    cause: isPython2 ? "python2-function" : "foreign-function",
    text: isPython2
      ? `‹${name}› is from the old Python 2. It is now called ‹${replacement}›.`
      : `Python has no ‹${name}›. Its function for this is ‹${replacement}›.`,
    location: node,
    edits: getNodes(node.source)
      .filter((other) => other.text === name && findCallOf(other))
      .map((other) => replaceRange(other, replacement)),
  };
}

export function diagnoseMissingSelf({
  node,
  facts,
  callSites,
}: RuntimeFailure): Diagnosis | undefined {
  const method = getScope(node);
  const parameterList = findChild(method, "ParamList");
  if (node.text === "this" && facts.variables.some(({ code }) => code === "self")) {
    const text = "Python has no ‹this›. Inside a method, the object is called ‹self›.";
    return { cause: "this-keyword", text, edits: renameUses(node, "self") };
  }
  if (node.text !== "self") {
    return undefined;
  }
  if (!parameterList || !isMethod(method)) {
    return {
      cause: "self-outside-method",
      text: "‹self› only exists inside a method of a class. Out here, use the name of the variable that holds your object.",
    };
  }
  const cause = "missing-self-parameter";
  const text = "This method uses ‹self›, so ‹self› has to be its first parameter.";
  const parameters = getParameters(method);
  const firstName = parameters[0]?.name ?? "";
  const [call] = callSites;
  const argumentCount = (call?.positional.length ?? 0) + (call?.keywords.length ?? 0);
  if (method.parent?.kind === "DecoratedStatement" && firstName === "cls") {
    return { cause, text, location: method };
  }
  if (argumentCount >= parameters.filter(({ isRequired }) => isRequired).length) {
    const insert = parameters.length > 0 ? "self, " : "self";
    return { cause, text, edits: [insertAt(node.source, parameterList.from + 1, insert)] };
  }
  const uses = findOccurrences(method, firstName);
  const isOtherNameForSelf = uses.slice(1).every((use) => asAttribute(use.parent));
  return {
    cause,
    text: `${text} Here the first parameter is called ‹${firstName}›.`,
    location: method,
    edits: isOtherNameForSelf ? uses.map((use) => replaceRange(use, "self")) : undefined,
  };
}

export function diagnoseLoneWord({ node, statement }: RuntimeFailure): Diagnosis | undefined {
  if (statement.text !== node.text) {
    return undefined;
  }
  if (/^(end|endif|endfor|endwhile|fi|done|next)$/i.test(node.text)) {
    const text = `Python doesn't need ‹${node.text}›. A block ends where its indentation ends, so remove this line.`;
    return {
      cause: "end-keyword",
      text,
      edits: findFileOccurrences(node).map(({ line }) =>
        replaceRange(getLineRange(node.source, line, line), ""),
      ),
    };
  }
  const keyword = findSimilarWord(node.text, ["break", "continue", "pass", "return"]);
  return keyword === undefined
    ? undefined
    : {
        cause: "misspelled-keyword",
        text: `‹${node.text}› looks like a typo for the Python word ‹${keyword}›, which is all lower case.`,
        edits: renameUses(node, keyword),
      };
}

export function diagnoseMethodAsFunction({ node }: RuntimeFailure): Diagnosis | undefined {
  const call = findCallOf(node);
  const [owner, ...rest] = call?.positional ?? [];
  if (!call || !owner || !METHOD_NAME.test(node.text)) {
    return undefined;
  }
  const isResultUsed = call.node.parent?.kind !== "ExpressionStatement";
  const methodCall = `${owner.kind === "BinaryExpression" ? `(${owner.text})` : owner.text}.${node.text}(${rest.map(({ text }) => text).join(", ")})`;
  const copyingCalls = new Map([
    ["sort", `sorted${call.argumentList.text}`],
    ["reverse", `${owner.text}[::-1]`],
  ]);
  const replacement = (isResultUsed ? copyingCalls.get(node.text) : undefined) ?? methodCall;
  return {
    cause: "method-as-function",
    text: `‹${node.text}› isn't a function on its own. Write ‹${replacement}› instead.`,
    edits: [replaceRange(call.node, replacement)],
  };
}

export function diagnoseMainGuard({ node }: RuntimeFailure): Diagnosis | undefined {
  const comparison = node.parent;
  return comparison && /^_*name_* *== *["']?_*main_*["']?$/.test(comparison.text)
    ? {
        cause: "main-guard",
        text: 'This check needs two underscores on each side of both words, and quotes around the second: ‹__name__ == "__main__"›.',
        edits: [replaceRange(comparison, '__name__ == "__main__"')],
      }
    : undefined;
}

/** `except ValueError, error:` compiles, as a list of two exception classes. */
export function diagnosePython2Except({ node }: RuntimeFailure): Diagnosis | undefined {
  const comma = getSibling(node, -1);
  return node.parent?.kind === "TryStatement" && comma?.kind === "," && /^[a-z]/.test(node.text)
    ? {
        cause: "python2-except",
        text: `To give the error a name, write ‹as ${node.text}› instead of using a comma.`,
        edits: [replaceRange({ ...comma, to: node.from }, " as ")],
      }
    : undefined;
}

/** `count = 0 // counter` compiles, as a division by an undefined name. */
export function diagnoseSlashComment({
  node,
  statement,
  facts,
}: RuntimeFailure): Diagnosis | undefined {
  const operator = getSibling(node, -1);
  const followsLiteral =
    /^(Number|String|ArrayExpression)$/.test(getSibling(node, -2)?.kind ?? "") &&
    node.parent?.parent === statement;
  if (
    operator?.text !== "//" ||
    !followsLiteral ||
    findSimilarWord(
      node.text,
      facts.variables.map(({ code }) => code),
    )
  ) {
    return undefined;
  }
  return {
    cause: "foreign-comment",
    text: `In Python ‹//› divides, so ‹${node.text}› is read as a variable. Start a comment with ‹#›.`,
    edits: [replaceRange(operator, "#")],
  };
}
