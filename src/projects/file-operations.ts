import type { ProgramDataFile } from "@/runner/python-runner";
import {
  FILE_TOO_LARGE_MESSAGE,
  findDeleteFileProblem,
  findFileCountProblem,
  findFileNameProblem,
  isWithinFileSize,
} from "./file-rules";
import {
  createSuccess,
  createRefusal,
  type Outcome,
  type Project,
  type SourceFile,
} from "./project";

/**
 * Synchronous changes to an open project. Each returns the changed project or a refusal, and
 * schedules a save. A change to a project or file that has been deleted is refused.
 */
export interface FileOperations {
  editFile(projectId: string, fileId: string, content: string): Outcome<Project>;
  setCursorLine(projectId: string, fileId: string, cursorLine: number): Outcome<Project>;
  /** The new file is the last of `files`. */
  addFile(projectId: string, fileName: string): Outcome<Project>;
  renameFile(projectId: string, fileId: string, fileName: string): Outcome<Project>;
  deleteFile(projectId: string, fileId: string): Outcome<Project>;
  setEntryFile(projectId: string, fileId: string): Outcome<Project>;
  /** Takes the complete set that a run left behind. */
  replaceDataFiles(projectId: string, dataFiles: ProgramDataFile[]): Outcome<Project>;
  deleteDataFile(projectId: string, fileName: string): Outcome<Project>;
}

export type ProjectChange = (project: Project) => Outcome<Project>;

interface FileOperationsOptions {
  changeProject: (projectId: string, change: ProjectChange) => Outcome<Project>;
  createId: () => string;
  getTimestamp: () => string;
}

function replaceFile(project: Project, newFile: SourceFile): SourceFile[] {
  return project.files.map((file) => (file.id === newFile.id ? newFile : file));
}

export function createFileOperations({
  changeProject,
  createId,
  getTimestamp,
}: FileOperationsOptions): FileOperations {
  function changeFile(
    projectId: string,
    fileId: string,
    change: (project: Project, file: SourceFile) => Outcome<Project>,
  ): Outcome<Project> {
    return changeProject(projectId, (project) => {
      const file = project.files.find(({ id }) => id === fileId);
      return file
        ? change(project, file)
        : createRefusal("That file is no longer in this project.");
    });
  }

  function applyEdit(
    project: Project,
    files: SourceFile[],
    problem: string | null,
  ): Outcome<Project> {
    return problem === null
      ? createSuccess({ ...project, files, updatedAt: getTimestamp() })
      : createRefusal(problem);
  }

  return {
    editFile: (projectId, fileId, content) =>
      changeFile(projectId, fileId, (project, file) => {
        if (content === file.content) {
          return createSuccess(project);
        }
        const problem = isWithinFileSize(content) ? null : FILE_TOO_LARGE_MESSAGE;
        return applyEdit(project, replaceFile(project, { ...file, content }), problem);
      }),

    setCursorLine: (projectId, fileId, cursorLine) =>
      changeFile(projectId, fileId, (project, file) =>
        cursorLine === file.cursorLine
          ? createSuccess(project)
          : createSuccess({ ...project, files: replaceFile(project, { ...file, cursorLine }) }),
      ),

    addFile: (projectId, fileName) =>
      changeProject(projectId, (project) => {
        const file = {
          id: createId(),
          fileName: fileName.trim(),
          content: "",
          isEntry: false,
          cursorLine: 1,
        };
        const problem = findFileCountProblem(project) ?? findFileNameProblem(project, fileName);
        return applyEdit(project, [...project.files, file], problem);
      }),

    renameFile: (projectId, fileId, fileName) =>
      changeFile(projectId, fileId, (project, file) => {
        const files = replaceFile(project, { ...file, fileName: fileName.trim() });
        return applyEdit(project, files, findFileNameProblem(project, fileName, fileId));
      }),

    deleteFile: (projectId, fileId) =>
      changeFile(projectId, fileId, (project) => {
        const files = project.files.filter((file) => file.id !== fileId);
        return applyEdit(project, files, findDeleteFileProblem(project, fileId));
      }),

    setEntryFile: (projectId, fileId) =>
      changeFile(projectId, fileId, (project) => {
        const files = project.files.map((file) => ({ ...file, isEntry: file.id === fileId }));
        return applyEdit(project, files, null);
      }),

    replaceDataFiles: (projectId, newFiles) =>
      changeProject(projectId, (project) => {
        const dataFiles = newFiles
          // The user may have given a source file this name while the program ran.
          .filter(({ fileName }) => !project.files.some((file) => file.fileName === fileName))
          .map(({ fileName, base64 }) => {
            const unchangedFile = project.dataFiles.find(
              (file) => file.fileName === fileName && file.base64 === base64,
            );
            return unchangedFile ?? { id: createId(), fileName, base64 };
          });
        return createSuccess({ ...project, dataFiles });
      }),

    deleteDataFile: (projectId, fileName) =>
      changeProject(projectId, (project) => {
        const dataFiles = project.dataFiles.filter((file) => file.fileName !== fileName);
        return createSuccess({ ...project, dataFiles });
      }),
  };
}
