import type { Diagnosis } from "@/explanations/diagnosis";
import type { ValueSummary } from "@/explanations/failure-facts";
import { asCall, asSubscript } from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { getValue } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";

export interface KeyFailure extends RuntimeFailure {
  dictionary: CodeNode;
  keyNode: CodeNode;
  key: ValueSummary;
  keys: ValueSummary[];
  /** A clause that names the dictionary and the missing key. */
  summary: string;
}

export function createKeyRule(
  diagnose: (failure: KeyFailure) => Diagnosis | undefined,
): RuntimeRule {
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
