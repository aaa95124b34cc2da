import { readFileSync } from "node:fs";
import path from "node:path";
import type { Content } from "@/content/content-types";
import { GENERATED_DIRECTORY } from "../scripts/project-paths";

export const content: Content = JSON.parse(
  readFileSync(path.join(GENERATED_DIRECTORY, "content.json"), "utf8"),
);
