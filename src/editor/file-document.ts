import { showToast } from "@/components/ui/toast-store";
import type { SourceFile } from "@/projects/project";
import type { ProjectStore } from "@/projects/project-store";
import type { EditorDocument } from "./editor-document";

/** A project's file as a document. After the file is deleted it is empty and ignores edits. */
export function createFileDocument(
  projects: ProjectStore,
  projectId: string,
  fileId: string,
): EditorDocument {
  function findFile(): SourceFile | undefined {
    return projects.getProject(projectId)?.files.find(({ id }) => id === fileId);
  }
  return {
    id: fileId,
    getContent: () => findFile()?.content ?? "",
    setContent(content) {
      const outcome = projects.editFile(projectId, fileId, content);
      if (!outcome.isOk && findFile() !== undefined) {
        showToast(outcome.message, "error");
      }
    },
    subscribe: projects.getOpenState(projectId).subscribe,
    getCursorLine: () => findFile()?.cursorLine ?? 1,
    setCursorLine: (line) => projects.setCursorLine(projectId, fileId, line),
  };
}
