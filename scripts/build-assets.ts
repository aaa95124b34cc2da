import { mkdir } from "node:fs/promises";
import { buildCodeFonts } from "./assets/build-code-fonts";
import { buildContent } from "./assets/build-content";
import { buildEditorPage } from "./assets/build-editor-page";
import { buildLicences } from "./assets/build-licences";
import { buildPythonPage } from "./assets/build-python-page";
import { GENERATED_DIRECTORY } from "./project-paths";

async function buildAssets(): Promise<void> {
  await mkdir(GENERATED_DIRECTORY, { recursive: true });
  await buildCodeFonts();
  await buildContent();
  await buildEditorPage();
  await buildLicences();
  await buildPythonPage();
}

void buildAssets();
