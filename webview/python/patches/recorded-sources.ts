import type { Journal } from "../worker/journal";

const readRealDate = Date.now.bind(Date);
const fillRealRandom = crypto.getRandomValues.bind(crypto);

/** The unrecorded `performance.now`, for the worker's own timing. */
export const readRealTime = performance.now.bind(performance);

let activeJournal: Journal | null = null;

/** While `journal` is not null, it supplies every clock reading and random byte. */
export function setActiveJournal(journal: Journal | null): void {
  activeJournal = journal;
}

/** These three globals are the only sources of nondeterminism that the interpreter can reach. */
export function installRecordedSources(): void {
  Date.now = () => activeJournal?.dates.next(readRealDate) ?? readRealDate();
  performance.now = () => activeJournal?.times.next(readRealTime) ?? readRealTime();
  crypto.getRandomValues = (view) => {
    fillRealRandom(view);
    const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
    activeJournal?.replaceRandomBytes(bytes);
    return view;
  };
}
