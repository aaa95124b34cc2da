import type { LucideIcon } from "lucide-react-native";
import type { Content } from "./content-types";

// These modules are required on first use, so that launching the app does not evaluate them. The
// content build has validated both.

export function getContent(): Content {
  return require("@generated/content.json");
}

export function getContentIcon(name: string): LucideIcon {
  return require("@generated/content-icons").contentIcons[name];
}
