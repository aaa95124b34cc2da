import type { Diagnosis } from "@/explanations/diagnosis";
import { findOccurrences } from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import { findAncestor } from "@/explanations/source/syntax-tree";
import { findSimilarWord } from "@/explanations/spelling";
import { formatCodeList } from "@/explanations/wording";
import { getGroups } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import { getModuleName } from "./unimported-names";

/** Only these are offered as corrections, so that `numpy` is not mistaken for an obscure module. */
const COMMON_MODULES =
  "math random time datetime string json os sys re csv collections itertools functools statistics turtle calendar decimal fractions pathlib copy sqlite3 typing dataclasses textwrap operator heapq unittest".split(
    " ",
  );
const ALTERNATIVE_BY_PACKAGE = new Map([
  ["numpy", "Lists with the ‹math› and ‹statistics› modules can do much of the same work."],
  ["pandas", "The ‹csv› module can read and write tables."],
  ["matplotlib", "You can draw with ‹turtle› instead."],
  ["pygame", "You can draw with ‹turtle›, or make a text game with ‹input()›."],
  ["requests", "Programs here run offline, so they can't fetch web pages."],
  ["colorama", "The Console shows ANSI colour codes such as ‹\\033[31m› without it."],
]);

function renameEverywhere({ node }: RuntimeFailure, name: string, newName: string): TextEdit[] {
  return findOccurrences(findAncestor(node, "Script") ?? node, name).map((use) =>
    replaceRange(use, newName),
  );
}

export function diagnoseShadowedModule(failure: RuntimeFailure): Diagnosis | undefined {
  const { sources, facts, message, node } = failure;
  const source = sources.find((candidate) => {
    const name = getModuleName(candidate);
    const isMentioned =
      new RegExp(`(?:module|from) '${name}'`).test(message) ||
      (message.startsWith("'module' object") && node.text.startsWith(`${name}.`));
    return facts.standardModules.includes(name) && isMentioned;
  });
  return (
    source && {
      cause: "shadowed-module",
      text: `Your file ${source.fileName} has the same name as Python's own ‹${getModuleName(source)}› module, so the import finds your file instead. Rename your file, for example to my_${source.fileName}.`,
    }
  );
}

function diagnoseUnavailableModule(failure: RuntimeFailure): Diagnosis | undefined {
  const [name, reason] = getGroups(failure, /^(\S+) is not available on a phone, because (.+)/);
  const alternative =
    name === "tkinter" ? " Use ‹input()› and ‹print()›, or draw with ‹turtle›." : "";
  return name === undefined
    ? undefined
    : {
        cause: "unavailable-module",
        text: `‹${name}› is in the standard library on a computer, but it can't run on a phone, because ${reason}${alternative}`,
      };
}

function diagnoseMissingModule(failure: RuntimeFailure): Diagnosis | undefined {
  const { sources, facts, statement } = failure;
  const [name] = getGroups(failure, /No module named '(.+?)'/);
  if (!name) {
    return undefined;
  }
  const [packageName = "", member] = name.split(".");
  if (member === "py") {
    const from = statement.from + statement.text.indexOf(".py");
    const text = `Leave out the ‹.py› when you import a file: the module is just ‹${packageName}›.`;
    return {
      cause: "import-with-extension",
      text,
      edits: [replaceRange({ ...statement, from, to: from + 3 }, "")],
    };
  }
  if (member && failure.message.includes("is not a package")) {
    const text = `‹${member}› is a name inside ‹${packageName}›, not a module of its own. Write ‹from ${packageName} import ${member}›.`;
    const replacement =
      statement.source.content.split(name).length > 2
        ? `import ${packageName}`
        : `from ${packageName} import ${member}`;
    return {
      cause: "member-imported-as-module",
      text,
      edits:
        statement.text === `import ${name}` ? [replaceRange(statement, replacement)] : undefined,
    };
  }
  if (facts.standardModules.includes(packageName)) {
    return undefined;
  }
  const candidate = findSimilarWord(name, [
    ...sources.filter((source) => source !== statement.source).map(getModuleName),
    ...COMMON_MODULES,
  ]);
  if (candidate) {
    return {
      cause: "misspelled-module",
      text: `There is no module called ‹${name}›. It looks like a typo for ‹${candidate}›: the spelling and capital letters have to match.`,
      edits: renameEverywhere(failure, name, candidate),
    };
  }
  const owner = new Map([
    ["randint", "random"],
    ["choice", "random"],
    ["sqrt", "math"],
    ["pi", "math"],
    ["sleep", "time"],
  ]).get(name);
  if (owner) {
    return {
      cause: "member-imported-as-module",
      text: `‹${name}› is a name inside the module ‹${owner}›. Write ‹from ${owner} import ${name}›.`,
      edits: [replaceRange(statement, `from ${owner} import ${name}`)],
    };
  }
  return {
    cause: "third-party-module",
    text: `‹${packageName}› isn't in Python's standard library or among your project's files, and those are all that you can import here. ${ALTERNATIVE_BY_PACKAGE.get(packageName) ?? `If it is your own code, add a file called ${packageName}.py.`}`,
  };
}

function diagnoseMissingMember(failure: RuntimeFailure): Diagnosis | undefined {
  const [name, module] = getGroups(
    failure,
    /cannot import name '(.+?)' from (?:partially initialized module )?'(.+?)'/,
  );
  if (!name) {
    return undefined;
  }
  if (failure.facts.frames.slice(1).some(({ fileName }) => fileName === `${module}.py`)) {
    return {
      cause: "circular-import",
      text: `This file and ${module}.py import each other, so ‹${name}› doesn't exist yet when this line runs. Move what they share into a third file.`,
    };
  }
  const names = failure.facts.attributes.filter((attribute) => !attribute.startsWith("_"));
  const candidate =
    findSimilarWord(name, names) ?? (name.replace("_", "") === "squareroot" ? "sqrt" : undefined);
  const isProjectFile =
    failure.sources.some(({ fileName }) => fileName === `${module}.py`) && names.length > 0;
  const advice = isProjectFile
    ? `It has ${formatCodeList(names)}.`
    : "Check that you are importing from the right module.";
  return {
    cause: candidate ? "misspelled-import" : "unknown-import",
    text: `‹${module}› has nothing called ‹${name}›. ${candidate ? `It does have ‹${candidate}›, so this looks like a typo.` : advice}`,
    edits: candidate ? renameEverywhere(failure, name, candidate) : undefined,
  };
}

function diagnoseRelativeImport({ message, statement }: RuntimeFailure): Diagnosis | undefined {
  return message.includes("relative import")
    ? {
        cause: "relative-import",
        text: "Your project's files are imported by their plain names, with no dot in front.",
        edits: [
          replaceRange(
            statement,
            statement.text.replace(/^from \.+ /, "").replace(/^from \.+/, "from "),
          ),
        ],
      }
    : undefined;
}

export const IMPORT_RULES: RuntimeRule[] = [
  diagnoseUnavailableModule,
  diagnoseMissingModule,
  diagnoseMissingMember,
  diagnoseRelativeImport,
];
