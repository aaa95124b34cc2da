import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import {
  appendToNode,
  asCall,
  asOperation,
  asSubscript,
  getNodes,
  wrapInCall,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { differsOnlyInCase, findSimilarWord } from "@/explanations/spelling";
import { formatCodeList, quoteCode } from "@/explanations/wording";
import type { ValueSummary } from "@/explanations/failure-facts";
import { getType, getValue } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import { diagnoseTextAsNumber } from "./text-to-number";

interface KeyFailure extends RuntimeFailure {
  dictionary: CodeNode;
  keyNode: CodeNode;
  key: ValueSummary;
  keys: ValueSummary[];
  /** A clause that names the dictionary and the missing key. */
  summary: string;
}

function createKeyRule(diagnose: (failure: KeyFailure) => Diagnosis | undefined): RuntimeRule {
  return (failure) => {
    const subscript = asSubscript(failure.node);
    const call = asCall(failure.node);
    const dictionary =
      subscript?.container ??
      (/^(pop|remove)$/.test(call?.name ?? "") ? call?.receiver : undefined);
    const keyNode = subscript?.index ?? call?.positional[0];
    const key = failure.facts.missingKey;
    if (!dictionary || !keyNode || !key) {
      return undefined;
    }
    const value = getValue(failure, dictionary);
    const summary = `${quoteCode(dictionary.text)} has no ${value?.type === "set" ? "item" : "key"} ${quoteCode(key.preview)}`;
    return diagnose({ ...failure, dictionary, keyNode, key, keys: value?.items ?? [], summary });
  };
}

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

function diagnoseKeySpelling(failure: KeyFailure): Diagnosis | undefined {
  const { node, key, keys, keyNode, summary, facts } = failure;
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
    const quote = keyNode.text[0] ?? '"';
    const sameLookups = getNodes(node.source).flatMap((other) =>
      other !== node && other.text === node.text ? (asSubscript(other)?.index ?? []) : [],
    );
    return {
      ...diagnosis,
      edits: [keyNode, ...sameLookups].map((literal) =>
        replaceRange(
          literal,
          candidate.includes(quote) ? JSON.stringify(candidate) : quote + candidate + quote,
        ),
      ),
    };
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
  createKeyRule((failure) =>
    failure.keyNode.kind === "String" ? diagnoseKeySpelling(failure) : undefined,
  ),
  ...[diagnoseFirstUpdate, diagnoseKeyType, diagnoseKeySpelling, diagnoseMissingKey].map(
    createKeyRule,
  ),
  diagnoseFormatName,
];
