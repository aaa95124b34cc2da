import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

const GUARD_DURATION_MS = 250;

/**
 * Covers its parent briefly after it mounts, so that the second tap of a double tap does not press
 * the control that the first tap put under the finger. A new `key` starts it again.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  // Fabric flattens a view that only has layout, and a flattened view receives no touches.
  return isActive && <View collapsable={false} style={{ position: "absolute", inset: 0 }} />;
}
