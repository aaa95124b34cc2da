import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

const manifestSchema = z.object({
  name: z.string(),
  version: z.string(),
  license: z.string().optional(),
  author: z.union([z.string(), z.object({ name: z.string() })]).optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
  devDependencies: z.record(z.string(), z.string()).default({}),
});

export interface InstalledPackage extends z.infer<typeof manifestSchema> {
  directory: string;
}

/** Development dependencies that esbuild bundles into the editor page. */
const EDITOR_PACKAGE_PATTERN = /^@(codemirror|replit)\//;

/** Dependencies of shipped packages that run only on the build machine. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)|babel-(plugin|preset)|^metro-(?!runtime$)|^(@types|@testing-library)\//,
  /^@expo\/(cli|config|config-plugins|config-types|env|fingerprint|image-utils|metro|plist)$/,
  /^@expo\/(local-build-cache-provider|metro-config|prebuild-config|schema-utils)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@sentry\/cli|commander|expo-modules-autolinking|hermes-compiler|tinyglobby|yargs)$/,
];

function readPackage(directory: string): InstalledPackage {
  const json = readFileSync(path.join(directory, "package.json"), "utf8");
  return { ...manifestSchema.parse(JSON.parse(json)), directory };
}

/** Searches as Node does. `require.resolve` refuses a package.json that `exports` omits. */
export function findPackage(name: string, fromDirectory: string): InstalledPackage {
  const directory = path.join(fromDirectory, "node_modules", name);
  if (existsSync(directory)) {
    return readPackage(directory);
  }
  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory) {
    throw new Error(`Package ${name} is not installed; run npm ci`);
  }
  return findPackage(name, parentDirectory);
}

/** Returns the app's dependencies and theirs, without build tools, once for each version. */
export function listShippedPackages(rootDirectory: string): InstalledPackage[] {
  const packagesById = new Map<string, InstalledPackage>();

  function visitPackages(names: string[], fromDirectory: string): void {
    for (const name of names) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) {
        continue;
      }
      const installedPackage = findPackage(name, fromDirectory);
      const id = `${installedPackage.name}@${installedPackage.version}`;
      if (!packagesById.has(id)) {
        packagesById.set(id, installedPackage);
        visitPackages(Object.keys(installedPackage.dependencies), installedPackage.directory);
      }
    }
  }

  const { dependencies, devDependencies } = readPackage(rootDirectory);
  const editorPackages = Object.keys(devDependencies).filter((name) =>
    EDITOR_PACKAGE_PATTERN.test(name),
  );
  visitPackages([...Object.keys(dependencies), ...editorPackages], rootDirectory);
  return [...packagesById.values()];
}
