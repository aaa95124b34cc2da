import { type Template, TEMPLATE_KINDS, type TemplateKind } from "@/content/content-types";
import { searchContent } from "@/content/search-content";

export type KindFilter = TemplateKind | "all";

/** Takes one template of each kind in turn, so that the first rows show the whole range. */
function interleaveKinds(templates: Template[]): Template[] {
  const groups = TEMPLATE_KINDS.map((kind) => templates.filter((item) => item.kind === kind));
  return templates.flatMap((_, index) => groups.flatMap((group) => group[index] ?? []));
}

export function filterTemplates(
  templates: Template[],
  kind: KindFilter,
  query: string,
): Template[] {
  const candidates = interleaveKinds(templates).filter(
    (template) => kind === "all" || template.kind === kind,
  );
  return searchContent(candidates, query, (template) => [
    template.title,
    template.summary,
    template.kind,
    template.description,
  ]);
}
