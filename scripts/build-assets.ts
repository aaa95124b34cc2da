import { mkdir, readdir } from "node:fs/promises";
import path from "node:path";
import { GENERATED_DIRECTORY } from "./project-paths";

async function buildAssets(): Promise<void> {
  await mkdir(GENERATED_DIRECTORY, { recursive: true });
  const stepDirectory = path.join(__dirname, "assets");
  const stepFileNames = (await readdir(stepDirectory)).filter((name) =>
    /^build-[a-z-]+\.ts$/.test(name),
  );
  for (const fileName of stepFileNames) {
    const step: Record<string, () => Promise<void>> = require(path.join(stepDirectory, fileName));
    await Promise.all(Object.values(step).map((buildAsset) => buildAsset()));
  }
}

void buildAssets();
