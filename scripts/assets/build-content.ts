import { writeFile } from "node:fs/promises";
import path from "node:path";
import type { Content } from "@/content/content-types";
import { CONTENT_DIRECTORY, readContent } from "../content/read-content";
import { GENERATED_DIRECTORY } from "../project-paths";

/** Metro bundles static imports only, so each icon that the content names needs its own. */
function renderIconModule({ categories, templates }: Content): string {
  const names = [...new Set([...categories, ...templates].map((item) => item.icon))];
  return [
    'import type { LucideIcon } from "lucide-react-native";',
    ...names.map((name, index) => `import icon${index} from "lucide-react-native/icons/${name}";`),
    "export const contentIcons: Record<string, LucideIcon> = {",
    ...names.map((name, index) => `  "${name}": icon${index},`),
    "};",
    "",
  ].join("\n");
}

export async function buildContent(): Promise<void> {
  const content = readContent(CONTENT_DIRECTORY);
  await writeFile(path.join(GENERATED_DIRECTORY, "content.json"), JSON.stringify(content));
  await writeFile(path.join(GENERATED_DIRECTORY, "content-icons.ts"), renderIconModule(content));
}
