import { useEffect, useMemo, useState, type RefObject } from "react";
import { getProjectStore } from "@/projects/project-store";
import { useServices } from "@/services/services-context";
import type { CodeEditorHandle } from "./code-editor";
import type { EditorDocument } from "./editor-document";
import { createFileDocument } from "./file-document";
import type { ProjectOutline } from "./project-outline";

export interface LocationRequest {
  /** Defaults to the entry file. */
  fileName?: string;
  line?: number;
  /** A new value repeats the request for the same file and line. */
  requestId?: string;
}

interface FileSelection {
  fileId?: string;
  /** Moves the cursor and focuses the editor. */
  line?: number;
}

interface ActiveFile {
  /** Its `id` is the file's. */
  document: EditorDocument;
  selectFile(selection: FileSelection): void;
}

/** Follows `location` and the user's choice of tab. A deleted file gives way to the entry file. */
export function useActiveFile(
  project: ProjectOutline,
  location: LocationRequest,
  editorRef: RefObject<CodeEditorHandle | null>,
): ActiveFile {
  const projects = getProjectStore(useServices());
  const projectId = project.id;
  const [selection, selectFile] = useState<FileSelection>({});
  const activeFile =
    project.files.find(({ id }) => id === selection.fileId) ??
    project.files.find(({ isEntry }) => isEntry);
  const fileId = activeFile?.id ?? "";
  const document = useMemo(
    () => createFileDocument(projects, projectId, fileId),
    [projects, projectId, fileId],
  );

  const { fileName, line, requestId } = location;
  useEffect(() => {
    const file = projects
      .getProject(projectId)
      ?.files.find((candidate) =>
        fileName === undefined ? candidate.isEntry : candidate.fileName === fileName,
      );
    if (file !== undefined) {
      // An empty file has nothing to read, so it opens with the keyboard.
      selectFile({ fileId: file.id, line: file.content === "" ? 1 : line });
    }
  }, [projects, projectId, fileName, line, requestId]);

  // A child's effects run first, so the editor has already switched to the file.
  useEffect(() => {
    if (selection.line !== undefined) {
      editorRef.current?.goToLine(selection.line);
    }
  }, [selection, editorRef]);

  return { document, selectFile };
}
