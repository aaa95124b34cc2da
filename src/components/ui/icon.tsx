import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { colors, sizes } from "@/styles/tokens";

interface IconProps {
  icon: LucideIcon;
  color?: string;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon; the control or text beside it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  color = colors.muted,
  size = sizes.icon,
  isFilled = false,
}: IconProps): ReactNode {
  return (
    <Glyph
      aria-hidden
      color={color}
      fill={isFilled ? color : "none"}
      size={size}
      strokeWidth={sizes.iconStroke}
      style={{ flexShrink: 0 }}
    />
  );
}
