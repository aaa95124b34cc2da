import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import {
  appendToNode,
  asCall,
  asOperation,
  getNodes,
  getSibling,
  getStringContent,
  wrapInCall,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { differsOnlyInCase, findSimilarWord } from "@/explanations/spelling";
import { formatCodeList, quoteCode } from "@/explanations/wording";
import { type KeyFailure, createKeyRule } from "./key-failure";
import { getType, getValue } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import { diagnoseTextAsNumber } from "./text-to-number";

const QUOTED_KEY = /["']([^"'\n]+)["']\s*:/g;
const NESTED_DICTIONARY = /["']([^"'\n]+)["']\s*:\s*\{([^{}]*)/g;

function diagnoseFirstUpdate(failure: KeyFailure): Diagnosis | undefined {
  const { node, statement, dictionary, keyNode, summary } = failure;
  const operation = asOperation(node.parent);
  const target = statement.children[0];
  const isSelfUpdate =
    statement.kind === "AssignStatement" && target !== node && target?.text === node.text;
  if (
    operation?.operator === "+" &&
    operation.left === node &&
    (statement === operation.node || isSelfUpdate)
  ) {
    const lookup = `${dictionary.text}.get(${keyNode.text}, ${getType(failure, operation.right) === "str" ? '""' : "0"})`;
    return {
      cause: "update-of-new-key",
      text: `${summary} yet, so there is nothing to add to the first time. Use ${quoteCode(lookup)} to supply a starting value.`,
      edits: [
        isSelfUpdate
          ? replaceRange(node, lookup)
          : replaceRange(statement, `${node.text} = ${lookup} + ${operation.right.text}`),
      ],
    };
  }
  const lookup = `${dictionary.text}.setdefault(${keyNode.text}, [])`;
  return asCall(node.parent?.parent)?.name === "append" && node.parent?.kind === "MemberExpression"
    ? {
        cause: "append-to-new-key",
        text: `${summary} yet, so there is no list to append to. ${quoteCode(lookup)} creates it the first time.`,
        edits: [replaceRange(node, lookup)],
      }
    : undefined;
}

function diagnoseKeyType(failure: KeyFailure): Diagnosis | undefined {
  const { key, keys, keyNode, summary } = failure;
  if (
    key.type === "str" &&
    keys.some(({ type, preview }) => type === "int" && preview === key.text)
  ) {
    return diagnoseTextAsNumber(
      failure,
      [keyNode],
      "but the keys of this dictionary are numbers",
      "int",
    );
  }
  if (key.type === "int" && keys.some(({ text }) => text === key.preview)) {
    const edits =
      keyNode.kind === "Number"
        ? [replaceRange(keyNode, `"${keyNode.text}"`)]
        : wrapInCall(keyNode, "str");
    return {
      cause: "number-key-for-text",
      text: `${summary}. Its key is the text ‹"${key.preview}"›, and a number never equals text. Convert it with ‹str()›.`,
      edits,
    };
  }
  const isPosition =
    key.type === "int" && keys.length > 0 && keys.every(({ type }) => type === "str");
  return isPosition
    ? {
        cause: "position-on-dictionary",
        text: `${summary}. A dictionary is looked up by key, not by position. Its keys are ${formatCodeList(keys.map(({ preview }) => preview))}.`,
      }
    : undefined;
}

function replaceStringContent(literal: CodeNode, content: string): TextEdit {
  const quote = literal.text[0] ?? '"';
  return replaceRange(
    literal,
    content.includes(quote) ? JSON.stringify(content) : quote + content + quote,
  );
}

function isDefinedKey(literal: CodeNode): boolean {
  return literal.parent?.kind === "DictionaryExpression" && getSibling(literal, 1)?.kind === ":";
}

/** Corrects the lookup, or the dictionary's own key if the rest of the project agrees with the lookup. */
function correctKeyLiteral(
  { node, key, keyNode, sources }: KeyFailure,
  candidate: string,
): Pick<Diagnosis, "edits" | "location"> {
  const literals = sources.flatMap(getNodes).filter(({ kind }) => kind === "String");
  const missingLiterals = literals.filter((literal) => getStringContent(literal) === key.text);
  const [definition, ...otherCandidates] = literals.filter(
    (literal) => getStringContent(literal) === candidate,
  );
  const sameLookups = missingLiterals.filter(
    (literal) => literal !== keyNode && literal.parent?.parent?.text === node.text,
  );
  const isUsedElsewhere = missingLiterals.length > sameLookups.length + 1;
  if (isUsedElsewhere && definition && isDefinedKey(definition) && otherCandidates.length === 0) {
    return definition.source.fileName.endsWith(".py")
      ? { edits: [replaceStringContent(definition, key.text ?? "")] }
      : { location: definition };
  }
  // Each turn of a loop can read another record, and the earlier ones may have had this key.
  const isKeyOfOtherRecords = missingLiterals.some(isDefinedKey);
  return isKeyOfOtherRecords
    ? {}
    : { edits: [keyNode, ...sameLookups].map((use) => replaceStringContent(use, candidate)) };
}

function diagnoseSkippedLevel(failure: KeyFailure): Diagnosis | undefined {
  const { dictionary, key, keys, keyNode, summary, sources } = failure;
  const texts = [getValue(failure, dictionary)?.preview, ...sources.map(({ content }) => content)];
  const nestedDictionaries = [...texts.join("\n").matchAll(NESTED_DICTIONARY)];
  const [parent, ...otherParents] = keys.filter(({ text }) =>
    nestedDictionaries.some(
      ([, name, body = ""]) =>
        name === text && [...body.matchAll(QUOTED_KEY)].some(([, inner]) => inner === key.text),
    ),
  );
  if (!parent || keyNode.kind !== "String") {
    return undefined;
  }
  const quote = keyNode.text[0] ?? '"';
  const step = `[${quote}${parent.text}${quote}]`;
  return {
    cause: "skipped-dictionary-level",
    text: `${summary}. That key is one level further in, so go through the outer key first, as in ${quoteCode(`${dictionary.text}${step}[${keyNode.text}]`)}.`,
    edits: otherParents.length === 0 ? [appendToNode(dictionary, step)] : undefined,
  };
}

function diagnoseKeySpelling(failure: KeyFailure): Diagnosis | undefined {
  const { key, keys, keyNode, summary, facts } = failure;
  const texts = keys.flatMap(({ text }) => text ?? []);
  const missing = key.text ?? "";
  const isLiteral = keyNode.kind === "String";
  if (
    isLiteral &&
    facts.variables.some(
      ({ code, preview }) => code === missing && keys.some((other) => other.preview === preview),
    )
  ) {
    return {
      cause: "quoted-variable",
      text: `${summary}. The quotes make it a word. To use your variable ‹${missing}› as the key, remove them.`,
      edits: [replaceRange(keyNode, missing)],
    };
  }
  const longerKeys = texts.filter((text) => text.split("_").includes(missing));
  const candidate =
    missing === ""
      ? undefined
      : (findSimilarWord(missing, texts) ??
        (isLiteral && longerKeys.length === 1 ? longerKeys[0] : undefined));
  if (!candidate) {
    return undefined;
  }
  const reason = differsOnlyInCase(missing, candidate)
    ? "Capital letters have to match exactly."
    : "The spelling has to match exactly.";
  const diagnosis = {
    cause: "misspelled-key",
    text: `${summary}, but it has ${quoteCode(`'${candidate}'`)}. ${reason}`,
  };
  if (isLiteral) {
    return { ...diagnosis, ...correctKeyLiteral(failure, candidate) };
  }
  const normalizers: [string, (text: string) => string][] = [
    ["strip", (text) => text.trim()],
    ["lower", (text) => text.toLowerCase()],
    ["upper", (text) => text.toUpperCase()],
    ["title", (text) => text.toLowerCase().replace(/\b\w/g, (letter) => letter.toUpperCase())],
  ];
  const method = normalizers.find(
    ([, normalize]) =>
      normalize(missing) === candidate && texts.every((text) => normalize(text) === text),
  )?.[0];
  return method && keyNode.kind !== "BinaryExpression"
    ? {
        cause: "key-needs-normalising",
        text: `${diagnosis.text} Use ‹.${method}()› on the key first.`,
        edits: [appendToNode(keyNode, `.${method}()`)],
      }
    : diagnosis;
}

function diagnoseMissingKey({ dictionary, keyNode, keys, summary }: KeyFailure): Diagnosis {
  const available =
    keys.length > 0 ? ` It has ${formatCodeList(keys.map(({ preview }) => preview))}.` : "";
  return {
    cause: "missing-key",
    text: `${summary}.${available} Check first with ${quoteCode(`if ${keyNode.text} in ${dictionary.text}:`)}, or use ‹.get()› with a default.`,
  };
}

function diagnoseFormatName({ node, facts }: RuntimeFailure): Diagnosis | undefined {
  const call = asCall(node);
  const name = facts.missingKey?.text;
  if (call?.name !== "format" || !call.receiver || !name) {
    return undefined;
  }
  const placeholders = [...call.receiver.text.matchAll(/\{(\w+)/g)].map(
    ([, placeholder]) => placeholder,
  );
  const canInterpolate =
    call.receiver.kind === "String" &&
    placeholders.every((placeholder) => facts.variables.some(({ code }) => code === placeholder));
  return {
    cause: "format-name-missing",
    text: `The placeholder ‹{${name}}› needs ‹${name}=…› in ‹format()›. An f-string can use your variables directly.`,
    edits: canInterpolate ? [replaceRange(node, `f${call.receiver.text}`)] : undefined,
  };
}

export const KEY_RULES: RuntimeRule[] = [
  createKeyRule(diagnoseSkippedLevel),
  createKeyRule((failure) =>
    failure.keyNode.kind === "String" ? diagnoseKeySpelling(failure) : undefined,
  ),
  ...[diagnoseFirstUpdate, diagnoseKeyType, diagnoseKeySpelling, diagnoseMissingKey].map(
    createKeyRule,
  ),
  diagnoseFormatName,
];
