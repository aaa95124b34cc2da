import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import { asAttribute, findCallOf, getNodes } from "@/explanations/source/syntax-tree";
import type { Call, CodeNode } from "@/explanations/source/syntax-tree";
import { getGroups } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";

export interface AttributeFailure extends RuntimeFailure {
  owner: CodeNode;
  property: CodeNode;
  /** The owner's class, or its own name when it is a module or a class. */
  ownerType: string;
  ownerKind: "module" | "class" | "object";
  /** The call of the missing attribute, if it is called. */
  call: Call | undefined;
}

export function createAttributeRule(
  diagnose: (failure: AttributeFailure) => Diagnosis | undefined,
): RuntimeRule {
  return (failure) => {
    const attribute = asAttribute(failure.node);
    const [prefix, ownerType] = getGroups(
      failure,
      /^(module |type object )?'(.+?)' (?:object )?has no attribute/,
    );
    const ownerKind =
      new Map<string | undefined, "module" | "class">([
        ["module ", "module"],
        ["type object ", "class"],
      ]).get(prefix) ?? "object";
    return attribute && ownerType
      ? diagnose({ ...failure, ...attribute, ownerType, ownerKind, call: findCallOf(failure.node) })
      : undefined;
  };
}

/** Renames the missing attribute wherever the file uses it on the same owner. */
export function renameAttribute({ node, property }: AttributeFailure, name: string): TextEdit[] {
  const others = getNodes(node.source).flatMap((other) =>
    other !== node && other.text === node.text ? (asAttribute(other)?.property ?? []) : [],
  );
  return [property, ...others].map((use) => replaceRange(use, name));
}
