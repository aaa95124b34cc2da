/** Bounds a recording at about 32 MB. */
export const MAX_RECORDING_LENGTH = 2_000_000;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** A run-length encoded sequence of numbers that is first replayed, then extended. */
class Recording {
  isTruncated = false;
  private readonly values: number[] = [];
  private readonly repeatCounts: number[] = [];
  private index = 0;
  private usedCount = 0;

  rewind(): void {
    this.index = 0;
    this.usedCount = 0;
  }

  next(readLiveValue: () => number): number {
    if (this.usedCount === this.repeatCounts[this.index] && this.index + 1 < this.values.length) {
      this.index += 1;
      this.usedCount = 0;
    }
    const recordedValue = this.values[this.index];
    if (recordedValue !== undefined && this.usedCount < (this.repeatCounts[this.index] ?? 0)) {
      this.usedCount += 1;
      return recordedValue;
    }
    const value = readLiveValue();
    this.append(value);
    return value;
  }

  private append(value: number): void {
    if (value === this.values[this.index]) {
      this.usedCount += 1;
      this.repeatCounts[this.index] = this.usedCount;
    } else if (this.values.length < MAX_RECORDING_LENGTH) {
      this.index = this.values.push(value) - 1;
      this.repeatCounts.push(1);
      this.usedCount = 1;
    } else {
      this.isTruncated = true;
    }
  }
}

interface Answer {
  line: string | null;
  /** The hash of all output before the request, which a replay must reproduce. */
  outputHash: number;
}

export class ReplayDivergence extends Error {}

/** Everything that a run has received from outside, from which it can be executed again. */
export class Journal {
  readonly dates = new Recording();
  readonly times = new Recording();
  private readonly randomBytes = new Recording();
  private readonly answers: Answer[] = [];
  private replayedCount = 0;
  private outputHash = FNV_OFFSET_BASIS;

  isReplaying(): boolean {
    return this.replayedCount < this.answers.length;
  }

  replaceRandomBytes(bytes: Uint8Array): void {
    bytes.forEach((byte, index) => (bytes[index] = this.randomBytes.next(() => byte)));
  }

  hashOutput(bytes: Uint8Array): void {
    let hash = this.outputHash;
    for (let index = 0; index < bytes.length; index++) {
      hash = Math.imul(hash ^ (bytes[index] ?? 0), FNV_PRIME);
    }
    this.outputHash = hash;
  }

  /** Records the answer to the request at which execution ended, and starts the replay. */
  rewindWithAnswer(line: string | null): void {
    const recordings = [this.dates, this.times, this.randomBytes];
    if (recordings.some((recording) => recording.isTruncated)) {
      throw new ReplayDivergence(`A recording exceeded ${MAX_RECORDING_LENGTH} values`);
    }
    this.answers.push({ line, outputHash: this.outputHash });
    recordings.forEach((recording) => recording.rewind());
    this.replayedCount = 0;
    this.outputHash = FNV_OFFSET_BASIS;
  }

  replayAnswer(): string | null {
    const answer = this.answers[this.replayedCount];
    if (answer?.outputHash !== this.outputHash) {
      throw new ReplayDivergence(`The output before answer ${this.replayedCount} differs`);
    }
    this.replayedCount += 1;
    return answer.line;
  }
}
