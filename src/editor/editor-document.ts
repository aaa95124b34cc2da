import { createStore } from "zustand/vanilla";

/**
 * The text that a `CodeEditor` edits. The editor reads it synchronously and not through a prop,
 * because a prop arrives a render later and an outdated value would erase newer keystrokes.
 */
export interface EditorDocument {
  /** Selection and undo history are kept for each id. */
  id: string;
  getContent(): string;
  /** A call from outside the editor becomes one undo step. */
  setContent(content: string): void;
  /** `listener` must be called after each change of content. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  getCursorLine(): number;
  setCursorLine(line: number): void;
}

interface MemoryDocumentOptions {
  content: string;
  onChange: (content: string) => void;
}

/** A document that belongs to no project, such as the code of a challenge. */
export function createMemoryDocument({ content, onChange }: MemoryDocumentOptions): EditorDocument {
  const store = createStore(() => ({ content, cursorLine: 1 }));
  return {
    id: "memory",
    getContent: () => store.getState().content,
    setContent(nextContent) {
      store.setState({ content: nextContent });
      onChange(nextContent);
    },
    subscribe: store.subscribe,
    getCursorLine: () => store.getState().cursorLine,
    setCursorLine: (cursorLine) => store.setState({ cursorLine }),
  };
}
