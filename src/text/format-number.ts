/** Groups thousands: "10,000". */
export function formatNumber(value: number): string {
  return value.toLocaleString("en-GB");
}

/** For a noun whose plural adds "s": "1 file", "2 files". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
