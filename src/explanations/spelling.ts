import { distance } from "fastest-levenshtein";

export const KEYWORDS = (
  "False None True and as assert async await break class continue def del elif else except " +
  "finally for from global if import in is lambda nonlocal not or pass raise return try while " +
  "with yield"
).split(" ");

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[_\s]/g, "");
}

function sortCharacters(word: string): string {
  return Array.from(word).sort().join("");
}

/** Edit distance without case and underscores. Swapping two neighbours counts as one edit. */
function measureTypo(word: string, candidate: string): number {
  const [first, second] = [normalizeName(word), normalizeName(candidate)];
  const editCount = distance(first, second);
  return editCount === 2 && sortCharacters(first) === sortCharacters(second) ? 0.9 : editCount;
}

function isPlausibleTypo(word: string, candidate: string, editCount: number): boolean {
  if (editCount === 0) {
    return true;
  }
  // `score1` and `score2`, or `x` and `y`, are different names, not misspellings.
  const differsInDigitsOnly = word.replace(/\d/g, "#") === candidate.replace(/\d/g, "#");
  const length = Math.max(word.length, candidate.length);
  if (differsInDigitsOnly || length < 3) {
    return false;
  }
  if (editCount <= 1) {
    const isShortSubstitution = length === 3 && word.length === candidate.length && editCount === 1;
    return !isShortSubstitution || word[0] === candidate[0];
  }
  // `min_value` and `max_value` differ in one whole word.
  if (word.replace(/min|max/gi, "") === candidate.replace(/min|max/gi, "")) {
    return false;
  }
  const hasSameInitial = word[0]?.toLowerCase() === candidate[0]?.toLowerCase();
  return hasSameInitial && editCount <= Math.min(Math.floor((length - 1) / 3), 3);
}

/** The candidates that `word` could be a misspelling of, closest first; ties keep their order. */
export function findSimilarWords(word: string, candidates: string[]): string[] {
  return [...new Set(candidates)]
    .map((candidate, index) => ({ candidate, index, editCount: measureTypo(word, candidate) }))
    .filter((item) => item.candidate !== word)
    .filter((item) => isPlausibleTypo(word, item.candidate, item.editCount))
    .sort((first, second) => first.editCount - second.editCount || first.index - second.index)
    .map((item) => item.candidate);
}

export function findSimilarWord(word: string, candidates: string[]): string | undefined {
  return findSimilarWords(word, candidates)[0];
}

export function differsOnlyInCase(first: string, second: string): boolean {
  return first !== second && first.toLowerCase() === second.toLowerCase();
}
