import type { SourceLine, TextEdit } from "./source/source-file";

/** What a rule concluded about a failure. */
export interface Diagnosis {
  /** A stable identifier of the mistake, in kebab-case. */
  cause: string;
  /** The learner's explanation. Inline code is written between ‹ and ›. */
  text: string;
  /** Edits of one file that correct the mistake. */
  edits?: TextEdit[];
  /** Other readings of a syntax error. If one compiles to different code, no fix is offered. */
  rivalEdits?: TextEdit[][];
  /** The line to change. Defaults to the first edit's line, then to the failing line. */
  location?: SourceLine;
}

/** A diagnosis with the content of the edited file, once that is known to compile. */
export interface VerifiedDiagnosis extends Diagnosis {
  fixedContent?: string;
}
