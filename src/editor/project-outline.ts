import type { SourceFile } from "@/projects/project";

export type FileOutline = Pick<SourceFile, "id" | "fileName" | "isEntry">;

/** What the Editor draws of a project. It excludes everything that a keystroke changes. */
export interface ProjectOutline {
  id: string;
  name: string;
  files: FileOutline[];
}

function isSameFile(left: FileOutline, right: FileOutline | undefined): boolean {
  return (
    left.id === right?.id && left.fileName === right.fileName && left.isEntry === right.isEntry
  );
}

export function isSameOutline(left: ProjectOutline, right: ProjectOutline): boolean {
  return (
    left.id === right.id &&
    left.name === right.name &&
    left.files.length === right.files.length &&
    left.files.every((file, index) => isSameFile(file, right.files[index]))
  );
}
