import type { Challenge } from "@/content/content-types";
import type { Completion } from "./course";

export const DIFFICULTY_LABELS: Record<Challenge["difficulty"], string> = {
  easy: "Easy",
  medium: "Medium",
  hard: "Hard",
};

export function formatCompletion({ completedCount, itemCount }: Completion): string {
  return `${completedCount} of ${itemCount}`;
}
