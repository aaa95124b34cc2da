import type { Diagnosis } from "@/explanations/diagnosis";
import {
  findDefinition,
  findMethod,
  getAllBindings,
  getParameters,
  getScope,
} from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import { appendToNode } from "@/explanations/source/syntax-tree";
import type { Call, CodeNode } from "@/explanations/source/syntax-tree";
import { describeLine, findOrigin, getGroups, getType } from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";
import { findSimilarWord } from "@/explanations/spelling";

export function diagnoseMisspelledConstructor(classDefinition: CodeNode): Diagnosis | undefined {
  const method = getAllBindings(classDefinition.source).find(
    ({ kind, scope, node }) =>
      kind === "function" &&
      scope === classDefinition &&
      (node.text === "constructor" || findSimilarWord(node.text, ["__init__"]) !== undefined) &&
      /^(_|init$|constructor$)/i.test(node.text) &&
      node.text !== "__init__",
  );
  return method && !findMethod(classDefinition, "__init__")
    ? {
        cause: "misspelled-init",
        text: `‹${method.node.text}› on line ${method.node.line} never runs. The method that sets up a new object has to be called ‹__init__›, with two underscores on each side.`,
        edits: [replaceRange(method.node, "__init__")],
      }
    : undefined;
}

export function diagnoseMissingConstructor(failure: RuntimeFailure): Diagnosis | undefined {
  const [name = ""] = getGroups(failure, /^(\w+)\(\) takes no arguments/);
  const definition = findDefinition(failure.sources, name);
  return definition?.kind === "ClassDefinition"
    ? (diagnoseMisspelledConstructor(definition) ?? {
        cause: "missing-init",
        text: `The class ‹${name}› has no ‹__init__› method, so it can't take any values. Add ‹def __init__(self, …):› indented inside the class.`,
        location: definition,
      })
    : undefined;
}

export function diagnoseClassAsInstance(
  failure: RuntimeFailure,
  call: Call,
  definition: CodeNode | undefined,
): Diagnosis | undefined {
  const { receiver } = call;
  // A library class may have class methods, so only an alias such as `pen = Turtle` is certain.
  if (
    !receiver ||
    getType(failure, receiver) !== "type" ||
    (!definition && findOrigin(failure, receiver) === receiver)
  ) {
    return undefined;
  }
  if (call.name === "__init__") {
    return {
      cause: "base-init-without-self",
      text: `When you call a method through its class, pass ‹self› first, or use ‹super().__init__(…)›.`,
      edits: [replaceRange(receiver, "super()")],
    };
  }
  const origin = findOrigin(failure, receiver);
  const constructor = definition && findMethod(getScope(definition), "__init__");
  const needsArguments =
    constructor && getParameters(constructor).filter(({ isRequired }) => isRequired).length > 1;
  const instances = failure.facts.variables.filter(({ type }) => type === origin.text);
  const instance = origin === receiver && instances.length === 1 ? instances[0]?.code : undefined;
  const edit = instance ? replaceRange(receiver, instance) : appendToNode(origin, "()");
  return {
    cause: "class-not-instantiated",
    text: `‹${origin.text}› on ${describeLine(failure, origin)} is the class itself, so there is no object to be ‹self›. ${instance ? `Call the method on your object, ‹${instance}›.` : `Make an object by calling the class: ‹${origin.text}(${needsArguments ? "…" : ""})›.`}`,
    location: origin,
    edits: instance || !needsArguments ? [edit] : undefined,
  };
}
