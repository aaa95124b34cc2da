import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { version as pyodideVersion } from "pyodide";
import { ROOT_DIRECTORY } from "../project-paths";

const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, "node_modules/.cache/python-page");

/** A concurrent reader sees the old content or the new, never a part. */
export async function writeFileAtomically(
  filePath: string,
  content: Uint8Array | string,
): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}

/** Returns the result of `build`, which is called only if `inputs` differ from the last call's. */
export async function readCachedBuild(
  name: string,
  inputs: (Uint8Array | string)[],
  build: () => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const hash = createHash("sha256").update(pyodideVersion);
  inputs.forEach((input) => hash.update(input));
  const cachePath = path.join(CACHE_DIRECTORY, name, hash.digest("hex"));
  if (existsSync(cachePath)) {
    return readFile(cachePath);
  }
  const content = await build();
  await rm(path.dirname(cachePath), { recursive: true, force: true });
  await writeFileAtomically(cachePath, content);
  return content;
}
