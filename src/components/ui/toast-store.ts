import { createStore } from "zustand/vanilla";

export interface Toast {
  message: string;
  tone: "info" | "success" | "error";
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if any. */
export function showToast(message: string, tone: Toast["tone"] = "info"): void {
  toastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}
