import { showToast } from "@/components/ui/toast-store";
import type { Outcome } from "./project";

/** Returns the value, or shows the refusal in a toast and returns null. */
export function unwrapOutcome<Value>(outcome: Outcome<Value>): Value | null {
  if (outcome.isOk) {
    return outcome.value;
  }
  showToast(outcome.message, "error");
  return null;
}
