import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "./camera";

/** Returns the size of the view that receives the returned `onLayout` handler, or null at first. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }
  return [size, handleLayout];
}
