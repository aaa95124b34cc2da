import { EditorState, StateField, type Extension, type Transaction } from "@codemirror/state";
import { sendMessage } from "./send-message";

const encoder = new TextEncoder();

function countBytes(text: string): number {
  return encoder.encode(text).length;
}

/** Encodes only the changed ranges, so the cost of a keystroke does not grow with the file. */
function countAddedBytes({ changes, startState, newDoc }: Transaction): number {
  let byteCount = 0;
  changes.iterChangedRanges((from, to, newFrom, newTo) => {
    byteCount += countBytes(newDoc.sliceString(newFrom, newTo));
    byteCount -= countBytes(startState.sliceDoc(from, to));
  });
  return byteCount;
}

const byteCountField = StateField.define<number>({
  create: (state) => countBytes(state.doc.toString()),
  update: (byteCount, transaction) => byteCount + countAddedBytes(transaction),
});

/** Refuses an edit that would pass `maxBytes` of UTF-8 before it reaches the text or the history. */
export function createSizeLimit(maxBytes: number): Extension {
  const filter = EditorState.transactionFilter.of((transaction) => {
    const addedBytes = countAddedBytes(transaction);
    if (addedBytes <= 0 || transaction.startState.field(byteCountField) + addedBytes <= maxBytes) {
      return transaction;
    }
    sendMessage({ type: "sizeLimitReached" });
    return [];
  });
  return [byteCountField, filter];
}
