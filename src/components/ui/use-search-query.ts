import { useState } from "react";
import { useDebouncedCallback } from "use-debounce";

const SEARCH_DEBOUNCE_MS = 250;

interface SearchQuery {
  /** The text in the field. */
  text: string;
  /** The trimmed text, 250 ms after the last keystroke. Clearing the field applies at once. */
  query: string;
  setText: (text: string) => void;
}

export function useSearchQuery(): SearchQuery {
  const [text, setFieldText] = useState("");
  const [query, setQuery] = useState("");
  const scheduleQuery = useDebouncedCallback(setQuery, SEARCH_DEBOUNCE_MS);

  function setText(nextText: string): void {
    setFieldText(nextText);
    scheduleQuery(nextText.trim());
    if (nextText === "") {
      scheduleQuery.flush();
    }
  }

  return { text, query, setText };
}
