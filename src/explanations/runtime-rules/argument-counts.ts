import type { Diagnosis } from "@/explanations/diagnosis";
import {
  findDefinition,
  findMethod,
  findReads,
  getAllBindings,
  getBindings,
  getParameters,
  isMethod,
} from "@/explanations/source/bindings";
import { insertAt, replaceRange } from "@/explanations/source/source-file";
import { asCall, findChild, getDescendants, wrapNodes } from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { findSimilarWord } from "@/explanations/spelling";
import { formatCodeList, formatCount, quoteCode } from "@/explanations/wording";
import { describeLine, getGroups, getType, getValue } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import { diagnoseBuiltinArgumentCount } from "./builtin-argument-counts";
import { diagnoseMissingConstructor, diagnoseClassAsInstance } from "./constructors";

/** The project's function that Python's message names, as in `Dog.bark() takes…`. */
function findCalledDefinition(failure: RuntimeFailure): CodeNode | undefined {
  const [className, name = ""] = getGroups(failure, /^(?:[\w.<>]*?(\w+)\.)?(\w+)\(\) /);
  const owner = className === undefined ? undefined : findDefinition(failure.sources, className);
  return owner ? findMethod(owner, name) : findDefinition(failure.sources, name);
}

function diagnoseTooManyArguments(failure: RuntimeFailure): Diagnosis | undefined {
  const call = asCall(failure.node);
  const definition = findCalledDefinition(failure);
  const parameterList = findChild(definition, "ParamList");
  if (
    !definition ||
    !parameterList ||
    !/takes .* but \d+ (?:was|were) given|got multiple values/.test(failure.message)
  ) {
    return undefined;
  }
  const names = getParameters(definition).map(({ name }) => name);
  if (isMethod(definition) && names[0] !== "self" && names[0] !== "cls") {
    return {
      cause: "missing-self-parameter",
      text: `Python passes the object itself to every method, so ‹${definition.children[1]?.text}› on ${describeLine(failure, definition)} needs ‹self› as its first parameter.`,
      edits: [
        insertAt(definition.source, parameterList.from + 1, names.length > 0 ? "self, " : "self"),
      ],
    };
  }
  if (!call) {
    return undefined;
  }
  const [first, second] = call.positional;
  if (
    isMethod(definition) &&
    first &&
    (first.text === "self" || first.text === call.receiver?.text)
  ) {
    const text = `Python passes the object to a method by itself, so leave ‹${first.text}› out of the brackets.`;
    return {
      cause: "self-passed",
      text,
      edits: [replaceRange({ ...first, to: second?.from ?? first.to }, "")],
    };
  }
  const [repeated] = getGroups(failure, /multiple values for argument '(.+?)'/);
  if (repeated) {
    return {
      cause: "argument-given-twice",
      text: `This call gives ‹${repeated}› two values: one by position and one by name. Remove one, or check their order.`,
    };
  }
  const accepted = isMethod(definition) ? names.slice(1) : names;
  const last = call.positional.at(-1);
  const isUsedAsList =
    accepted.length === 1 &&
    new RegExp(String.raw`(?:\b(?:sum|len|max|min|sorted)\(| in )${accepted[0]}\b`).test(
      definition.text,
    );
  const areAlike = new Set(call.positional.map((value) => getType(failure, value))).size === 1;
  if (isUsedAsList && first && last && areAlike) {
    const text = `‹${call.name}› takes one argument, the list ‹${accepted[0]}›, but this call gives it ${call.positional.length} separate values. Put them in square brackets.`;
    return { cause: "several-items-as-arguments", text, edits: wrapNodes(first, "[", "]", last) };
  }
  const globalNames = [
    ...failure.facts.builtinNames,
    ...getAllBindings(definition.source)
      .filter(({ scope }) => scope === definition || scope.kind === "Script")
      .map(({ node }) => node.text),
  ];
  const undefinedNames = [
    ...new Set(
      getDescendants(definition)
        .filter(
          ({ kind, text }) =>
            kind === "VariableName" &&
            !globalNames.includes(text) &&
            findReads(definition, text).length > 0 &&
            text !== definition.children[1]?.text,
        )
        .map(({ text }) => text),
    ),
  ];
  const extraArguments = call.positional.slice(accepted.length).map(({ text }) => text);
  const addedNames = extraArguments.every(
    (name) => findReads(definition, name).length > 0 && !names.includes(name),
  )
    ? extraArguments
    : undefinedNames;
  const isParameterMissing = addedNames.length === 1 && extraArguments.length === 1;
  return {
    cause: "too-many-arguments",
    text: `‹${call.name}› on ${describeLine(failure, definition)} takes ${formatCount(accepted.length, "argument")}${accepted.length > 0 ? ` (${formatCodeList(accepted)})` : ""}, but this call gives it ${call.positional.length}. Remove the extra, or add a parameter for it.`,
    edits: isParameterMissing
      ? [
          insertAt(
            definition.source,
            parameterList.to - 1,
            `${names.length > 0 ? ", " : ""}${addedNames.join(", ")}`,
          ),
        ]
      : undefined,
  };
}

function diagnoseMissingArguments(failure: RuntimeFailure): Diagnosis | undefined {
  const call = asCall(failure.node);
  const [list] = getGroups(failure, /missing \d+ required [\w -]+: (.+)/);
  if (!call || !list) {
    return undefined;
  }
  const missing = [...list.matchAll(/'(.+?)'/g)].map(([, name = ""]) => name);
  const definition = findCalledDefinition(failure);
  const classDiagnosis =
    !definition || isMethod(definition)
      ? diagnoseClassAsInstance(failure, call, definition)
      : undefined;
  const packed = call.positional.find(
    (argument) =>
      getValue(failure, argument)?.type === "tuple" &&
      getValue(failure, argument)?.length === missing.length + 1,
  );
  if (packed && !classDiagnosis) {
    const text = `${quoteCode(packed.text)} is a tuple, which counts as one argument, so ‹${call.name}› has no value for ${formatCodeList(missing)}. Put ‹*› in front to pass its items separately.`;
    return {
      cause: "tuple-as-arguments",
      text,
      edits: [insertAt(packed.source, packed.from, "*")],
    };
  }
  const given = call.positional.map(({ text }) => text);
  const areInScope =
    call.keywords.length === 0 &&
    missing.every(
      (name) =>
        !given.includes(name) &&
        failure.facts.variables.some(({ code }) => code === name) &&
        getBindings(call.node.source, name).length > 0,
    );
  return (
    classDiagnosis ?? {
      cause: "missing-arguments",
      text: `‹${call.name}› needs ${missing.length === 1 ? "an argument" : "arguments"} for ${formatCodeList(missing)}, but this call doesn't give ${missing.length === 1 ? "one" : "them"}. Add ${missing.length === 1 ? "the missing value" : "the missing values"} between the brackets.`,
      edits: areInScope
        ? [
            insertAt(
              call.node.source,
              call.node.to - 1,
              `${given.length > 0 ? ", " : ""}${missing.join(", ")}`,
            ),
          ]
        : undefined,
    }
  );
}

function diagnoseUnknownKeyword(failure: RuntimeFailure): Diagnosis | undefined {
  const call = asCall(failure.node);
  const [name] = getGroups(
    failure,
    /(?:unexpected keyword argument |^(?='\w+' is an invalid keyword))'(.+?)'/,
  );
  const keyword = call?.keywords.find((argument) => argument.name.text === name);
  if (!call || !keyword) {
    return undefined;
  }
  const definition = findCalledDefinition(failure);
  const builtinNames =
    new Map([
      ["print", ["sep", "end"]],
      ["sorted", ["key", "reverse"]],
      ["sort", ["key", "reverse"]],
    ]).get(call.name) ?? [];
  const names = definition
    ? getParameters(definition)
        .map((parameter) => parameter.name)
        .filter((parameter) => parameter !== "self")
    : builtinNames;
  const unused = names
    .slice(definition ? call.positional.length : 0)
    .filter((parameter) => !call.keywords.some((argument) => argument.name.text === parameter));
  const candidate =
    findSimilarWord(keyword.name.text, unused) ??
    unused.find((parameter) => keyword.name.text.startsWith(parameter)) ??
    (definition && unused.length === 1 ? unused[0] : undefined);
  const advice = names.length > 0 ? `It accepts ${formatCodeList(names)}.` : "Check its spelling.";
  return {
    cause: "unknown-keyword-argument",
    text: `‹${call.name}› has no parameter called ‹${name}›. ${candidate ? `You probably mean ‹${candidate}›.` : advice}`,
    edits: candidate ? [replaceRange(keyword.name, candidate)] : undefined,
  };
}

export const ARGUMENT_COUNT_RULES: RuntimeRule[] = [
  diagnoseMissingConstructor,
  diagnoseTooManyArguments,
  diagnoseMissingArguments,
  diagnoseUnknownKeyword,
  diagnoseBuiltinArgumentCount,
];
