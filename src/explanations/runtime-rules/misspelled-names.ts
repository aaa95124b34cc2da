import type { Diagnosis } from "@/explanations/diagnosis";
import {
  findOccurrences,
  findReads,
  getAllBindings,
  getBindings,
  getDefinitionName,
  getScope,
} from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import {
  asAttribute,
  findAncestor,
  asCall,
  containsRange,
  findCallOf,
  getAncestors,
  getSibling,
  getStatement,
} from "@/explanations/source/syntax-tree";
import { differsOnlyInCase, findSimilarWord } from "@/explanations/spelling";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import {
  CALLABLE_TYPE,
  diagnoseForeignConstant,
  diagnoseForeignFunction,
  diagnoseLoneWord,
  diagnoseMainGuard,
  diagnoseMethodAsFunction,
  diagnoseMissingSelf,
  diagnoseSlashComment,
  renameUses,
} from "./foreign-names";
import { diagnoseUnquotedKey, diagnoseUnquotedWord } from "./unquoted-words";
import type { Binding } from "@/explanations/source/bindings";
import type { CodeNode } from "@/explanations/source/syntax-tree";

/** A name that is repeated and stands beside `candidate`, as in `levels[key] = level`, is no typo. */
function areSeparateVariables(node: CodeNode, candidate: string): boolean {
  const statement = getStatement(node);
  return (
    findOccurrences(getScope(node), node.text).length > 1 &&
    findReads(statement, candidate).some(
      (use) => use.line === node.line && use.from !== statement.from,
    )
  );
}

export function diagnoseTypo(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, facts } = failure;
  const name = node.text;
  const isCalled = findCallOf(node) !== undefined;
  const variables = facts.variables
    .filter(({ type }) => !isCalled || CALLABLE_TYPE.test(type))
    .map(({ code }) => code)
    .reverse();
  const builtins =
    isCalled ||
    /^(Try|Raise)Statement$/.test(node.parent?.kind ?? "") ||
    /^(isinstance|map)$/.test(asCall(node.parent?.parent)?.name ?? "")
      ? facts.builtinNames
      : ["True", "False", "None"];
  const temporaries = getAllBindings(node.source).filter(
    ({ kind, value, node: { parent } }) =>
      (kind === "loop" || kind === "alias") &&
      !(value && containsRange(value, node)) &&
      parent &&
      getAncestors(node).includes(parent),
  );
  const loopVariable = temporaries.find(
    ({ kind, value }) =>
      kind === "loop" &&
      value &&
      findSimilarWord(name, [value.text]) &&
      value.text.length > name.length,
  );
  const candidate =
    loopVariable?.node.text ??
    findSimilarWord(name, [
      ...(isCalled ? [] : temporaries.map((binding) => binding.node.text)),
      ...variables,
      ...builtins,
    ]);
  // `dog.bark()` needs an object, so the class `Dog` is not what was meant.
  const isClassOfObject =
    asAttribute(node.parent) !== undefined &&
    /^[a-z]/.test(name) &&
    facts.variables.some(
      ({ code, type }) => code === candidate && type === "type" && /^[A-Z]/.test(code),
    );
  if (!candidate || isClassOfObject || areSeparateVariables(node, candidate)) {
    return undefined;
  }
  const binding = getBindings(node.source, candidate).find(({ scope }) =>
    getAncestors(node).includes(scope),
  );
  const noun = isCalled ? "function" : "variable";
  const source = binding
    ? `You ${binding.kind === "import" ? "imported" : "created"} ‹${candidate}› on line ${binding.node.line}`
    : `Python has ‹${candidate}›`;
  const isCaseOnly = differsOnlyInCase(name, candidate);
  const uses = renameUses(node, candidate);
  const isDefinitionWrong =
    binding &&
    uses.length > 1 &&
    candidate.length < name.length &&
    !getBindings(node.source, name).some(({ kind }) => kind === "loop") &&
    binding.kind !== "import" &&
    findReads(binding.scope, candidate).length === 0 &&
    getBindings(node.source, candidate).length === 1;
  return {
    cause: isCaseOnly ? "wrong-capitalisation" : "misspelled-name",
    text: `Python has no ${noun} called ‹${name}›. ${source}, ${isCaseOnly ? "and capital letters have to match exactly" : "so this looks like a typo"}.`,
    edits: isDefinitionWrong ? [replaceRange(binding.node, name)] : uses,
  };
}

/** Whether one name abbreviates the other, or the two share a word. */
function areRelatedNames(first: string, second: string): boolean {
  const [shorter = "", longer = ""] = [first.toLowerCase(), second.toLowerCase()].sort(
    (left, right) => left.length - right.length,
  );
  const sharesWord = shorter
    .split("_")
    .some((word) => word.length > 2 && longer.split("_").includes(word));
  const differsInDigitsOnly = shorter.replace(/\d/g, "") === longer.replace(/\d/g, "");
  return !differsInDigitsOnly && (sharesWord || (shorter.length > 2 && longer.includes(shorter)));
}

function isUnread({ scope, node }: Binding): boolean {
  return findReads(scope, node.text).every(
    (use) => use.parent?.kind === "UpdateStatement" && use.from === use.parent.from,
  );
}

/** Whether `binding` is a parameter or loop variable of a block around `node`. */
function isEnclosingVariable({ kind, statement, value }: Binding, node: CodeNode): boolean {
  // A counter is often unused on purpose, so it only stands in for another one-letter name.
  const isPlainCounter = asCall(value)?.name === "range" && node.text.length > 1;
  return (
    (kind === "parameter" || (kind === "loop" && !isPlainCounter)) && containsRange(statement, node)
  );
}

function isComputedJustBefore({ value, statement }: Binding, failure: RuntimeFailure): boolean {
  const isComputed =
    /^(Binary|Call)Expression$/.test(value?.kind ?? "") && !statement.text.includes("input(");
  return (
    isComputed &&
    getSibling(statement, 1) === failure.statement &&
    !asAttribute(failure.node.parent)
  );
}

/** A variable that is set and never read is usually the one that the learner meant. */
function diagnoseRenamedVariable(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, facts } = failure;
  const isCalled = findCallOf(node) !== undefined;
  const visible = facts.variables
    .filter(
      ({ code, type }) => code !== "self" && code !== "_" && CALLABLE_TYPE.test(type) === isCalled,
    )
    .flatMap(({ code }) => getBindings(node.source, code))
    .filter(({ scope }) => containsRange(scope, node));
  const unread = visible.filter(isUnread);
  const guessable = /^[A-Z]/.test(node.text) ? [] : unread;
  const candidateLists = [
    unread.filter((binding) => areRelatedNames(node.text, binding.node.text)),
    visible.filter((binding) => areRelatedNames(node.text, binding.node.text)),
    guessable.filter((binding) => isEnclosingVariable(binding, node)),
    guessable.filter((binding) => unread.length === 1 && isComputedJustBefore(binding, failure)),
  ];
  const [binding, ...others] = candidateLists.find((bindings) => bindings.length > 0) ?? [];
  if (!binding || others.some((other) => other.node.text !== binding.node.text)) {
    return undefined;
  }
  // `treebody` can be `tree.body` without its dot.
  const mayLackDot = new RegExp(`^${binding.node.text}[a-z]{3,}$`).test(node.text);
  return {
    cause: "renamed-variable",
    text: `Nothing is called ‹${node.text}›. On line ${binding.node.line} you used the name ‹${binding.node.text}›, which may be the one you mean. A name has to be the same everywhere.`,
    edits:
      unread.includes(binding) && !mayLackDot ? renameUses(node, binding.node.text) : undefined,
  };
}

function diagnoseUndefinedName({ node, facts }: RuntimeFailure): Diagnosis | undefined {
  if (node.kind !== "VariableName") {
    return undefined;
  }
  const enclosingClass = findAncestor(node, "ClassDefinition");
  if (enclosingClass && getDefinitionName(enclosingClass) === node.text) {
    return {
      cause: "class-used-in-own-body",
      text: `This line is indented inside the class ‹${node.text}›, which doesn't exist until its last line has run. Remove the indent from the lines that use the class.`,
    };
  }
  if (findCallOf(node)) {
    const owner = getBindings(node.source, node.text).find(
      ({ scope }) => scope.kind === "ClassDefinition",
    );
    const [target, ...rest] = findCallOf(node)?.positional ?? [];
    if (
      owner &&
      target &&
      node.parent &&
      facts.variables.some(
        ({ code, type }) => code === target.text && type === getDefinitionName(owner.scope),
      )
    ) {
      const replacement = `${target.text}.${node.text}(${rest.map(({ text }) => text).join(", ")})`;
      const text = `‹${node.text}› is a method, so it goes after its object and a dot: ‹${replacement}›.`;
      return { cause: "method-as-function", text, edits: [replaceRange(node.parent, replacement)] };
    }
    return owner
      ? {
          cause: "method-without-object",
          text: `‹${node.text}› is a method, so call it on an object, like ‹my_object.${node.text}()›.`,
        }
      : {
          cause: "undefined-function",
          text: `There is no function called ‹${node.text}›. Define it with ‹def› above this line, or import it.`,
        };
  }
  const quoteHint = asAttribute(node.parent)
    ? ""
    : ` If you meant the word itself, put it in quotes: ‹"${node.text}"›.`;
  return {
    cause: "undefined-variable",
    text: `‹${node.text}› is never given a value, so it isn't defined. Create it above this line with ‹${node.text} = …›.${quoteHint}`,
  };
}

export const MISSPELLED_NAME_RULES: RuntimeRule[] = [
  diagnoseSlashComment,
  diagnoseMainGuard,
  diagnoseForeignConstant,
  diagnoseForeignFunction,
  diagnoseMissingSelf,
  diagnoseLoneWord,
  diagnoseMethodAsFunction,
  diagnoseUnquotedKey,
  diagnoseTypo,
  diagnoseRenamedVariable,
  diagnoseUnquotedWord,
  diagnoseUndefinedName,
];
