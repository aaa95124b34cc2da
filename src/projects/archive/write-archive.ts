import { toByteArray } from "base64-js";
import { strToU8, zipSync } from "fflate";
import { getEntryFile, projectDetailsSchema, type Project } from "@/projects/project";
import { createUniqueName } from "@/projects/project-name";
import { MANIFEST_FILE_NAME, MANIFEST_VERSION, type Manifest } from "./manifest";

/** Replaces what Windows forbids in a file name or Android in a file URI. */
export function toPortableName(name: string): string {
  const portableName = name
    .replace(/[\\/:*?"<>|^%#`[\]{}]|[^ -\uffff]/g, "_")
    .replace(/^[. ]+|[. ]+$/g, "");
  return portableName || "Project";
}

/** Writes one directory for each project, and a manifest beside the directories. */
export function writeArchive(projects: Project[], progress?: unknown): Uint8Array {
  const entries: Record<string, Uint8Array> = {};
  const manifest: Manifest = { version: MANIFEST_VERSION, projects: [], progress };
  const takenNames = [MANIFEST_FILE_NAME];
  for (const project of projects) {
    const directory = createUniqueName(toPortableName(project.name), takenNames);
    takenNames.push(directory);
    for (const { fileName, content } of project.files) {
      entries[`${directory}/${fileName}`] = strToU8(content);
    }
    for (const { fileName, base64 } of project.dataFiles) {
      entries[`${directory}/${fileName}`] = toByteArray(base64);
    }
    manifest.projects.push({
      directory,
      details: projectDetailsSchema.parse(project),
      entryFileName: getEntryFile(project).fileName,
      files: project.files.map(({ fileName, cursorLine }) => ({ fileName, cursorLine })),
      dataFileNames: project.dataFiles.map(({ fileName }) => fileName),
    });
  }
  entries[MANIFEST_FILE_NAME] = strToU8(JSON.stringify(manifest, null, 2));
  // Not compressed: on an engine without a JIT, deflate blocks the JavaScript thread for seconds.
  return zipSync(entries, { level: 0 });
}
