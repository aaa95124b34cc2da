import type { Diagnosis } from "@/explanations/diagnosis";
import { findBinding, getBindings } from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import {
  appendToNode,
  asAttribute,
  getNodes,
  unwrapParentheses,
} from "@/explanations/source/syntax-tree";
import { findSimilarWord } from "@/explanations/spelling";
import { describeType, formatCodeList, quoteCode } from "@/explanations/wording";
import { createAttributeRule, renameAttribute } from "./attribute-failure";
import type { AttributeFailure } from "./attribute-failure";
import { describeLine, describeValue, findOrigin, isNumberType } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import {
  diagnoseDictionaryAttribute,
  diagnoseListMethodOnOtherType,
  diagnoseTextMethodOnOtherType,
} from "./method-owners";

/** Names from other languages and types, by the owner's type, with Python's name for the same job. */
const METHOD_BY_FOREIGN_NAME: Record<string, Record<string, string>> = {
  list: {
    push: "append",
    add: "append",
    push_back: "append",
    addall: "extend",
    indexof: "index",
    find: "index",
    delete: "remove",
    discard: "remove",
    sorted: "sort",
    reversed: "reverse",
  },
  str: {
    touppercase: "upper",
    toupper: "upper",
    uppercase: "upper",
    upcase: "upper",
    tolowercase: "lower",
    tolower: "lower",
    lowercase: "lower",
    downcase: "lower",
    trim: "strip",
    indexof: "find",
    replaceall: "replace",
    capitalise: "capitalize",
    isnumber: "isdigit",
    isint: "isdigit",
    isletter: "isalpha",
    beginswith: "startswith",
  },
  dict: {
    iteritems: "items",
    entries: "items",
    iterkeys: "keys",
    itervalues: "values",
    keyset: "keys",
    remove: "pop",
    delete: "pop",
  },
  set: { append: "add", push: "add", extend: "update", delete: "remove" },
  math: { squareroot: "sqrt", square_root: "sqrt", power: "pow", ceiling: "ceil", ln: "log" },
  random: {
    randomint: "randint",
    int: "randint",
    integer: "randint",
    range: "randrange",
    choose: "choice",
    pick: "choice",
  },
  time: { wait: "sleep", delay: "sleep", pause: "sleep" },
};
function diagnoseDatetime({
  node,
  owner,
  property,
  ownerType,
  ownerKind,
}: AttributeFailure): Diagnosis | undefined {
  if (
    ownerType === "datetime" &&
    ownerKind === "module" &&
    /^(now|today|strptime|fromisoformat|fromtimestamp)$/.test(property.text)
  ) {
    const text = `‹datetime› is the name of both a module and a class inside it. ‹${property.text}› belongs to the class, so write ‹datetime.datetime.${property.text}›.`;
    return { cause: "datetime-module", text, edits: [appendToNode(owner, ".datetime")] };
  }
  if (
    owner.text === property.text &&
    ownerKind !== "module" &&
    findBinding(owner)?.kind === "import"
  ) {
    const text = `You imported ‹${owner.text}› with ‹from … import›, so it doesn't need the module's name in front.`;
    return { cause: "doubled-module-name", text, edits: [replaceRange(node, owner.text)] };
  }
  return undefined;
}

function diagnoseOverwrittenModule(failure: AttributeFailure): Diagnosis | undefined {
  const { owner, ownerKind, ownerType } = failure;
  const bindings = getBindings(owner.source, owner.text);
  const variable = bindings.find(({ kind }) => kind !== "import");
  if (!variable || ownerKind === "module" || !bindings.some(({ kind }) => kind === "import")) {
    return undefined;
  }
  const uses = getNodes(owner.source).filter(
    (node) =>
      node.kind === "VariableName" &&
      node.text === owner.text &&
      node.parent?.kind !== "ImportStatement" &&
      !asAttribute(node.parent),
  );
  return {
    cause: "overwritten-module",
    text: `Line ${variable.node.line} reuses the name ‹${owner.text}›, so it is now ${describeType(ownerType)} instead of the module that you imported. Give yours another name.`,
    edits: uses.map((use) => replaceRange(use, `my_${owner.text}`)),
  };
}

function diagnoseFunctionAsMethod(failure: AttributeFailure): Diagnosis | undefined {
  const { node, owner, property, call, ownerType, ownerKind } = failure;
  const name = property.text;
  const argument = call?.positional[0]?.text;
  const isLength = /^(length|len|size|lenght|Length|Count)$/.test(name) && !isNumberType(ownerType);
  const functionName = isLength
    ? "len"
    : (/^(?:sum|max|min|round|abs|int|float|str)$/.exec(name)?.[0] ??
      (/^to_?str(ing)?$/i.test(name) ? "str" : undefined));
  const replacements: [boolean, string][] = [
    [
      functionName !== undefined && ownerKind === "module",
      `${functionName}${call?.argumentList.text ?? ""}`,
    ],
    [
      functionName !== undefined,
      `${functionName}(${[owner.text, argument].filter(Boolean).join(", ")})`,
    ],
    [
      /^(contains|includes|has_key|has)$/.test(name) && argument !== undefined,
      node.parent?.parent?.kind === "BinaryExpression"
        ? `(${argument} in ${owner.text})`
        : `${argument} in ${owner.text}`,
    ],
    [
      name === "sorted" && call?.node.parent?.kind !== "ExpressionStatement",
      `sorted(${owner.text})`,
    ],
    [
      name === "reversed" && call?.node.parent?.kind !== "ExpressionStatement",
      `${owner.text}[::-1]`,
    ],
    [
      /^(substring|slice)$/.test(name),
      `${owner.text}[${argument ?? ""}:${call?.positional[1]?.text ?? ""}]`,
    ],
    [name === "equals" && argument !== undefined, `${owner.text} == ${argument}`],
    [name === "charAt" || (name === "get" && ownerType === "list"), `${owner.text}[${argument}]`],
    [name === "join" && ownerType === "list", `${argument ?? '""'}.join(${owner.text})`],
    [
      name === "shuffle" &&
        ownerType === "list" &&
        failure.facts.variables.some(({ code }) => code === "random"),
      `random.shuffle(${owner.text})`,
    ],
  ];
  const replacement = replacements.find(([applies]) => applies)?.[1];
  return replacement === undefined
    ? undefined
    : {
        cause: name === "join" ? "reversed-join" : "function-as-method",
        text: `${ownerKind === "module" ? `The module ‹${ownerType}› has` : `${describeValue(failure, owner, ownerType)}, which has`} no ‹.${name}›. In Python this is written ${quoteCode(replacement)}.`,
        edits: [replaceRange(call?.node ?? node, replacement)],
      };
}

function diagnoseWrongName(failure: AttributeFailure): Diagnosis {
  const { owner, property, ownerType, ownerKind, facts, call } = failure;
  const name = property.text;
  const equivalent = new Map(
    Object.entries(new Map(Object.entries(METHOD_BY_FOREIGN_NAME)).get(ownerType) ?? {}),
  ).get(name.toLowerCase());
  const candidate = equivalent ?? findSimilarWord(name, facts.attributes);
  const subject =
    ownerKind === "object"
      ? `${quoteCode(owner.text)} is ${describeType(ownerType)}, which has`
      : `The ${ownerKind} ‹${ownerType}› has`;
  if (candidate) {
    return {
      cause: equivalent ? "foreign-method" : "misspelled-method",
      text: `${subject} no ‹${name}›. ${equivalent ? `Python's name for this is ‹${candidate}›.` : `It does have ‹${candidate}›, so this looks like a typo.`}`,
      edits: renameAttribute(failure, candidate),
    };
  }
  const isComma =
    !call &&
    facts.variables.some(({ code }) => code === name) &&
    failure.node.parent?.kind === "ArgList";
  if (isComma) {
    return {
      cause: "dot-separator",
      text: `There is a full stop between ${quoteCode(owner.text)} and ‹${name}›. Separate them with a comma ‹,›.`,
      edits: [replaceRange({ ...owner, from: owner.to, to: property.from }, ", ")],
    };
  }
  const origin = findOrigin(failure, owner);
  const source =
    origin === owner || ownerKind !== "object"
      ? ""
      : ` It got that value on ${describeLine(failure, origin)}.`;
  const publicNames = facts.attributes.filter((attribute) => !attribute.startsWith("_"));
  const isProjectModule =
    failure.sources.some(({ fileName }) => fileName === `${ownerType}.py`) &&
    publicNames.length > 0;
  return {
    cause: ownerKind === "module" ? "unknown-module-member" : "method-of-other-type",
    text: `${subject} no ‹${name}›.${source} ${isProjectModule ? `It has ${formatCodeList(publicNames)}.` : "Check the name, and that this is the value you meant."}`,
  };
}

export const ATTRIBUTE_RULES: RuntimeRule[] = [
  diagnoseDatetime,
  diagnoseOverwrittenModule,
  diagnoseDictionaryAttribute,
  diagnoseFunctionAsMethod,
  diagnoseListMethodOnOtherType,
  diagnoseTextMethodOnOtherType,
  diagnoseWrongName,
].map(createAttributeRule);

export function diagnoseAssignedMethod({
  node,
  statement,
  message,
}: RuntimeFailure): Diagnosis | undefined {
  const value = statement.kind === "AssignStatement" ? statement.children[2] : undefined;
  if (!value || !/^'(list|set|dict)' object attribute '\w+' is read-only/.test(message)) {
    return undefined;
  }
  const replacement = `${node.text}(${unwrapParentheses(value).text})`;
  return {
    cause: "method-assigned",
    text: `${quoteCode(node.text)} is a method, so call it with brackets instead of using ‹=›: ${quoteCode(replacement)}.`,
    edits: [replaceRange(statement, replacement)],
  };
}
