export interface SourceLocation {
  fileName: string;
  /** Starts at 1. */
  line: number;
}
