import type { Diagnosis } from "@/explanations/diagnosis";
import {
  findOccurrences,
  findReads,
  findReturns,
  getAllBindings,
  getBindings,
  getBodyStatements,
  getDefinitionName,
  getScope,
} from "@/explanations/source/bindings";
import type { Binding } from "@/explanations/source/bindings";
import {
  getIndent,
  insertAt,
  insertLineBefore,
  setIndent,
} from "@/explanations/source/source-file";
import {
  appendToNode,
  asCall,
  asOperation,
  containsRange,
  findAncestor,
  findChild,
  getCalls,
  getLastLine,
  getSibling,
  insertLineAfter,
} from "@/explanations/source/syntax-tree";
import { findSimilarWord } from "@/explanations/spelling";
import type { RuntimeFailure } from "./runtime-failure";
import { findOwningModule } from "./unimported-names";

export function getScopeBindings({ node }: RuntimeFailure): Binding[] {
  return getBindings(node.source, node.text).filter(({ scope }) => scope === getScope(node));
}

export function diagnoseLocalUsedOutside(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, facts } = failure;
  const name = node.text;
  const binding = getBindings(node.source, name).find(
    ({ scope }) => scope.kind === "FunctionDefinition" && !containsRange(scope, node),
  );
  if (!binding || name === "self" || findOwningModule(failure)) {
    return undefined;
  }
  const definition = binding.scope;
  const functionName = getDefinitionName(definition);
  const call = getCalls(node.source)
    .filter(
      (candidate) =>
        candidate.name === functionName &&
        candidate.node.to < node.from &&
        getScope(candidate.node) === getScope(node),
    )
    .at(-1);
  const isResultDropped = call?.node.parent?.kind === "ExpressionStatement";
  if (
    !isResultDropped &&
    findSimilarWord(
      name,
      facts.variables.map(({ code }) => code),
    )
  ) {
    return undefined;
  }
  if (binding.kind === "parameter" && getScope(failure.callSites[0]?.node ?? node) !== definition) {
    return {
      cause: "parameter-used-outside",
      text: `‹${name}› is a parameter of ‹${functionName}›, so it only exists inside that function. Out here, use a real value, or create a variable called ‹${name}› first.`,
    };
  }
  const returns = findReturns(definition);
  const returnsName =
    returns.length > 0 && returns.every(({ children }) => children[1]?.text === name);
  const lastStatement = getBodyStatements(definition).at(-1);
  const diagnosis = {
    cause: "local-used-outside",
    text: `‹${name}› is local to the function ‹${functionName}›, so it only exists inside that function. ${returnsName ? "Store what the function returns" : "Return it from there and store the result"}, or pass it to where you need it.`,
  };
  const caller = failure.callSites[0];
  const parameterList = findChild(getScope(node), "ParamList");
  if (
    caller &&
    parameterList &&
    getScope(caller.node) === definition &&
    getCalls(node.source).filter((other) => other.name === caller.name).length === 1
  ) {
    const edits = [parameterList, caller.argumentList].map((list) =>
      insertAt(node.source, list.to - 1, list.children.length > 2 ? `, ${name}` : name),
    );
    return { ...diagnosis, edits };
  }
  if (!call || !isResultDropped || !lastStatement || (returns.length > 0 && !returnsName)) {
    return diagnosis;
  }
  const addedReturn = returnsName ? [] : [insertLineAfter(lastStatement, `return ${name}`)];
  return {
    ...diagnosis,
    edits: [insertAt(node.source, call.node.from, `${name} = `), ...addedReturn],
  };
}

export function diagnoseMissingScopeDeclaration(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, facts, statement } = failure;
  const name = node.text;
  const scope = getScope(node);
  const outer = getBindings(node.source, name)
    .filter(
      (binding) =>
        binding.scope !== scope &&
        binding.scope.kind !== "ClassDefinition" &&
        containsRange(binding.scope, node),
    )
    .at(-1);
  const [firstLocal] = getScopeBindings(failure);
  const isCalled = asCall(node.parent)?.callee === node;
  if (firstLocal && isCalled && (facts.builtinNames.includes(name) || outer?.kind === "function")) {
    const variables = findOccurrences(scope, name).filter(
      (use) => asCall(use.parent)?.callee !== use,
    );
    return {
      cause: "local-shadows-function",
      text: `Line ${firstLocal.node.line} makes a variable called ‹${name}›, which hides the function ‹${name}()› in all of ‹${getDefinitionName(scope)}›. Give the variable another name.`,
      edits: variables.map((variable) => appendToNode(variable, "_value")),
    };
  }
  const firstStatement = getBodyStatements(scope).find(
    ({ children }) => children[0]?.kind !== "String",
  );
  const isSetConditionally =
    firstLocal &&
    firstLocal.kind !== "update" &&
    firstLocal.statement !== statement &&
    firstLocal.node.from < node.from;
  if (!outer || !firstStatement || (isSetConditionally && outer.node.from > scope.to)) {
    return undefined;
  }
  const keyword = outer.scope.kind === "Script" ? "global" : "nonlocal";
  const sharedNames = getAllBindings(node.source)
    .filter((binding) => binding.scope === scope)
    .filter((binding) => {
      const isFirst =
        getBindings(node.source, binding.node.text).find((other) => other.scope === scope) ===
        binding;
      const readsItself =
        binding.kind === "update" ||
        (binding.kind === "assignment" &&
          findReads(binding.statement, binding.node.text).length > 0);
      return (
        isFirst &&
        readsItself &&
        getBindings(node.source, binding.node.text).some((other) => other.scope === outer.scope)
      );
    })
    .map((binding) => binding.node.text);
  return {
    cause: `missing-${keyword}`,
    text: `‹${getDefinitionName(scope)}› changes ‹${name}›, so Python treats it as a new local variable that has no value yet. To use the ‹${name}› from line ${outer.node.line}, start the function with ‹${keyword} ${name}›.`,
    edits: [
      insertLineBefore(
        firstStatement,
        `${keyword} ${[...new Set([name, ...sharedNames])].join(", ")}`,
      ),
    ],
  };
}

export function diagnoseMissingSelfPrefix({ node, facts }: RuntimeFailure): Diagnosis | undefined {
  const method = getScope(node);
  const variableNames = facts.variables.map(({ code }) => code);
  const classText = findAncestor(node, "ClassDefinition")?.text ?? "";
  const attributeNames = [...classText.matchAll(/\bself\.([^\s.[(=]+) *=[^=]/g)].map(
    ([, name = ""]) => name,
  );
  const isAttribute =
    facts.nameOwners.some(({ name }) => name === "self") || attributeNames.includes(node.text);
  if (!isAttribute || !variableNames.includes("self")) {
    return undefined;
  }
  const otherUndefinedNames = attributeNames.filter(
    (name) =>
      !variableNames.includes(name) &&
      !getBindings(node.source, name).some(({ scope }) => scope === method),
  );
  const uses = [...new Set([node.text, ...otherUndefinedNames])].flatMap((name) =>
    findOccurrences(method, name),
  );
  // `minutes = minutes % 60` can mean a new local variable as well as a change to the object.
  const mayBeLocal = getBindings(node.source, node.text).some(
    ({ scope, value }) => scope === method && /^[*/%]/.test(asOperation(value)?.operator ?? ""),
  );
  const edits = uses
    .filter((use) => use.parent !== method)
    .map((use) => insertAt(node.source, use.from, "self."));
  return {
    cause: "missing-self-prefix",
    text: `‹${node.text}› belongs to the object, so inside a method it is written ‹self.${node.text}›.`,
    location: node,
    edits: mayBeLocal ? undefined : edits,
  };
}

export function diagnoseClassVariable({ node, facts }: RuntimeFailure): Diagnosis | undefined {
  const method = getScope(node);
  const owner = getScope(method);
  const binding = getBindings(node.source, node.text).find(
    ({ kind, scope }) => kind === "assignment" && scope === owner,
  );
  if (!binding || method === owner || owner.kind !== "ClassDefinition") {
    return undefined;
  }
  // Reading through `self` respects the value of a subclass or of the object.
  const isOnlyRead = !getBindings(node.source, node.text).some(({ scope }) => scope === method);
  const prefix =
    isOnlyRead && facts.nameOwners.some(({ name }) => name === "self")
      ? "self"
      : getDefinitionName(owner);
  return {
    cause: "missing-class-prefix",
    text: `‹${node.text}› on line ${binding.node.line} belongs to the class, so inside a method it is written ‹${prefix}.${node.text}›.`,
    edits: findOccurrences(method, node.text).map((use) =>
      insertAt(node.source, use.from, `${prefix}.`),
    ),
  };
}

export function diagnoseLineLeftFunction({
  node,
  statement,
}: RuntimeFailure): Diagnosis | undefined {
  const definition = getSibling(statement, -1);
  const last =
    definition?.kind === "FunctionDefinition" ? getBodyStatements(definition).at(-1) : undefined;
  if (
    !definition ||
    !last ||
    last.kind === "ReturnStatement" ||
    getLastLine(last) !== statement.line - 1 ||
    getLastLine(statement) !== statement.line
  ) {
    return undefined;
  }
  const functionName = getDefinitionName(definition);
  const isLocal = getBindings(node.source, node.text).some(({ scope }) => scope === definition);
  return isLocal && findOccurrences(statement, functionName).length === 0
    ? {
        cause: "line-left-function",
        text: `‹${node.text}› only exists inside ‹${functionName}›, and this line isn't indented, so it is outside that function. Indent it to make it part of the function.`,
        edits: [setIndent(statement, getIndent(last))],
      }
    : undefined;
}
