/** Counted in code points, so that truncation never splits a surrogate pair. */
const MAX_PROJECT_NAME_LENGTH = 60;
const FALLBACK_PROJECT_NAME = "Untitled";

function truncateName(name: string, maxLength: number): string {
  return Array.from(name).slice(0, maxLength).join("").trimEnd();
}

/** Returns a sentence for the user, or null for a valid name. A name that is taken is valid. */
export function findProjectNameProblem(name: string): string | null {
  const length = Array.from(name.trim()).length;
  if (length === 0) {
    return "Give your project a name.";
  }
  if (length > MAX_PROJECT_NAME_LENGTH) {
    return `A name can have up to ${MAX_PROJECT_NAME_LENGTH} characters. This one has ${length}.`;
  }
  return null;
}

/** Trims and truncates `name`, and appends " (2)", " (3)"… while it is taken, ignoring case. */
export function createUniqueName(name: string, takenNames: string[]): string {
  const lowerCaseNames = new Set(takenNames.map((takenName) => takenName.toLowerCase()));
  const baseName = name.trim() || FALLBACK_PROJECT_NAME;
  let candidate = truncateName(baseName, MAX_PROJECT_NAME_LENGTH);
  for (let copyNumber = 2; lowerCaseNames.has(candidate.toLowerCase()); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateName(baseName, MAX_PROJECT_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
