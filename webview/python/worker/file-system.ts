import type { EmscriptenModule, FileNode } from "./emscripten";
import type { Terminal } from "./terminal";

export const PROJECT_DIRECTORY = "/project";

const LIBRARY_PATH = "/lib/python314.zip";
const READ_ONLY_DIRECTORY_MODE = 0o555;

/**
 * Replaces the whole file system, so that nothing that an earlier program created, changed or
 * left open remains. Descriptors 0 to 2 are the terminal, and 3 is `_pynook.host`'s.
 */
export function rebuildFileSystem(
  module: EmscriptenModule,
  library: Uint8Array,
  terminal: Terminal,
): void {
  const { FS } = module;
  Object.assign(FS, {
    root: null,
    streams: [],
    devices: {},
    nextInode: 1,
    currentPath: "/",
    trackingDelegate: {},
    ignorePermissions: true,
  } satisfies Partial<typeof FS>);
  FS.staticInit();

  // CPython warns at start-up unless this directory exists.
  FS.mkdirTree("/lib/python3.14/lib-dynload");
  FS.writeFile(LIBRARY_PATH, library, { canOwn: true });
  // Every run shares the library's bytes, so no operation may change them in place.
  const { node: libraryNode } = FS.lookupPath(LIBRARY_PATH);
  libraryNode.stream_ops = { ...libraryNode.stream_ops, write: undefined, msync: undefined };

  const terminalDevice = terminal.createStreamDevice("stdout");
  FS.registerDevice(FS.makedev(5, 0), terminalDevice); // /dev/tty
  const devices = [
    { path: "/dev/stdin", flags: "r", operations: terminalDevice },
    { path: "/dev/stdout", flags: "w", operations: terminalDevice },
    { path: "/dev/stderr", flags: "w", operations: terminal.createStreamDevice("stderr") },
    { path: "/dev/pynook", flags: "w", operations: terminal.createCommandDevice() },
  ] as const;
  devices.forEach(({ path, flags, operations }, index) => {
    const device = FS.makedev(7, index);
    FS.registerDevice(device, operations);
    FS.mkdev(path, device);
    FS.open(path, flags);
  });

  FS.mkdirTree(PROJECT_DIRECTORY);
  FS.chdir(PROJECT_DIRECTORY);
  // A write outside the project or /tmp fails, instead of vanishing when the run ends.
  for (const path of ["/", "/home", "/home/web_user", "/lib"]) {
    FS.chmod(path, READ_ONLY_DIRECTORY_MODE);
  }
  FS.ignorePermissions = false;
}

export function writeProjectFile(module: EmscriptenModule, name: string, bytes: Uint8Array): void {
  const path = `${PROJECT_DIRECTORY}/${name}`;
  module.FS.mkdirTree(path.slice(0, path.lastIndexOf("/")));
  module.FS.writeFile(path, bytes);
}

/** Returns every node below `directory`, by relative path. */
export function listNodes(directory: FileNode): Map<string, FileNode> {
  const nodes = new Map([["", directory]]);
  // A Map's iterator also visits the entries that are added while it runs.
  for (const [path, { contents }] of nodes) {
    if (contents !== undefined && !ArrayBuffer.isView(contents)) {
      for (const [name, node] of Object.entries(contents)) {
        nodes.set(path === "" ? name : `${path}/${name}`, node);
      }
    }
  }
  nodes.delete("");
  return nodes;
}
