import type { Diagnosis } from "@/explanations/diagnosis";
import {
  findReads,
  getAllBindings,
  getBindings,
  getDefinitionName,
} from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import {
  asAttribute,
  asCall,
  containsRange,
  findCallOf,
  getAncestors,
  getSibling,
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
  renameUses,
} from "./foreign-names";
import { diagnoseUnquotedKey, diagnoseUnquotedWord } from "./unquoted-words";

function diagnoseTypo(failure: RuntimeFailure): Diagnosis | undefined {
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
  if (!candidate) {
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

/** A variable that is set and never read is usually the one that the learner meant. */
function diagnoseRenamedVariable({
  node,
  facts,
  statement,
}: RuntimeFailure): Diagnosis | undefined {
  const name = node.text.toLowerCase();
  const isCalled = findCallOf(node) !== undefined;
  const visible = getAllBindings(node.source).filter(
    ({ scope, node: { text } }) =>
      getAncestors(node).includes(scope) &&
      text !== "self" &&
      text !== "_" &&
      facts.variables.some(
        ({ code, type }) => code === text && CALLABLE_TYPE.test(type) === isCalled,
      ),
  );
  const unread = visible.filter(({ scope, node: { text } }) =>
    findReads(scope, text).every(
      (use) => use.parent?.kind === "UpdateStatement" && use.from === use.parent.from,
    ),
  );
  function isRelated(other: string): boolean {
    const [shorter = "", longer = ""] = [name, other].sort(
      (first, second) => first.length - second.length,
    );
    const sharesWord = name
      .split("_")
      .some((word) => word.length > 2 && other.split("_").includes(word));
    return (
      name.replace(/\d/g, "") !== other.replace(/\d/g, "") &&
      (sharesWord || (shorter.length > 2 && longer.includes(shorter)))
    );
  }
  const related = [unread, visible]
    .map((bindings) => bindings.filter((binding) => isRelated(binding.node.text.toLowerCase())))
    .find((bindings) => bindings.length > 0);
  const local = unread.filter(
    ({ kind, statement: owner }) =>
      (kind === "parameter" || kind === "loop") &&
      getAncestors(node).includes(owner) &&
      !/^[A-Z]/.test(node.text) &&
      !/range\(/.test(
        kind === "loop" && node.text.length > 1 ? (owner.text.split("\n")[0] ?? "") : "",
      ),
  );
  const justComputed = unread.filter(
    (binding) =>
      unread.length === 1 &&
      !binding.statement.text.includes("input(") &&
      /^(Binary|Call)Expression$/.test(binding.value?.kind ?? "") &&
      getSibling(binding.statement, 1) === statement &&
      /^[a-z_]+$/.test(node.text) &&
      !asAttribute(node.parent),
  );
  const candidates = related ?? (local.length > 0 ? local : justComputed);
  const [binding] = candidates;
  if (!binding || candidates.some((other) => other.node.text !== binding.node.text)) {
    return undefined;
  }
  return {
    cause: "renamed-variable",
    text: `Nothing is called ‹${node.text}›. On line ${binding.node.line} you used the name ‹${binding.node.text}›, which may be the one you mean. A name has to be the same everywhere.`,
    edits: unread.includes(binding) ? renameUses(node, binding.node.text) : undefined,
  };
}

function diagnoseUndefinedName({ node, facts }: RuntimeFailure): Diagnosis | undefined {
  if (node.kind !== "VariableName") {
    return undefined;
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
