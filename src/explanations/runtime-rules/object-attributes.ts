import type { Diagnosis } from "@/explanations/diagnosis";
import {
  findDefinition,
  findMethod,
  getBindings,
  getBodyStatements,
  getDefinitionName,
  getParameters,
  getScope,
} from "@/explanations/source/bindings";
import {
  getIndent,
  getLineText,
  insertAt,
  insertLineBefore,
  replaceRange,
  setIndent,
} from "@/explanations/source/source-file";
import {
  appendToNode,
  asAttribute,
  findAncestor,
  findChild,
  getDescendants,
  getLastLine,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { findSimilarWord } from "@/explanations/spelling";
import { formatCodeList } from "@/explanations/wording";
import { diagnoseMisspelledConstructor } from "./constructors";
import { createAttributeRule, renameAttribute } from "./attribute-failure";
import type { AttributeFailure } from "./attribute-failure";
import { describeLine, findOrigin } from "./runtime-failure";
import type { RuntimeRule } from "./runtime-failure";

type ClassRule = (failure: AttributeFailure, definition: CodeNode) => Diagnosis | undefined;

function findAttributeAssignment(definition: CodeNode, name: string): CodeNode | undefined {
  return getDescendants(definition).find(
    ({ kind, children }) => kind === "AssignStatement" && children[0]?.text === `self.${name}`,
  );
}

function diagnoseAttributeOnClass(
  failure: AttributeFailure,
  definition: CodeNode,
): Diagnosis | undefined {
  if (
    failure.ownerKind !== "class" ||
    !findAttributeAssignment(definition, failure.property.text)
  ) {
    return undefined;
  }
  const origin = findOrigin(failure, failure.owner);
  const constructor = findMethod(definition, "__init__");
  const canConstruct =
    origin !== failure.owner && constructor && getParameters(constructor).length === 1;
  return {
    cause: "class-not-instantiated",
    text: `‹${origin.text}› on ${describeLine(failure, origin)} is the class itself, and ‹${failure.property.text}› only exists on its objects. Make one by calling the class with brackets, and use that.`,
    location: origin,
    edits: canConstruct ? [appendToNode(origin, "()")] : undefined,
  };
}

function diagnoseLocalInConstructor(
  { property }: AttributeFailure,
  definition: CodeNode,
): Diagnosis | undefined {
  const name = property.text;
  const constructor = findMethod(definition, "__init__");
  const bindings = getBindings(definition.source, name).filter(
    ({ scope }) => scope === constructor,
  );
  const assignment = bindings.find(({ kind }) => kind === "assignment");
  const firstStatement =
    constructor && getBodyStatements(constructor).find(({ text }) => !/^(super\(|["'])/.test(text));
  if (assignment) {
    const isReversed = assignment.value?.text === `self.${name}`;
    return {
      cause: "attribute-without-self",
      text: `Line ${assignment.node.line} sets a plain variable ‹${name}›, which disappears when ‹__init__› ends. To keep it in the object, assign to ‹self.${name}›.`,
      edits: [
        isReversed
          ? replaceRange(assignment.statement, `self.${name} = ${name}`)
          : insertAt(definition.source, assignment.node.from, "self."),
      ],
    };
  }
  const isStored = constructor && new RegExp(String.raw`= ${name}\b`).test(constructor.text);
  return bindings.some(({ kind }) => kind === "parameter") &&
    firstStatement &&
    !isStored &&
    !/__init__\(.*\b\w+/.test(
      getBodyStatements(constructor)
        .map(({ text }) => text)
        .join("\n"),
    )
    ? {
        cause: "parameter-not-stored",
        text: `‹__init__› receives ‹${name}› but never stores it in the object. Add ‹self.${name} = ${name}›.`,
        edits: [insertLineBefore(firstStatement, `self.${name} = ${name}`)],
      }
    : undefined;
}

function diagnoseMissingSuperCall(
  failure: AttributeFailure,
  definition: CodeNode,
): Diagnosis | undefined {
  const base = findDefinition(
    failure.sources,
    findChild(definition, "ArgList")?.children[1]?.text ?? "",
  );
  const constructor = findMethod(definition, "__init__");
  const baseConstructor = base && findMethod(base, "__init__");
  const [firstStatement] = constructor ? getBodyStatements(constructor) : [];
  if (
    !constructor ||
    !baseConstructor ||
    !firstStatement ||
    !findAttributeAssignment(baseConstructor, failure.property.text) ||
    constructor.text.includes(".__init__(")
  ) {
    return undefined;
  }
  const ownNames = getParameters(constructor).map(({ name }) => name);
  const passed = getParameters(baseConstructor)
    .slice(1)
    .filter(({ isRequired }) => isRequired)
    .map(({ name }) => name);
  return {
    cause: "missing-super-init",
    text: `‹${failure.property.text}› is set in ‹${getDefinitionName(base)}.__init__›, which never runs because ‹${failure.ownerType}› has its own ‹__init__›. Call ‹super().__init__(…)› at the start of it.`,
    location: firstStatement,
    edits: passed.every((name) => ownNames.includes(name))
      ? [insertLineBefore(firstStatement, `super().__init__(${passed.join(", ")})`)]
      : undefined,
  };
}

function diagnoseMethodOutsideClass(
  failure: AttributeFailure,
  definition: CodeNode,
): Diagnosis | undefined {
  const method = findDefinition([definition.source], failure.property.text);
  const [member] = getBodyStatements(definition);
  if (
    !method ||
    !member ||
    getScope(method).kind === "ClassDefinition" ||
    getParameters(method)[0]?.name !== "self"
  ) {
    return undefined;
  }
  const { source } = method;
  const lines = Array.from({ length: getLastLine(method) - method.line + 1 }, (_, index) => ({
    source,
    line: method.line + index,
  }));
  const width = getIndent(method).length;
  return {
    cause: "method-outside-class",
    text: `‹${failure.property.text}› on line ${method.line} isn't a method of ‹${failure.ownerType}›, because of its indentation. Line up its ‹def› with the other methods of the class.`,
    edits: lines
      .filter(({ line }) => getLineText(source, line).trim() !== "")
      .map((location) => setIndent(location, getIndent(member) + getIndent(location).slice(width))),
  };
}

function diagnoseUnknownAttribute(failure: AttributeFailure, definition: CodeNode): Diagnosis {
  const { property, facts, ownerType, call } = failure;
  const name = property.text;
  const assignment = findAttributeAssignment(definition, name);
  const setter = assignment && findAncestor(assignment, "FunctionDefinition");
  if (name.startsWith("__") && facts.attributes.includes(`_${ownerType}${name}`)) {
    return {
      cause: "private-attribute",
      text: `The two underscores make ‹${name}› private to ‹${ownerType}›, so code outside the class can't use it. Add a method that returns it.`,
    };
  }
  const candidate =
    findSimilarWord(name, facts.attributes) ??
    facts.attributes.find((attribute) =>
      new RegExp(String.raw`= ${name}$`).test(
        findAttributeAssignment(definition, attribute)?.text ?? "",
      ),
    );
  if (candidate) {
    const definedAt = asAttribute(
      findAttributeAssignment(definition, candidate)?.children[0],
    )?.property;
    const isDefinitionWrong =
      definedAt &&
      candidate.length < name.length &&
      definition.source.content.split(`.${candidate}`).length === 2 &&
      !call &&
      definition.source.content.split(`.${name}`).length > 2;
    return {
      cause: "misspelled-attribute",
      text: `‹${ownerType}› has nothing called ‹${name}›, but it does have ‹${candidate}›. Use the same name in both places.`,
      edits: isDefinitionWrong
        ? [replaceRange(definedAt, name)]
        : renameAttribute(failure, candidate),
    };
  }
  if (assignment && setter) {
    return {
      cause: "attribute-set-later",
      text: `‹self.${name}› only gets a value on ${describeLine(failure, assignment)}, which hasn't run yet. Give it a starting value at the top of ‹__init__›.`,
      location: findMethod(definition, "__init__") ?? definition,
    };
  }
  const available =
    facts.attributes.length > 0 ? ` It has ${formatCodeList(facts.attributes)}.` : "";
  return {
    cause: "unknown-attribute",
    text: `‹${ownerType}› has no ${call ? "method" : "attribute"} called ‹${name}›.${available} ${call ? "Define it in the class" : "Set it in ‹__init__›"}, or use one that exists.`,
  };
}

const CLASS_RULES: ClassRule[] = [
  (_, definition) => diagnoseMisspelledConstructor(definition),
  diagnoseAttributeOnClass,
  diagnoseMissingSuperCall,
  diagnoseLocalInConstructor,
  diagnoseMethodOutsideClass,
  diagnoseUnknownAttribute,
];

/** Rules for an attribute that is missing from one of the project's own classes. */
export const OBJECT_ATTRIBUTE_RULES: RuntimeRule[] = CLASS_RULES.map((diagnose) =>
  createAttributeRule((failure) => {
    const definition = findDefinition(failure.sources, failure.ownerType);
    return definition?.kind === "ClassDefinition" && failure.ownerKind !== "module"
      ? diagnose(failure, definition)
      : undefined;
  }),
);
