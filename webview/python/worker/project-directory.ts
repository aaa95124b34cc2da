import { fromByteArray, toByteArray } from "base64-js";
import { MAX_DATA_FILE_BYTES } from "@/runner/data-file-limits";
import type { DataFilesEvent, RunRequest } from "@/runner/page-protocol";
import { areBytesEqual, selectDataFiles, type ObservedFile } from "./data-file-selection";
import type { EmscriptenModule, FileNode } from "./emscripten";
import { listNodes, PROJECT_DIRECTORY, writeProjectFile } from "./file-system";

function copyContent({ contents, usedBytes }: FileNode): Uint8Array | null {
  const length = Math.min(usedBytes, MAX_DATA_FILE_BYTES + 1);
  return ArrayBuffer.isView(contents) ? new Uint8Array(contents.subarray(0, length)) : null;
}

/** Writes a run's files, and reports how the program changes them. */
export class ProjectDirectory {
  hasUnreportedChanges = false;
  private readonly sourceFiles: Map<string, Uint8Array>;
  private readonly initialDataFiles: Map<string, Uint8Array>;
  private reportedFiles: Map<string, Uint8Array>;
  private reportedWarnings: string[] = [];
  private readonly closedContents = new WeakMap<FileNode, Uint8Array | null>();
  /** Files whose content was discarded by the `open` that is still in effect. */
  private readonly truncatedNodes = new WeakSet<FileNode>();
  private abandonedNodes: FileNode[] = [];

  constructor(
    private readonly module: EmscriptenModule,
    request: RunRequest,
    private readonly onChange: () => void,
  ) {
    const encoder = new TextEncoder();
    this.sourceFiles = new Map(
      request.files.map((file) => [file.fileName, encoder.encode(file.content)]),
    );
    this.initialDataFiles = new Map(
      request.dataFiles.map((file) => [file.fileName, toByteArray(file.base64)]),
    );
    this.reportedFiles = this.initialDataFiles;
  }

  /** Fills the empty project directory with the run's initial files, and starts watching it. */
  populate(): void {
    const { FS, MEMFS } = this.module;
    for (const [fileName, bytes] of new Map([...this.initialDataFiles, ...this.sourceFiles])) {
      writeProjectFile(this.module, fileName, bytes);
      this.closedContents.set(FS.lookupPath(`${PROJECT_DIRECTORY}/${fileName}`).node, bytes);
    }
    const recordChange = (): void => {
      this.hasUnreportedChanges = true;
      this.onChange();
    };
    FS.trackingDelegate = { onMovePath: recordChange, onDeletePath: recordChange };
    MEMFS.ops_table.file.stream.open = (stream) => {
      if (stream.isWrite) {
        this.handleOpen(stream.node);
        recordChange();
      }
    };
    MEMFS.ops_table.file.stream.close = (stream) => {
      if (stream.isWrite) {
        // The descriptor table still holds the stream while it closes.
        FS.streams = FS.streams.map((other) => (other === stream ? null : other));
        this.handleClose(stream.node);
        recordChange();
      }
    };
  }

  /** Treats the files that are being overwritten as never closed, so their old content is kept. */
  abandonOverwrites(): void {
    const openNodes = [...this.listNodesOpenForWriting()];
    this.abandonedNodes = openNodes.filter((node) => this.truncatedNodes.has(node));
  }

  stopWatching(): void {
    const fileOperations = this.module.MEMFS.ops_table.file.stream;
    fileOperations.open = undefined;
    fileOperations.close = undefined;
  }

  /** Returns the changes since the previous call, or null if there are none. */
  takeChanges(): DataFilesEvent | null {
    this.hasUnreportedChanges = false;
    const previousFiles = this.reportedFiles;
    const { keptFiles, warnings } = selectDataFiles(
      this.observeFiles(),
      this.sourceFiles,
      previousFiles,
    );
    const changedFiles = [...keptFiles]
      .filter(([fileName, bytes]) => !areBytesEqual(previousFiles.get(fileName), bytes))
      .map(([fileName, bytes]) => ({ fileName, base64: fromByteArray(bytes) }));
    const hasChanges =
      changedFiles.length > 0 ||
      keptFiles.size !== previousFiles.size ||
      warnings.join() !== this.reportedWarnings.join();
    this.reportedFiles = keptFiles;
    this.reportedWarnings = warnings;
    const fileNames = [...keptFiles.keys()];
    return hasChanges ? { type: "dataFiles", fileNames, changedFiles, warnings } : null;
  }

  private listNodesOpenForWriting(): Set<FileNode> {
    const openNodes = this.module.FS.streams.flatMap((stream) =>
      stream?.isWrite ? stream.node : [],
    );
    return new Set([...openNodes, ...this.abandonedNodes]);
  }

  private handleOpen(node: FileNode): void {
    if (node.usedBytes < (this.closedContents.get(node)?.length ?? 0)) {
      this.truncatedNodes.add(node);
    }
  }

  private handleClose(node: FileNode): void {
    if (!this.listNodesOpenForWriting().has(node)) {
      this.truncatedNodes.delete(node);
      this.closedContents.set(node, copyContent(node));
    }
  }

  private observeFiles(): Map<string, ObservedFile> {
    const { root } = this.module.FS;
    const openNodes = this.listNodesOpenForWriting();
    const prefix = `${PROJECT_DIRECTORY.slice(1)}/`;
    const files = new Map<string, ObservedFile>();
    for (const [path, node] of root === null ? [] : listNodes(root)) {
      if (!path.startsWith(prefix) || !ArrayBuffer.isView(node.contents)) {
        continue;
      }
      const isOpenForWriting = openNodes.has(node);
      // os.truncate and os.mknod change a file without opening it.
      if (!isOpenForWriting && this.closedContents.get(node)?.length !== node.usedBytes) {
        this.closedContents.set(node, copyContent(node));
      }
      const closedContent = this.closedContents.get(node) ?? null;
      files.set(path.slice(prefix.length), { closedContent, isOpenForWriting });
    }
    return files;
  }
}
