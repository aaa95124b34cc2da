/** Part of every key, so that a release never parses a value written in another format. */
const SCHEMA_VERSION = 1;
const PREFIX = `pynook:v${SCHEMA_VERSION}:`;
const PROJECT_PREFIX = `${PREFIX}project:`;

export const storageKeys = {
  projectIndex: `${PREFIX}index`,
  settings: `${PREFIX}settings`,
  progress: `${PREFIX}progress`,
  entitlement: `${PREFIX}entitlement`,
  runRecords: `${PREFIX}runs`,
} as const;

export type ContentKind = "source" | "data";

export type ParsedProjectKey =
  | { kind: "record"; projectId: string }
  | { kind: ContentKind; projectId: string; fileId: string };

export function getProjectKey(projectId: string): string {
  return `${PROJECT_PREFIX}${projectId}`;
}

export function getContentKey(projectId: string, kind: ContentKind, fileId: string): string {
  return `${getProjectKey(projectId)}:${kind}:${fileId}`;
}

export function getChallengeCodeKey(challengeId: string): string {
  return `${storageKeys.progress}:code:${challengeId}`;
}

/** `copyId` keeps a second damaged value of `key` from replacing the copy of the first. */
export function getRecoveryKey(key: string, copyId: string): string {
  return `pynook:recovery:${key}:${copyId}`;
}

/** Returns null for a key that belongs to no project. */
export function parseProjectKey(key: string): ParsedProjectKey | null {
  if (!key.startsWith(PROJECT_PREFIX)) {
    return null;
  }
  const [projectId = "", kind, fileId = ""] = key.slice(PROJECT_PREFIX.length).split(":");
  if (kind === undefined) {
    return { kind: "record", projectId };
  }
  return kind === "source" || kind === "data" ? { kind, projectId, fileId } : null;
}
