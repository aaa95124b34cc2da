/** Returns the prefix up to and including the last "/", or "" for a file at the root. */
export function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf("/") + 1);
}

export function getBaseName(path: string): string {
  return path.slice(getDirectory(path).length);
}
