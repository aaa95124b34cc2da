import type { Diagnosis } from "@/explanations/diagnosis";
import { findBinding, findOccurrences, getBindings } from "@/explanations/source/bindings";
import { getLineNumber, insertAt, replaceRange } from "@/explanations/source/source-file";
import {
  appendToNode,
  asAttribute,
  asCall,
  findCallOf,
  getCalls,
  getNodes,
} from "@/explanations/source/syntax-tree";
import type { Call } from "@/explanations/source/syntax-tree";
import { describeType, quoteCode } from "@/explanations/wording";
import { describeValue, getGroups, isNumberType } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";

interface InvalidCall extends Call {
  /** The type of the value that was called. */
  type: string;
}

function createCallRule(
  diagnose: (failure: RuntimeFailure, call: InvalidCall) => Diagnosis | undefined,
): RuntimeRule {
  return (failure) => {
    const [type] = getGroups(failure, /^'(.+?)' object is not callable/);
    const call = asCall(failure.node);
    return call && type ? diagnose(failure, { ...call, type }) : undefined;
  };
}

function diagnoseShadowedFunction(
  failure: RuntimeFailure,
  { callee, name, type, positional }: InvalidCall,
): Diagnosis | undefined {
  const binding = callee.kind === "VariableName" ? findBinding(callee) : undefined;
  const ownFunction = getBindings(callee.source, name).find(
    ({ kind }) => kind === "function" || kind === "class",
  );
  const variable = getBindings(callee.source, name).find(
    ({ kind, scope }) => /assignment|loop|parameter/.test(kind) && scope === binding?.scope,
  );
  const isIndexing =
    /^(list|dict|tuple)$/.test(name) &&
    type === name &&
    positional[0]?.kind === (name === "dict" ? "String" : "Number") &&
    !ownFunction;
  if (!variable || isIndexing || (!ownFunction && !failure.facts.builtinNames.includes(name))) {
    return undefined;
  }
  const newName =
    [`my_${name}`, `${name}_value`].find(
      (candidate) => getBindings(callee.source, candidate).length === 0,
    ) ?? `${name}_`;
  const uses = findOccurrences(variable.scope, name).filter(
    (use) => !findCallOf(use) && use !== ownFunction?.node && use.from >= variable.node.from,
  );
  return {
    cause: ownFunction ? "shadowed-function" : "shadowed-builtin",
    text: `Line ${variable.node.line} makes a variable called ‹${name}›, which hides ${ownFunction ? "your" : "Python's built-in"} function ‹${name}()›. Now ‹${name}› is ${describeType(type)} and can't be called. Rename the variable.`,
    edits: uses.map((use) => replaceRange(use, newName)),
  };
}

function diagnosePrintAssignment(
  { node }: RuntimeFailure,
  { name }: InvalidCall,
): Diagnosis | undefined {
  // The grammar reads `print = …` as a Python 2 statement, so it has no binding to look up.
  const { source } = node;
  const matches =
    name === "print"
      ? [...source.content.matchAll(/(?<=^[ \t]*)print *= *(?:\((.*)\)|(.*))$/gm)]
      : [];
  return (
    matches[0] && {
      cause: "print-assigned",
      text: `Line ${getLineNumber(source, matches[0].index)} has ‹print =›, which replaces the ‹print› function with a value. Call it without the ‹=›.`,
      edits: matches.map((match) =>
        replaceRange(
          { source, from: match.index, to: match.index + match[0].length },
          `print(${match[1] ?? match[2]})`,
        ),
      ),
    }
  );
}

function diagnoseModuleCall(
  { sources }: RuntimeFailure,
  { callee, name, type, positional }: InvalidCall,
): Diagnosis | undefined {
  if (type !== "module") {
    return undefined;
  }
  const member =
    new Map([
      ["turtle", "Turtle"],
      ["decimal", "Decimal"],
      ["fractions", "Fraction"],
    ]).get(name) ?? (name === "random" && positional.length === 2 ? "randint" : name);
  const isKnown =
    /^(random|time|datetime|pprint|copy|getpass|turtle|decimal|fractions)$/.test(name) ||
    sources.some(
      (source) => source.fileName === `${name}.py` && getBindings(source, name).length > 0,
    );
  return {
    cause: "module-called",
    text: `‹${name}› is a module, which holds functions but can't be called itself. Name the one that you want after a dot${isKnown ? `: ‹${name}.${member}(…)›` : ""}.`,
    edits: isKnown ? [appendToNode(callee, `.${member}`)] : undefined,
  };
}

function diagnoseMissingComma(
  _: RuntimeFailure,
  { node, callee, type }: InvalidCall,
): Diagnosis | undefined {
  const isItem = /^(ArrayExpression|TupleExpression|ArgList|SetExpression)$/.test(
    node.parent?.kind ?? "",
  );
  if (!/^(TupleExpression|String|FormatString)$/.test(callee.kind) || !isItem) {
    return undefined;
  }
  return {
    cause: "missing-comma",
    text: `There is no comma after ${quoteCode(callee.text)}, so Python tries to call ${describeType(type)} like a function. Separate the items with ‹,›.`,
    edits: [appendToNode(callee, ",")],
  };
}

function diagnoseValueCall(failure: RuntimeFailure, call: InvalidCall): Diagnosis {
  const { node, callee, type, argumentList, positional } = call;
  const subject = describeValue(failure, callee, type);
  const property = asAttribute(callee)?.property.text;
  const method =
    property &&
    getNodes(node.source).find(
      ({ kind, children }) => kind === "FunctionDefinition" && children[1]?.text === property,
    );
  if (method) {
    return {
      cause: "attribute-hides-method",
      text: `${subject}, because ‹self.${property}› is given a value that hides the method on line ${method.line}. Give the two different names.`,
      location: method,
    };
  }
  if (positional.length === 0 && call.keywords.length === 0) {
    return {
      cause: "value-called",
      text: `${subject}, not a function, so it doesn't need brackets after it. Remove the ‹()›.`,
      edits: [replaceRange(argumentList, "")],
    };
  }
  if (isNumberType(type) && positional.length === 1) {
    return {
      cause: "missing-multiplication",
      text: `${subject}, and a bracket straight after it tries to call it like a function. To multiply, put ‹*› between them.`,
      edits: [replaceRange({ ...callee, from: callee.to, to: argumentList.from }, " * ")],
    };
  }
  if (
    /^(list|dict|tuple|str|Counter|defaultdict)$/.test(type) &&
    positional.length === 1 &&
    /^(VariableName|MemberExpression)$/.test(callee.kind) &&
    (/dict|Counter/.test(type) || !positional[0]?.kind.endsWith("String"))
  ) {
    const calls = getCalls(node.source).filter(
      (other) => other.callee.text === callee.text && other.positional.length === 1,
    );
    return {
      cause: "round-bracket-index",
      text: `${subject}. Round brackets call a function. To get an item, use square brackets: ${quoteCode(`${callee.text}[${positional[0]?.text}]`)}.`,
      location: node,
      edits: calls.flatMap(({ argumentList: list }) => [
        replaceRange({ ...list, to: list.from + 1 }, "["),
        replaceRange({ ...list, from: list.to - 1 }, "]"),
      ]),
    };
  }
  const isTemplate = /%[sdf.]/.test(callee.text);
  return {
    cause: "value-called",
    text: `${subject}, not a function, so it can't be called. An operator or a comma may be missing before the bracket.`,
    edits:
      isTemplate || callee.kind.endsWith("String")
        ? [insertAt(node.source, callee.to, isTemplate ? " %" : " +")]
        : undefined,
  };
}

export const CALLING_RULES: RuntimeRule[] = [
  diagnosePrintAssignment,
  diagnoseShadowedFunction,
  diagnoseModuleCall,
  diagnoseMissingComma,
  diagnoseValueCall,
].map(createCallRule);
