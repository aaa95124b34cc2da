import type { Diagnosis } from "@/explanations/diagnosis";
import { findBinding, findReads, getBodyStatements } from "@/explanations/source/bindings";
import { getIndent, getLineText, replaceRange, setIndent } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import {
  appendToNode,
  asCall,
  containsRange,
  findAncestor,
  getAncestors,
  getCalls,
  getLastLine,
  getSibling,
  getStringContent,
} from "@/explanations/source/syntax-tree";
import type { Call, CodeNode } from "@/explanations/source/syntax-tree";
import { findSimilarWord } from "@/explanations/spelling";
import { quoteCode } from "@/explanations/wording";
import { findOrigin, getGroups } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";

function getFileVariable({ node }: RuntimeFailure): CodeNode {
  const call = asCall(node);
  const handle = call?.positional.find(
    (argument) =>
      argument.kind === "VariableName" && asCall(findBinding(argument)?.value)?.name === "open",
  );
  return handle ?? call?.receiver ?? node;
}

function findOpenCall(failure: RuntimeFailure): Call | undefined {
  const call = asCall(findBinding(getFileVariable(failure))?.value);
  return call?.name === "open" ? call : undefined;
}

function setMode(path: CodeNode, mode: CodeNode | undefined, letter: string): TextEdit {
  return mode ? replaceRange(mode, `"${letter}"`) : appendToNode(path, `, "${letter}"`);
}

function diagnoseMissingFile(failure: RuntimeFailure): Diagnosis | undefined {
  const [fileName] = getGroups(failure, /No such file or directory: ['"](.*)['"]/);
  const call = asCall(failure.node);
  const [path, mode] = call?.positional ?? [];
  if (fileName === undefined) {
    return undefined;
  }
  const entries = failure.facts.directoryEntries.filter((entry) => !entry.endsWith(".py"));
  const candidate =
    entries.find((entry) => entry.startsWith(`${fileName}.`)) ?? findSimilarWord(fileName, entries);
  const literal = path && findOrigin(failure, path);
  if (candidate) {
    const text = `There is no file called ${quoteCode(fileName)}, but your project has ${quoteCode(candidate)}. The name has to match exactly.`;
    return {
      cause: "misspelled-file-name",
      text,
      edits:
        literal?.kind === "String" ? [replaceRange(literal, JSON.stringify(candidate))] : undefined,
    };
  }
  const handle = call && (getSibling(call.node, 2) ?? getSibling(call.node, -2))?.text;
  const usedMethods = getCalls(failure.node.source)
    .filter(({ receiver, node }) => receiver?.text === handle && node.from > failure.node.from)
    .map(({ name }) => name);
  if (
    path &&
    call?.name === "open" &&
    usedMethods[0] === "write" &&
    (!mode || getStringContent(mode) === "r")
  ) {
    const text = `‹open()› reads unless you say otherwise, and ${quoteCode(fileName)} doesn't exist yet. To create it, use the mode ‹"w"›.`;
    return {
      cause: "file-opened-for-reading",
      text,
      edits: [setMode(path, mode, "w")],
    };
  }
  const advice = /[/\\]/.test(fileName)
    ? "Programs here can only reach their own project, so use a plain file name, or create the folder first."
    : 'Check the name, or create the file first by opening it with the mode ‹"w"›.';
  return {
    cause: "missing-file",
    text: `There is no file called ${quoteCode(fileName)} in your project. ${advice}`,
  };
}

function diagnoseFileMode(failure: RuntimeFailure): Diagnosis | undefined {
  const [ability] = getGroups(failure, /^not (writable|readable)/);
  const openCall = findOpenCall(failure);
  const [path, mode] = openCall?.positional ?? [];
  if (!ability) {
    return undefined;
  }
  if (ability === "writable") {
    // "w" erases the file and "a" keeps it, so only one line written to it counts as an addition.
    const handle = getFileVariable(failure);
    const binding = findBinding(handle);
    const uses = findReads(binding?.scope ?? handle, handle.text).filter(
      (use) => findBinding(use) === binding && !use.parent?.text.endsWith(".close"),
    );
    const loop = findAncestor(failure.node, "ForStatement", "WhileStatement");
    const addsOneLine =
      uses.length === 1 &&
      /\\n["']/.test(failure.node.text) &&
      (!loop || (openCall && containsRange(loop, openCall.node)));
    return {
      cause: "file-not-writable",
      text: 'This file was opened for reading, so it can\'t be written to. Open it with the mode ‹"a"› to add to it, or ‹"w"› to replace what is in it.',
      location: openCall?.node,
      edits:
        path && addsOneLine && openCall?.keywords.every(({ name }) => name.text !== "mode")
          ? [setMode(path, mode, "a")]
          : undefined,
    };
  }
  const isOnlyRead =
    openCall &&
    !getCalls(openCall.node.source).some(
      ({ name, receiver }) =>
        name === "write" && receiver && findBinding(receiver)?.value === openCall.node,
    );
  return {
    cause: "file-not-readable",
    text: 'This file was opened for writing, so it can\'t be read. Open it with the mode ‹"r"› to read it.',
    location: openCall?.node,
    edits: path && mode && isOnlyRead ? [replaceRange(mode, '"r"')] : undefined,
  };
}

function diagnoseClosedFile(failure: RuntimeFailure): Diagnosis | undefined {
  if (!failure.message.includes("operation on closed file")) {
    return undefined;
  }
  const block = findOpenCall(failure)?.node.parent;
  const [firstStatement] = block?.kind === "WithStatement" ? getBodyStatements(block) : [];
  if (!block || !firstStatement) {
    return {
      cause: "closed-file",
      text: "This file was already closed. Move ‹close()› below the last line that uses the file, outside any loop.",
    };
  }
  const use = getAncestors(failure.node).find((ancestor) => ancestor.parent === block.parent);
  const { source } = block;
  const lines = use
    ? Array.from({ length: getLastLine(use) - getLastLine(block) }, (_, index) => ({
        source,
        line: getLastLine(block) + index + 1,
      }))
    : [];
  const unit = getIndent(firstStatement).slice(getIndent(block).length);
  return {
    cause: "file-used-after-with",
    text: `The file is closed as soon as the ‹with› block on line ${block.line} ends. Indent this line so that it is inside the block.`,
    location: failure.node,
    edits:
      use &&
      lines
        .filter(({ line }) => getLineText(source, line).trim() !== "")
        .map((location) => setIndent(location, getIndent(location) + unit)),
  };
}

function diagnoseInvalidMode(failure: RuntimeFailure): Diagnosis | undefined {
  const mode = asCall(failure.node)?.positional[1];
  const word = mode && getStringContent(mode);
  return mode && word && /invalid mode|exactly one of create/.test(failure.message)
    ? {
        cause: "invalid-file-mode",
        text: `${quoteCode(mode.text)} isn't a file mode. Use ‹"r"› to read, ‹"w"› to write or ‹"a"› to add to the end.`,
        edits: /^(read|write|append|[RWA])$/.test(word)
          ? [replaceRange(mode, `"${word[0]?.toLowerCase()}"`)]
          : undefined,
      }
    : undefined;
}

export const FILE_RULES: RuntimeRule[] = [
  diagnoseMissingFile,
  diagnoseFileMode,
  diagnoseClosedFile,
  diagnoseInvalidMode,
];

/** Reading or writing was attempted on a file's name, or on JSON text, instead of an open file. */
export function diagnoseTextAsFile({
  node,
  message,
  facts,
}: RuntimeFailure): Diagnosis | undefined {
  if (!/^'str' object has no attribute '(read|readlines?|write|close)'/.test(message)) {
    return undefined;
  }
  const call = facts.libraryModule === "json" ? asCall(node) : undefined;
  const isJsonText = call?.name === "load" && !call.positional[0]?.text.includes(".json");
  return isJsonText
    ? {
        cause: "json-load-on-text",
        text: "‹json.load()› reads an open file, but it was given text. To read JSON from text, use ‹json.loads()›.",
        edits: [appendToNode(call.callee, "s")],
      }
    : {
        cause: "file-not-opened",
        text: "This line uses text, such as a file's name, as if it were an open file. Open it first with ‹open()›, and use what that gives back.",
      };
}
