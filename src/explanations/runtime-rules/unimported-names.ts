import type { Diagnosis } from "@/explanations/diagnosis";
import { findOccurrences, getAllBindings, getBindings } from "@/explanations/source/bindings";
import { insertAt, insertLineBefore, replaceRange } from "@/explanations/source/source-file";
import type { SourceFile, TextEdit } from "@/explanations/source/source-file";
import { asAttribute, findAncestor, findCallOf, getNodes } from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { findSimilarWord } from "@/explanations/spelling";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";

/** The names that beginners use without importing them. */
const MEMBERS_BY_MODULE = {
  math: "sqrt pi floor ceil sin cos tan log log10 log2 exp factorial gcd radians degrees hypot isqrt",
  random: "randint choice choices shuffle randrange uniform sample seed",
  time: "sleep perf_counter",
  datetime: "date timedelta",
  statistics: "mean median stdev",
  collections: "Counter defaultdict deque namedtuple OrderedDict",
  functools: "reduce lru_cache partial",
  itertools: "permutations combinations",
  string: "ascii_letters ascii_lowercase ascii_uppercase",
  copy: "deepcopy",
  dataclasses: "dataclass",
  decimal: "Decimal",
  fractions: "Fraction",
  pathlib: "Path",
  enum: "Enum",
  typing: "Optional Any List Dict",
  turtle: "Turtle Screen forward backward penup pendown",
};
const LIBRARY_BY_ALIAS = new Map([
  ["np", "numpy"],
  ["pd", "pandas"],
  ["plt", "matplotlib"],
]);

export function getModuleName({ fileName }: SourceFile): string {
  return fileName.replace(/\.py$/, "");
}

function insertImport(source: SourceFile, code: string): TextEdit {
  const statements = getNodes(source)[0]?.children ?? [];
  const index = statements.findIndex(({ text }) => !/^(["']|from __future__)/.test(text));
  const statement = statements[index];
  const followsHeader = statement && (index > 0 || statement.kind === "ImportStatement");
  return followsHeader ? insertLineBefore(statement, code) : insertAt(source, 0, `${code}\n`);
}

export function findFileOccurrences(node: CodeNode): CodeNode[] {
  const bindings = getBindings(node.source, node.text).filter(
    ({ scope }) => scope.kind !== "Script" && !(scope.from <= node.from && node.to <= scope.to),
  );
  return findOccurrences(findAncestor(node, "Script") ?? node, node.text).filter(
    (use) => !bindings.some(({ scope }) => scope.from <= use.from && use.to <= scope.to),
  );
}

function diagnoseMissingImport({ node, facts, sources }: RuntimeFailure): Diagnosis | undefined {
  const name = node.text;
  const modules = [
    ...facts.standardModules,
    ...sources.filter((source) => source !== node.source).map(getModuleName),
  ];
  const module = [name, name.toLowerCase()].find((candidate) => modules.includes(candidate));
  const property = asAttribute(node.parent)?.property.text;
  const variableNames = facts.variables
    .filter(({ type }) => type !== "module")
    .map(({ code }) => code);
  if (
    !module ||
    !property ||
    name === "this" ||
    (module !== name && sources.some((source) => getBindings(source, name).length > 0)) ||
    findSimilarWord(name, variableNames) ||
    /^(append|upper|lower|strip)$/.test(property)
  ) {
    return undefined;
  }
  const alias = new RegExp(String.raw`^import ${module} as (\w+)`, "m").exec(
    node.source.content,
  )?.[1];
  const uses = findFileOccurrences(node).filter((use) => use.parent?.kind !== "ImportStatement");
  if (alias) {
    const text = `You imported ‹${module}› under the name ‹${alias}›, so use ‹${alias}.${property}› here.`;
    return {
      cause: "import-alias-ignored",
      text,
      edits: uses.map((use) => replaceRange(use, alias)),
    };
  }
  if (facts.variables.some(({ code }) => code === module)) {
    return undefined;
  }
  const isClassUse = module === "datetime" && /^(now|today|strptime|fromisoformat)$/.test(property);
  const statement = isClassUse ? "from datetime import datetime" : `import ${module}`;
  const importsMembers = node.source.content.includes(`from ${module} import`);
  return {
    cause: importsMembers ? "module-name-not-imported" : "missing-import",
    text: importsMembers
      ? `‹from ${module} import …› brings in only the names that it lists, not ‹${module}› itself. To write ‹${module}.${property}›, add ‹${statement}›.`
      : `‹${module}› is a module, and a module has to be imported before you use it. Add ‹${statement}› at the top of the file.`,
    edits: [
      insertImport(node.source, statement),
      ...(module === name ? [] : uses.map((use) => replaceRange(use, module))),
    ],
  };
}

/** The module in scope that has the undefined name. A function counts only where it is called. */
export function findOwningModule({ node, facts }: RuntimeFailure): string | undefined {
  const isCalled = findCallOf(node) !== undefined || node.parent?.kind === "Decorator";
  return facts.nameOwners.find(
    ({ name, memberType }) => name !== "self" && (isCalled || !/function|method/.test(memberType)),
  )?.name;
}

function diagnoseUnqualifiedMember(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, facts } = failure;
  const module = findOwningModule(failure);
  if (
    !module ||
    (node.text.length < 2 && !findCallOf(node)) ||
    (!findCallOf(node) &&
      findSimilarWord(
        node.text,
        facts.variables.map(({ code }) => code),
      ))
  ) {
    return undefined;
  }
  return {
    cause: "missing-module-prefix",
    text: `‹${node.text}› is inside the module ‹${module}›, so it needs the module's name in front: ‹${module}.${node.text}›.`,
    location: node,
    edits: findFileOccurrences(node).map((use) => insertAt(node.source, use.from, `${module}.`)),
  };
}

function diagnoseUnimportedMember({ node, sources, facts }: RuntimeFailure): Diagnosis | undefined {
  const name = node.text;
  const projectSource = sources.find(
    (source) =>
      source !== node.source &&
      getBindings(source, name).some(
        ({ scope, kind }) => scope.kind === "Script" && kind !== "import",
      ),
  );
  const isImporter = facts.frames.some(({ fileName }) => fileName === projectSource?.fileName);
  if (projectSource && isImporter) {
    const text = `‹${name}› is created in ${projectSource.fileName}, and each file has its own variables. Pass it to this function as an argument.`;
    return { cause: "variable-in-other-file", text };
  }
  const isVariableLike =
    !findCallOf(node) &&
    !asAttribute(node.parent) &&
    !/^(pi|ascii_\w+|dataclass|lru_cache|[A-Z]\w+)$/.test(name);
  const standardModule = Object.entries(MEMBERS_BY_MODULE).find(([, members]) =>
    members.split(" ").includes(name),
  )?.[0];
  const hasTypo =
    findSimilarWord(
      name,
      facts.variables.map(({ code }) => code),
    ) !== undefined;
  const module = projectSource ? getModuleName(projectSource) : standardModule;
  const isCalledType = /^(List|Dict)$/.test(name) && findCallOf(node);
  if (!module || (!projectSource && (isVariableLike || hasTypo || isCalledType))) {
    return undefined;
  }
  const members = projectSource
    ? getAllBindings(projectSource)
        .filter(({ scope }) => scope.kind === "Script")
        .map((binding) => binding.node.text)
    : Object.entries(MEMBERS_BY_MODULE).flatMap(([key, list]) =>
        key === module ? list.split(" ") : [],
      );
  const unimportedNames = getNodes(node.source)
    .filter(
      ({ kind, text }) =>
        kind === "VariableName" &&
        members.includes(text) &&
        getBindings(node.source, text).length === 0,
    )
    .map(({ text }) => text);
  const statement = `from ${module} import ${[...new Set([name, ...unimportedNames])].join(", ")}`;
  return {
    cause: "missing-member-import",
    text: `‹${name}› comes from ${projectSource ? `your file ${projectSource.fileName}` : `the module ‹${module}›`}, so it has to be imported first. Add ‹${statement}› at the top.`,
    edits: [insertImport(node.source, statement)],
  };
}

function diagnoseLibraryAlias({ node }: RuntimeFailure): Diagnosis | undefined {
  const library = asAttribute(node.parent) && LIBRARY_BY_ALIAS.get(node.text);
  return library
    ? {
        cause: "third-party-alias",
        text: `‹${node.text}› usually stands for ‹${library}›, which isn't part of Python's standard library and isn't available here. Lists and the ‹math› and ‹statistics› modules can do much of the same work.`,
      }
    : undefined;
}

export const UNIMPORTED_NAME_RULES: RuntimeRule[] = [
  diagnoseMissingImport,
  diagnoseUnqualifiedMember,
  diagnoseUnimportedMember,
  diagnoseLibraryAlias,
];
