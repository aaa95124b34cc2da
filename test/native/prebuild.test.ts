import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import packageLock from "../../package-lock.json";
import { runExpo } from "../../scripts/expo-cli";
import { ROOT_DIRECTORY } from "../../scripts/project-paths";

// Prebuild rewrites package.json, so it runs in a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), "pynook-prebuild-"));
const APP_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const INSTALL_TIME_PERMISSIONS = ["ACCESS_NETWORK_STATE", "INTERNET", "VIBRATE"];

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

function listPermissions(manifest: string) {
  const elements = manifest.match(/<uses-permission[^>]*>/g) ?? [];
  return elements.map((element) => ({
    name: /permission\.(\w+)/.exec(element)?.[1],
    isBlocked: element.includes('tools:node="remove"'),
  }));
}

function listBlockedPermissions() {
  const permissions = listPermissions(readProjectFile(APP_MANIFEST));
  return permissions.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);
}

beforeAll(async () => {
  for (const name of ["app.config.ts", "package.json", "assets", "plugins"]) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  await runExpo({ arguments: ["prebuild", "--no-install"], projectDirectory, isQuiet: true });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test("Android's storage limit is raised", () => {
  expect(readProjectFile("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=512");
});

test("iOS backs up the projects", () => {
  expect(readProjectFile("ios/Pynook/Info.plist")).toMatch(
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
  );
});

test("the storage and overlay permissions are blocked", () => {
  expect(listBlockedPermissions()).toEqual(
    expect.arrayContaining([
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]),
  );
});

test("neither the app nor a library requests an Android runtime permission", () => {
  const libraryManifests = Object.keys(packageLock.packages)
    .map((packagePath) => path.join(packagePath, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(path.join(projectDirectory, manifestPath)));
  const acceptedNames = [...INSTALL_TIME_PERMISSIONS, ...listBlockedPermissions()];

  const permissions = [APP_MANIFEST, ...libraryManifests]
    .map(readProjectFile)
    .flatMap(listPermissions);

  expect(permissions.filter(({ name }) => !acceptedNames.includes(name))).toEqual([]);
});

test("iOS requests no permission in a release build", () => {
  const usageKeys = readProjectFile("ios/Pynook/Info.plist").match(/NS\w+UsageDescription/g);

  // The dev client finds Metro with this key, and its build phase removes the key from a release.
  expect(usageKeys).toEqual(["NSLocalNetworkUsageDescription"]);
  expect(readProjectFile("ios/Pynook.xcodeproj/project.pbxproj")).toContain(
    "Strip Local Network Keys for Release",
  );
});
