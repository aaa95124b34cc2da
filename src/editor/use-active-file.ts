import { useEffect, useMemo, useState, type RefObject } from "react";
import { shallow } from "zustand/shallow";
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

function resolveLocation(project: ProjectOutline, location: LocationRequest): FileSelection {
  const { fileName, line } = location;
  const entryFileId = project.files.find(({ isEntry }) => isEntry)?.id;
  if (fileName === undefined) {
    return { fileId: entryFileId, line };
  }
  const file = project.files.find((candidate) => candidate.fileName === fileName);
  return file === undefined ? { fileId: entryFileId } : { fileId: file.id, line };
}

/** Follows `location` and the user's choice of tab. A deleted file gives way to the entry file. */
export function useActiveFile(
  project: ProjectOutline,
  location: LocationRequest,
  editorRef: RefObject<CodeEditorHandle | null>,
): ActiveFile {
  const projects = getProjectStore(useServices());
  const [selection, selectFile] = useState(() => resolveLocation(project, location));
  const [appliedLocation, setAppliedLocation] = useState(location);
  if (!shallow(location, appliedLocation)) {
    setAppliedLocation(location);
    selectFile(resolveLocation(project, location));
  }

  const activeFile =
    project.files.find(({ id }) => id === selection.fileId) ??
    project.files.find(({ isEntry }) => isEntry);
  const fileId = activeFile?.id ?? "";
  const document = useMemo(
    () => createFileDocument(projects, project.id, fileId),
    [projects, project.id, fileId],
  );

  // A child's effects run first, so the editor has already switched to the file.
  useEffect(() => {
    // An empty file has nothing to read, so it opens with the keyboard.
    const line = document.getContent() === "" ? 1 : selection.line;
    if (line !== undefined && selection.fileId === document.id) {
      editorRef.current?.goToLine(line);
    }
  }, [selection, document, editorRef]);

  return { document, selectFile };
}
