import type { Diagnosis } from "@/explanations/diagnosis";
import { findBinding, getAllBindings, getBodyStatements } from "@/explanations/source/bindings";
import { getIndent, replaceRange, setIndent } from "@/explanations/source/source-file";
import type { SourceFile } from "@/explanations/source/source-file";
import {
  asCall,
  asOperation,
  containsRange,
  findAncestor,
  getDescendants,
  getNodes,
  getSibling,
  unwrapParentheses,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";

/** A timeout has no location, so a rule reports only a loop whose source shows that it cannot end. */
type LoopRule = (loop: Loop) => Diagnosis | undefined;

interface Loop {
  node: CodeNode;
  condition: CodeNode;
  body: CodeNode[];
  /** The variables that the condition reads. */
  names: string[];
  /** The statements in the loop that assign to one of `names`. */
  updates: CodeNode[];
}

const PURE_CALL = /^(print|len|str|int|float|abs|round|sleep|lower|upper|strip)$/;

function canLeave(loop: CodeNode): boolean {
  return (
    findAncestor(loop, "TryStatement") !== undefined ||
    getDescendants(loop).some(
      (node) =>
        /^(ReturnStatement|RaiseStatement|YieldStatement)$/.test(node.kind) ||
        /^(exit|quit)$/.test(asCall(node)?.name ?? "") ||
        (node.kind === "BreakStatement" &&
          findAncestor(node, "WhileStatement", "ForStatement") === loop),
    )
  );
}

function diagnoseConstantCondition({ node, condition }: Loop): Diagnosis | undefined {
  const alternative = asOperation(condition);
  if (
    alternative?.operator === "or" &&
    [alternative.left, alternative.right].every((side) => asOperation(side)?.operator === "!=") &&
    alternative.left.children[0]?.text === alternative.right.children[0]?.text
  ) {
    return {
      cause: "always-true-or",
      text: `${quoteCode(condition.text)} is always true, because a value always differs from at least one of the two. Use ‹and› instead of ‹or›.`,
      edits: [replaceRange(alternative.operatorNode, "and")],
    };
  }
  return /^(True|1)$/.test(condition.text)
    ? {
        cause: "loop-without-break",
        text: `‹while ${condition.text}› on line ${node.line} is an endless loop: it has no ‹break›, so it ran until it was stopped. Add a ‹break› for when it should end.`,
        location: node,
      }
    : undefined;
}

function diagnoseUnchangedCondition({
  node,
  condition,
  body,
  names,
  updates,
}: Loop): Diagnosis | undefined {
  const calls = getDescendants(node).flatMap((part) => asCall(part) ?? []);
  const mayChangeIndirectly =
    calls.some(
      ({ name, receiver }) => !PURE_CALL.test(name) && (!receiver || names.includes(receiver.text)),
    ) ||
    /[.[]/.test(condition.text.replace(/\d\.\d|\.(lower|upper)\(\)/g, "")) ||
    /\bdel\b/.test(node.text);
  const [name] = names;
  if (!name || updates.length > 0 || mayChangeIndirectly || !body[0]) {
    return undefined;
  }
  const subject = `The loop on line ${node.line} is endless: nothing inside it changes ‹${name}›, so ${quoteCode(condition.text)} stays true.`;
  const next = getSibling(node, 1);
  if (
    next &&
    /^(Update|Assign)Statement$/.test(next.kind) &&
    names.includes(next.children[0]?.text ?? "") &&
    (next.kind === "UpdateStatement" ||
      next.text.includes("input(") ||
      names.includes(next.children[2]?.children[0]?.text ?? ""))
  ) {
    return {
      cause: "update-outside-loop",
      text: `${subject} Line ${next.line} would, but it is outside the loop. Indent it.`,
      edits: [setIndent(next, getIndent(body[0]))],
    };
  }
  const dropped = body
    .map((statement) =>
      statement.kind === "ExpressionStatement" ? asOperation(statement.children[0]) : undefined,
    )
    .find(
      (operation) =>
        operation &&
        names.includes(operation.left.text) &&
        /^(==|[-+*/]+)$/.test(operation.operator),
    );
  if (dropped) {
    const operator = dropped.operator === "==" ? "=" : `${dropped.operator}=`;
    return {
      cause: "update-not-stored",
      text: `${subject} Line ${dropped.node.line} works out a value but doesn't store it. Use ‹${operator}›.`,
      edits: [replaceRange(dropped.operatorNode, operator)],
    };
  }
  return {
    cause: "condition-never-changes",
    text: `${subject} Update ‹${name}› inside the loop.`,
    location: node,
  };
}

function diagnoseWrongUpdate({ node, condition, body, updates }: Loop): Diagnosis | undefined {
  const test = asOperation(condition);
  const [update, ...otherUpdates] = updates;
  if (!test || !update || otherUpdates.length > 0 || update.children[0]?.text !== test.left.text) {
    return undefined;
  }
  const name = test.left.text;
  const subject = `The loop on line ${node.line} is endless.`;
  const reversedSign = /= ?([-+]) ?(?=\d+$)/.exec(update.text);
  if (
    update.kind === "AssignStatement" &&
    reversedSign &&
    update.children[2]?.kind === "UnaryExpression"
  ) {
    return {
      cause: "reversed-update-operator",
      text: `${subject} ‹=${reversedSign[1]}› sets ‹${name}› to the same number every time. You want ‹${reversedSign[1]}=›.`,
      edits: [replaceRange(update, update.text.replace(reversedSign[0], `${reversedSign[1]}= `))],
    };
  }
  const step = asOperation(update) ?? asOperation(update.children[2]);
  if (step?.left.text !== name || step.right.kind !== "Number") {
    return undefined;
  }
  const opposite = new Map([
    ["<-", "+"],
    [">+", "-"],
  ]).get(`${test.operator[0]}${step.operator}`);
  if (opposite) {
    return {
      cause: "update-wrong-direction",
      text: `${subject} Line ${update.line} moves ‹${name}› away from its limit, so ${quoteCode(condition.text)} stays true. Use ‹${opposite}› instead.`,
      edits: [
        replaceRange(step.operatorNode, step.operatorNode.text.replace(step.operator, opposite)),
      ],
    };
  }
  const skip = getDescendants(node).find(
    ({ kind, from }) => kind === "ContinueStatement" && from < update.from,
  );
  if (skip || !body.includes(update)) {
    return {
      cause: "update-skipped",
      text: `The loop on line ${node.line} is probably endless. ${skip ? `‹continue› on line ${skip.line} skips` : "An ‹if› or inner block holds"} the only line that changes ‹${name}›. Make sure that ‹${name}› changes on every turn.`,
      location: update,
    };
  }
  const start = Number(findBinding(test.left)?.value?.text);
  const stepCount =
    (Number(test.right.text) - start) / Number(`${step.operator}${step.right.text}`);
  return test.operator === "!=" &&
    stepCount > 0 &&
    (!Number.isInteger(stepCount) || step.right.text.includes("."))
    ? {
        cause: "limit-stepped-over",
        text: `${subject} ‹${name}› jumps over ${test.right.text} without ever equalling it. Test with ‹${step.operator === "+" ? "<" : ">"}› instead of ‹!=›.`,
        edits: [replaceRange(test.operatorNode, step.operator === "+" ? "<" : ">")],
      }
    : undefined;
}

const LOOP_RULES: LoopRule[] = [
  diagnoseUnchangedCondition,
  diagnoseWrongUpdate,
  diagnoseConstantCondition,
];

function describeLoop(node: CodeNode, condition: CodeNode): Loop {
  const names = getDescendants(condition)
    .filter((part) => part.kind === "VariableName" && asCall(part.parent)?.callee !== part)
    .map(({ text }) => text);
  const updates = getAllBindings(node.source).filter(
    (binding) => containsRange(node, binding.node) && names.includes(binding.node.text),
  );
  return {
    node,
    condition,
    names,
    body: getBodyStatements(node),
    updates: updates.map(({ statement }) => statement),
  };
}

export function diagnoseTimeout(sources: SourceFile[]): Diagnosis | undefined {
  const loops = sources.flatMap(getNodes).flatMap((node) => {
    const condition =
      node.kind === "WhileStatement" && !canLeave(node) ? node.children[1] : undefined;
    // A loop that waits for input on every turn does not use up the time limit.
    return condition && !node.text.includes("input(")
      ? [describeLoop(node, unwrapParentheses(condition))]
      : [];
  });
  return LOOP_RULES.flatMap((rule) => loops.flatMap((loop) => rule(loop) ?? []))[0];
}
