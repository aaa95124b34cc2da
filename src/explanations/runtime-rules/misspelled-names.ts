import type { Diagnosis } from "@/explanations/diagnosis";
import { findReads, getAllBindings, getBindings } from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import {
  asAttribute,
  asCall,
  asOperation,
  asSubscript,
  findCallOf,
  findChild,
  getAncestors,
  getDescendants,
  wrapNodes,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { differsOnlyInCase, findSimilarWord } from "@/explanations/spelling";
import { getType, getValue } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import {
  CALLABLE_TYPE,
  renameUses,
  diagnoseForeignConstant,
  diagnoseForeignFunction,
  diagnoseMissingSelf,
  diagnoseLoneWord,
  diagnoseMethodAsFunction,
} from "./foreign-names";

function quoteWords(nodes: CodeNode[], isCertain: boolean): Diagnosis | undefined {
  const word = nodes[0]?.text;
  return isCertain
    ? {
        cause: "missing-quotes",
        text: `Without quotes, Python reads ‹${word}› as the name of a variable, and there is none. To use it as text, put quotes around it: ‹"${word}"›.`,
        edits: nodes.flatMap((node) => wrapNodes(node, '"', '"')),
      }
    : undefined;
}

/** `node` first, then the other undefined names that have the same role in its statement. */
function findUnquotedWords({ node, statement, facts }: RuntimeFailure): CodeNode[] {
  const header = findChild(statement, "Body")
    ? getAncestors(node).find(({ parent }) => parent === statement)
    : statement;
  const others = getDescendants(
    statement.kind === "IfStatement" ? statement : (header ?? node),
  ).filter(
    (other) =>
      other.kind === "VariableName" &&
      other !== node &&
      other.parent?.kind === node.parent?.kind &&
      other.parent?.kind !== "ArgList" &&
      getBindings(node.source, other.text).length === 0 &&
      !facts.builtinNames.includes(other.text),
  );
  return [node, ...others];
}

function diagnoseUnquotedKey(failure: RuntimeFailure): Diagnosis | undefined {
  const { node } = failure;
  const container =
    asSubscript(node.parent?.parent)?.container ?? asCall(node.parent?.parent)?.receiver;
  const isKey =
    container && getValue(failure, container)?.items?.some(({ text }) => text === node.text);
  const isLiteralKey =
    node.parent?.kind === "DictionaryExpression" && node.source.content[node.to] === ":";
  return quoteWords(findUnquotedWords(failure), isKey === true || isLiteralKey);
}

function diagnoseTypo(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, facts } = failure;
  const name = node.text;
  const isCalled = findCallOf(node) !== undefined;
  const variables = facts.variables
    .filter(({ type }) => !isCalled || CALLABLE_TYPE.test(type))
    .map(({ code }) => code)
    .reverse();
  const builtins = isCalled || /Error|Exception/i.test(name) ? facts.builtinNames : [];
  const temporaries = getAllBindings(node.source).filter(
    ({ kind, node: { parent } }) =>
      kind === "loop" && parent && getAncestors(node).includes(parent),
  );
  const loopVariable = temporaries.find(
    ({ value }) => value && findSimilarWord(name, [value.text]) && value.text.length > name.length,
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
function diagnoseRenamedVariable({ node, facts }: RuntimeFailure): Diagnosis | undefined {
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
    ({ kind, statement }) =>
      (kind === "parameter" || kind === "loop") &&
      getAncestors(node).includes(statement) &&
      !/^[A-Z]/.test(node.text) &&
      !/range\(/.test(
        kind === "loop" && node.text.length > 1 ? (statement.text.split("\n")[0] ?? "") : "",
      ),
  );
  const candidates = related ?? local;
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

function diagnoseUnquotedWord(failure: RuntimeFailure): Diagnosis | undefined {
  const { node } = failure;
  const comparison = asOperation(node.parent);
  const isComparedWithText =
    comparison &&
    /^[=!]=$/.test(comparison.operator) &&
    comparison.right === node &&
    getType(failure, comparison.left) === "str";
  const isWholeValue =
    /^(AssignStatement|ArrayExpression|ArgList|ReturnStatement|DictionaryExpression)$/.test(
      node.parent?.kind ?? "",
    );
  const isWordLike =
    /^(?:[A-Z][a-z]+|hello|hi|yes|no|red|green|blue|yellow|black|white|[rwa])$/.test(node.text);
  const words = findUnquotedWords(failure);
  const isWordList =
    node.parent?.kind === "ArrayExpression" && (words.length > 1 || /["']/.test(node.parent.text));
  return quoteWords(
    words,
    isComparedWithText === true || isWordList || (isWholeValue && isWordLike),
  );
}

function diagnoseUndefinedName({ node }: RuntimeFailure): Diagnosis | undefined {
  if (node.kind !== "VariableName") {
    return undefined;
  }
  if (findCallOf(node)) {
    const owner = getBindings(node.source, node.text).find(
      ({ scope }) => scope.kind === "ClassDefinition",
    );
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
