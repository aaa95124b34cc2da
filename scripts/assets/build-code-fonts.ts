import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { disableFontFeature } from "../fonts/disable-font-feature";
import { GENERATED_DIRECTORY } from "../project-paths";

const SOURCE_PATHS = {
  "code-regular.ttf":
    require.resolve("@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf"),
  "code-bold.ttf":
    require.resolve("@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf"),
};

/**
 * Writes JetBrains Mono without its ligatures, so that `!=` looks as it was typed. A style cannot
 * disable them: React Native's renderer drops the `fontVariant` value "no-contextual".
 */
export async function buildCodeFonts(): Promise<void> {
  for (const [fileName, sourcePath] of Object.entries(SOURCE_PATHS)) {
    const font = disableFontFeature(await readFile(sourcePath), "calt");
    await writeFile(path.join(GENERATED_DIRECTORY, fileName), font);
  }
}
