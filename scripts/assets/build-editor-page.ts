import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { colors, fonts } from "@/styles/tokens";
import { GENERATED_DIRECTORY } from "../project-paths";
import { bundleScript, renderHtmlPage } from "./html-page";

export async function buildEditorPage(): Promise<void> {
  const fontBase64 = await readFile(
    require.resolve("@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf"),
    "base64",
  );
  const html = renderHtmlPage({
    title: "Code editor",
    contentSecurityPolicy:
      "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:",
    style: `
@font-face { font-family: ${fonts.code}; src: url(data:font/ttf;base64,${fontBase64}); }
html, body { height: 100%; margin: 0; overflow: hidden; background: ${colors.page}; }
html { color-scheme: dark; -webkit-text-size-adjust: 100%; -webkit-tap-highlight-color: transparent; }
`,
    body: "",
    script: await bundleScript("webview/editor/main.ts"),
  });
  await writeFile(path.join(GENERATED_DIRECTORY, "editor.html"), html);
}
