import { useMemo, useState, type ReactNode } from "react";
import { FlatList } from "react-native";
import { ChipRow } from "@/components/ui/chip-row";
import { LoadingState } from "@/components/ui/loading-state";
import { NoMatches } from "@/components/ui/no-matches";
import { SearchField } from "@/components/ui/search-field";
import { useSearchQuery } from "@/components/ui/use-search-query";
import type { ProjectSummary } from "@/projects/project-index";
import { spacing } from "@/styles/tokens";
import { formatEditTime } from "./format-edit-time";
import { matchesFilter, PROJECT_FILTERS, type ProjectFilter } from "./project-filter";
import { ProjectRow } from "./project-row";
import { useCurrentTime } from "./use-current-time";
import { useSearchResults } from "./use-search-results";

const LIST_CONTENT_STYLE = { paddingBottom: spacing[16] };

/** The search field, the filter chips and the rows that pass both. */
export function ProjectList({ summaries }: { summaries: ProjectSummary[] }): ReactNode {
  const { text, query, setText } = useSearchQuery();
  const [filter, setFilter] = useState<ProjectFilter>("all");
  const nowMs = useCurrentTime();
  const filteredSummaries = useMemo(
    () => summaries.filter((summary) => matchesFilter(summary, filter)),
    [summaries, filter],
  );
  const { results, isPartial } = useSearchResults(filteredSummaries, query, text !== "");

  function clearFilter(): void {
    setText("");
    setFilter("all");
  }

  return (
    <>
      <SearchField label="Search names and code" value={text} onChangeText={setText} />
      <ChipRow
        label="Filter projects"
        options={PROJECT_FILTERS}
        selectedValue={filter}
        onSelect={setFilter}
      />
      {results.length === 0 && isPartial && <LoadingState label="Searching your code…" />}
      {results.length === 0 && !isPartial && <NoMatches onClear={clearFilter} />}
      {results.length > 0 && (
        <FlatList
          // A new search starts at the top, and renders one screen of rows before the rest.
          key={`${filter}:${query}`}
          data={results}
          keyExtractor={({ summary }) => summary.id}
          renderItem={({ item }) => (
            <ProjectRow {...item} editTime={formatEditTime(item.summary.updatedAt, nowMs)} />
          )}
          windowSize={7}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      )}
    </>
  );
}
