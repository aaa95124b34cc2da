import type { ReactNode } from "react";
import { createStore } from "zustand/vanilla";

export interface SheetRequest {
  title: string;
  /**
   * Rendered once, at the root, inside the sheet's padded scroll view. Content that changes must
   * read a store, and it has no route context: navigate with `router`.
   */
  content: ReactNode;
  /** The content focuses a field of its own, so an open keyboard stays open. */
  hasTextField?: boolean;
  /** Called once, when the sheet is closed or replaced for any reason. */
  onClose?: () => void;
}

interface SheetState {
  /** Remains set while the sheet animates out. */
  sheet: SheetRequest | null;
  sheetId: number;
  isOpen: boolean;
}

export const sheetStore = createStore<SheetState>(() => ({
  sheet: null,
  sheetId: 0,
  isOpen: false,
}));

/** One sheet is open at a time, so this replaces the current one. */
export function openSheet(sheet: SheetRequest): void {
  closeSheet();
  sheetStore.setState(({ sheetId }) => ({ sheet, sheetId: sheetId + 1, isOpen: true }));
}

export function closeSheet(): void {
  const { sheet, isOpen } = sheetStore.getState();
  if (isOpen) {
    sheetStore.setState({ isOpen: false });
    sheet?.onClose?.();
  }
}

/** Unmounts the sheet `sheetId` after it has left the screen, unless another has replaced it. */
export function removeSheet(sheetId: number): void {
  if (sheetStore.getState().sheetId === sheetId) {
    closeSheet();
  }
  // `onClose` may have opened the next sheet.
  sheetStore.setState((state) => (state.sheetId === sheetId ? { sheet: null } : state));
}

export function setSheetTitle(title: string): void {
  sheetStore.setState(({ sheet }) => ({ sheet: sheet && { ...sheet, title } }));
}
