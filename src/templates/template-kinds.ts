import type { TemplateKind } from "@/content/content-types";
import type { Tint } from "@/styles/tokens";

export const KIND_APPEARANCES: Record<TemplateKind, { label: string; tint: Tint }> = {
  calculator: { label: "Calculator", tint: "green" },
  converter: { label: "Converter", tint: "blue" },
  utility: { label: "Utility", tint: "yellow" },
  game: { label: "Game", tint: "purple" },
  other: { label: "Other", tint: "cyan" },
};
