import type { Frame } from "./trace";
import { type ContainerValue, formatItemLabel, formatValue, type TraceValue } from "./trace-value";

type ValueChange =
  | { kind: "unchanged" }
  | { kind: "created" }
  | { kind: "changed"; previousValue: TraceValue };

export type VariableRow = { path: string; depth: number } & (
  | { kind: "value"; label: string; value: TraceValue; change: ValueChange; isExpanded: boolean }
  | { kind: "omitted"; count: number }
);

export type ValueRow = Extract<VariableRow, { kind: "value" }>;

const UNCHANGED: ValueChange = { kind: "unchanged" };

/**
 * Lists the variables of `frame`, each followed by its items if its path is in `expandedPaths`.
 * A path names the function and not the call, so a row stays expanded from call to call.
 */
export function listVariableRows(
  frame: Frame,
  stepIndex: number,
  expandedPaths: ReadonlySet<string>,
): VariableRow[] {
  return frame.variables.flatMap(({ name, value, previousValue, changeStepIndex }) => {
    const path = `${frame.fileName}/${frame.name}/${name}`;
    const change = changeStepIndex === stepIndex ? compareValues(value, previousValue) : UNCHANGED;
    return listValueRows({ path, depth: 0, label: name, value, change }, expandedPaths);
  });
}

/** Lists `root`, followed by its items if its path is in `expandedPaths`. */
export function listValueRows(
  root: Omit<ValueRow, "kind" | "isExpanded">,
  expandedPaths: ReadonlySet<string>,
): VariableRow[] {
  const { path, value, change } = root;
  if (!isExpandable(value) || !expandedPaths.has(path)) {
    return [{ ...root, kind: "value", isExpanded: false }];
  }
  const depth = root.depth + 1;
  const rows = value.items.flatMap((item, index) => {
    const label = formatItemLabel(value, index);
    const itemChange =
      change.kind === "changed"
        ? compareValues(item.value, findPreviousItem(value, index, change.previousValue))
        : UNCHANGED;
    const itemRoot = {
      path: `${path}/${index}`,
      depth,
      label,
      value: item.value,
      change: itemChange,
    };
    return listValueRows(itemRoot, expandedPaths);
  });
  const count = value.length - value.items.length;
  const omitted: VariableRow[] =
    count > 0 ? [{ kind: "omitted", path: `${path}/`, depth, count }] : [];
  return [{ ...root, kind: "value", isExpanded: true }, ...rows, ...omitted];
}

export function isExpandable(value: TraceValue): value is ContainerValue {
  return value.kind === "container" && value.items.length > 0;
}

/** Returns the row as one phrase for a screen reader. */
export function describeRow({ label, value, change }: ValueRow): string {
  const description = `${label || "item"} is ${formatValue(value)}, ${value.typeName}`;
  if (change.kind === "changed") {
    return `${description}, changed from ${formatValue(change.previousValue)}`;
  }
  return change.kind === "created" ? `${description}, new` : description;
}

function compareValues(value: TraceValue, previousValue: TraceValue | null): ValueChange {
  if (previousValue === null) {
    return { kind: "created" };
  }
  return value === previousValue ? UNCHANGED : { kind: "changed", previousValue };
}

function findPreviousItem(
  container: ContainerValue,
  index: number,
  previous: TraceValue,
): TraceValue | null {
  const item = container.items[index];
  if (previous.kind !== "container" || item === undefined) {
    return null;
  }
  if (container.form === "set") {
    return previous.items.find(({ value }) => value === item.value)?.value ?? null;
  }
  const match = item.key
    ? previous.items.find(({ key }) => key === item.key)
    : previous.items[index];
  return match?.value ?? null;
}
