import { z } from "zod";
import type { ProgramFile } from "@/runner/python-runner";
import { getContentKey, getProjectKey } from "@/storage/keys";
import type { Storage } from "@/storage/storage";
import type { ProjectSummary } from "./project-index";
import { projectRecordSchema } from "./project-records";
import type { ProjectStore } from "./project-store";

const MAX_CONTEXT_BEFORE = 12;
const MAX_CONTEXT_AFTER = 120;

/** The first matching line of a project, split around the matched text. */
export interface ContentMatch {
  fileName: string;
  line: number;
  before: string;
  text: string;
  after: string;
}

export interface SearchResult {
  summary: ProjectSummary;
  /** Null when the name matches. */
  match: ContentMatch | null;
}

export interface ProjectSearch {
  /** Reads the code of each project that is neither open nor completely cached. Never rejects. */
  loadSources(): Promise<void>;
  /** Returns the name matches, then the content matches, each in the order of `summaries`. */
  search(summaries: ProjectSummary[], query: string): SearchResult[];
}

interface SearchableFile extends ProgramFile {
  lowerCaseContent: string;
}

function toSearchableFile({ fileName, content }: ProgramFile): SearchableFile {
  return { fileName, content, lowerCaseContent: content.toLowerCase() };
}

function findMatch(files: SearchableFile[], lowerCaseQuery: string): ContentMatch | null {
  for (const { fileName, content, lowerCaseContent } of files) {
    const offset = lowerCaseContent.indexOf(lowerCaseQuery);
    if (offset === -1) {
      continue;
    }
    // Lower-casing can change a line's length, but never the number of lines.
    const precedingLines = lowerCaseContent.slice(0, offset).split("\n");
    const line = precedingLines.length;
    const start = precedingLines[line - 1]?.length ?? 0;
    const end = start + lowerCaseQuery.length;
    const lineText = content.split("\n", line)[line - 1] ?? "";
    const before = Array.from(lineText.slice(0, start).trimStart());
    const ellipsis = before.length > MAX_CONTEXT_BEFORE ? "…" : "";
    return {
      fileName,
      line,
      before: ellipsis + before.slice(-MAX_CONTEXT_BEFORE).join(""),
      text: lineText.slice(start, end),
      after: lineText.slice(end, end + MAX_CONTEXT_AFTER),
    };
  }
  return null;
}

export function createProjectSearch(storage: Storage, projects: ProjectStore): ProjectSearch {
  // Never stale: only an open project changes, and an open project is searched in memory.
  const cachedFiles = new Map<string, SearchableFile[]>();
  const incompleteProjectIds = new Set<string>();
  const openFiles = new WeakMap<ProgramFile[], SearchableFile[]>();

  async function loadSources(): Promise<void> {
    const projectIds = projects.summaries
      .getState()
      .map(({ id }) => id)
      .filter((id) => !cachedFiles.has(id) || incompleteProjectIds.has(id))
      .filter((id) => projects.getProject(id) === null);
    const records = await storage.readMany(projectIds.map(getProjectKey), projectRecordSchema);
    const storedFiles = projectIds.flatMap((projectId, index) => {
      const record = records[index];
      const files = record?.status === "found" ? record.value.files : [];
      return files.map(({ id, fileName }) => ({ projectId, id, fileName }));
    });
    const keys = storedFiles.map(({ projectId, id }) => getContentKey(projectId, "source", id));
    const contents = await storage.readMany(keys, z.string());
    const loadedFiles = new Map<string, SearchableFile[]>();
    projectIds.forEach((projectId) => incompleteProjectIds.delete(projectId));
    for (const [index, { projectId, fileName }] of storedFiles.entries()) {
      const content = contents[index];
      if (content?.status === "found") {
        const file = toSearchableFile({ fileName, content: content.value });
        loadedFiles.set(projectId, [...(loadedFiles.get(projectId) ?? []), file]);
      } else if (content?.status === "failed") {
        incompleteProjectIds.add(projectId);
      }
    }
    loadedFiles.forEach((files, projectId) => cachedFiles.set(projectId, files));
  }

  function getFiles(projectId: string): SearchableFile[] {
    const project = projects.getProject(projectId);
    if (project === null) {
      return cachedFiles.get(projectId) ?? [];
    }
    const files = openFiles.get(project.files) ?? project.files.map(toSearchableFile);
    openFiles.set(project.files, files);
    return files;
  }

  function search(summaries: ProjectSummary[], query: string): SearchResult[] {
    const lowerCaseQuery = query.toLowerCase();
    const nameResults: SearchResult[] = [];
    const contentResults: SearchResult[] = [];
    for (const summary of summaries) {
      if (summary.name.toLowerCase().includes(lowerCaseQuery)) {
        nameResults.push({ summary, match: null });
        continue;
      }
      const match = findMatch(getFiles(summary.id), lowerCaseQuery);
      if (match !== null) {
        contentResults.push({ summary, match });
      }
    }
    return [...nameResults, ...contentResults];
  }

  return { loadSources, search };
}
