import { unzipSync, zipSync, type Unzipped } from "fflate";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { loadPyodide, type PyodideAPI } from "pyodide";
import { ROOT_DIRECTORY } from "../project-paths";
import { readCachedBuild } from "./build-cache";

export const PYODIDE_DIRECTORY = path.dirname(require.resolve("pyodide/package.json"));

const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, "webview/python/modules");
/** Pyodide's bridge to JavaScript, and the package that could call it. */
const EXCLUDED_PATH_PATTERN = /^(_?pyodide|ctypes)\//;

let pyodidePromise: Promise<PyodideAPI> | undefined;

async function compileModules(sources: Unzipped, filenamePrefix: string): Promise<Unzipped> {
  const compiler = await readFile(path.join(__dirname, "compile_library.py"));
  const inputs = [compiler, filenamePrefix, ...Object.entries(sources).flat()];
  const archive = await readCachedBuild(path.basename(filenamePrefix), inputs, async () => {
    const pyodide = await (pyodidePromise ??= loadPyodide());
    pyodide.FS.writeFile("/tmp/sources.zip", zipSync(sources, { level: 0 }));
    pyodide.runPython(compiler.toString());
    pyodide.globals.get("compile_archive")("/tmp/sources.zip", "/tmp/output.zip", filenamePrefix);
    return pyodide.FS.readFile("/tmp/output.zip");
  });
  return unzipSync(archive);
}

async function readRuntimeModules(): Promise<Unzipped> {
  const relativePaths = (await readdir(MODULES_DIRECTORY, { recursive: true }))
    .filter((name) => name.endsWith(".py") && !path.basename(name).startsWith("test_"))
    .sort();
  const modules: Unzipped = {};
  for (const relativePath of relativePaths) {
    const archivePath = relativePath.split(path.sep).join("/");
    modules[archivePath] = await readFile(path.join(MODULES_DIRECTORY, relativePath));
  }
  return modules;
}

/** Returns the zip archive of the standard library and the runtime's modules, as bytecode. */
export async function buildPythonLibrary(): Promise<Uint8Array> {
  const standardArchive = await readFile(path.join(PYODIDE_DIRECTORY, "python_stdlib.zip"));
  const runtimeModules = await readRuntimeModules();
  const inputs = [
    await readFile(__filename),
    standardArchive,
    ...Object.entries(runtimeModules).flat(),
  ];
  return readCachedBuild("library", inputs, async () => {
    const standardModules = unzipSync(standardArchive, {
      filter: (file) => !EXCLUDED_PATH_PATTERN.test(file.name),
    });
    return zipSync({
      ...(await compileModules(standardModules, "/lib/python3.14/")),
      ...(await compileModules(runtimeModules, "/lib/pynook/")),
    });
  });
}
