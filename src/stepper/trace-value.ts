import type { ValueEntry, ValueForm } from "./trace-line";

/** A Python value at one moment. Values that look the same are the same object. */
export type TraceValue = ScalarValue | ContainerValue;

interface ScalarValue {
  kind: "scalar";
  typeName: string;
  text: string;
}

export interface ContainerValue {
  kind: "container";
  typeName: string;
  form: ValueForm;
  /** The real number of items, of which `items` may hold only the first. */
  length: number;
  items: ValueItem[];
}

interface ValueItem {
  /** Null in a list, tuple or set. */
  key: TraceValue | null;
  value: TraceValue;
}

export const UNKNOWN_VALUE: TraceValue = { kind: "scalar", typeName: "", text: "…" };

const PREVIEW_LENGTH = 48;
const BRACKETS: Record<ValueForm, [string, string]> = {
  list: ["[", "]"],
  tuple: ["(", ")"],
  set: ["{", "}"],
  dict: ["{", "}"],
  object: ["(", ")"],
};

/** Resolves the child ids of `entry` in `earlierValues`, so the result cannot be cyclic. */
export function createValue(entry: ValueEntry, earlierValues: TraceValue[]): TraceValue {
  if (entry.length === 2) {
    return { kind: "scalar", typeName: entry[0], text: entry[1] };
  }
  const [typeName, form, length, childIds] = entry;
  const hasKeys = form === "dict" || form === "object";
  const children = childIds.map((childId) => earlierValues[childId] ?? UNKNOWN_VALUE);
  const items: ValueItem[] = [];
  for (const [index, value] of children.entries()) {
    if (!hasKeys || index % 2 === 1) {
      items.push({ key: hasKeys ? (children[index - 1] ?? null) : null, value });
    }
  }
  return { kind: "container", typeName, form, length, items };
}

/** Formats `value` like `repr`. A container is cut short after about `maxLength` characters. */
export function formatValue(value: TraceValue, maxLength = PREVIEW_LENGTH): string {
  if (value.kind === "scalar") {
    return value.text;
  }
  const { typeName, form, length, items } = value;
  if (form === "set" && length === 0) {
    return `${typeName}()`;
  }
  const prefix = form === "object" ? typeName : "";
  const parts: string[] = [];
  let remainingLength = maxLength - prefix.length - 2;
  for (const item of items) {
    if (remainingLength <= 0) {
      break;
    }
    const part = formatItem(value, item, remainingLength);
    parts.push(part);
    remainingLength -= part.length + 2;
  }
  const isSingleTuple = form === "tuple" && length === 1 && parts.length === 1;
  const content = (parts.length < length ? [...parts, "…"] : parts).join(", ");
  const [open, close] = BRACKETS[form];
  return `${prefix}${open}${content}${isSingleTuple ? "," : ""}${close}`;
}

/** Returns the label of an item: an attribute name, a key or an index. Set items have none. */
export function formatItemLabel(container: ContainerValue, index: number): string {
  const key = container.items[index]?.key;
  if (key) {
    return formatKey(container, key, PREVIEW_LENGTH);
  }
  return container.form === "set" ? "" : `[${index}]`;
}

function formatItem(container: ContainerValue, item: ValueItem, maxLength: number): string {
  if (item.key === null) {
    return formatNestedValue(item.value, maxLength);
  }
  const separator = container.form === "object" ? "=" : ": ";
  const key = formatKey(container, item.key, maxLength);
  return key + separator + formatNestedValue(item.value, maxLength - key.length);
}

function formatKey(container: ContainerValue, key: TraceValue, maxLength: number): string {
  // An attribute name arrives as the `repr` of a string.
  return container.form === "object"
    ? formatValue(key).slice(1, -1)
    : formatNestedValue(key, maxLength);
}

function formatNestedValue(value: TraceValue, maxLength: number): string {
  const characters = Array.from(formatValue(value, maxLength));
  const isCut = value.kind === "scalar" && characters.length > PREVIEW_LENGTH;
  return (isCut ? [...characters.slice(0, PREVIEW_LENGTH), "…"] : characters).join("");
}
