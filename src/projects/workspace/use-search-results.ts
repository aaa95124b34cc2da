import { useIsFocused } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import type { ProjectSummary } from "@/projects/project-index";
import { createProjectSearch, type SearchResult } from "@/projects/project-search";
import { getProjectStore } from "@/projects/project-store";
import { memoizeByServices } from "@/services/memoize-by-services";
import { useServices } from "@/services/services-context";
import { getStorage } from "@/storage/storage";

const getProjectSearch = memoizeByServices((services) =>
  createProjectSearch(getStorage(services), getProjectStore(services)),
);

interface SearchResults {
  results: SearchResult[];
  /** True while only names have been searched, because the code is still being read. */
  isPartial: boolean;
}

/** Reading starts with `hasText`, at the first keystroke, so it overlaps the debounce of `query`. */
export function useSearchResults(
  summaries: ProjectSummary[],
  query: string,
  hasText: boolean,
): SearchResults {
  const projectSearch = getProjectSearch(useServices());
  const isFocused = useIsFocused();
  const [loadCount, setLoadCount] = useState(0);

  // An edit does not always change `summaries`, so each return from the Editor searches again.
  useEffect(() => {
    if (hasText && isFocused) {
      void projectSearch.loadSources().then(() => setLoadCount((count) => count + 1));
    }
  }, [projectSearch, hasText, isFocused]);

  return useMemo(
    () => ({
      results: projectSearch.search(summaries, query),
      isPartial: query !== "" && loadCount === 0,
    }),
    [projectSearch, summaries, query, loadCount],
  );
}
