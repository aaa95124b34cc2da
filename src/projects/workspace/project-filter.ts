import type { ProjectSummary } from "@/projects/project-index";

export const PROJECT_FILTERS = [
  { value: "all", label: "All" },
  { value: "template", label: "From template" },
  { value: "lesson", label: "From lesson" },
  { value: "favourites", label: "Favourites" },
] as const;

export type ProjectFilter = (typeof PROJECT_FILTERS)[number]["value"];

export function matchesFilter(summary: ProjectSummary, filter: ProjectFilter): boolean {
  return filter === "favourites"
    ? summary.favourite
    : filter === "all" || filter === summary.origin;
}
