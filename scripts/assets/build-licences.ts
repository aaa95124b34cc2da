import { writeFile } from "node:fs/promises";
import path from "node:path";
import type { Licences } from "@/settings/about/licences";
import packageJson from "../../package.json";
import { listLicenceNotices, readPythonVersion } from "../licences/licence-notices";
import { GENERATED_DIRECTORY, ROOT_DIRECTORY } from "../project-paths";

/** Writes the data of Settings' About section. */
export async function buildLicences(): Promise<void> {
  const notices = listLicenceNotices(ROOT_DIRECTORY);
  const texts = [...new Set(notices.map(({ text }) => text))];
  const licences: Licences = {
    components: notices.map(({ text, ...fields }) => ({
      ...fields,
      textIndex: texts.indexOf(text),
    })),
    texts,
  };
  const versions = { app: packageJson.version, python: readPythonVersion(ROOT_DIRECTORY) };
  await writeFile(path.join(GENERATED_DIRECTORY, "licences.json"), JSON.stringify(licences));
  await writeFile(path.join(GENERATED_DIRECTORY, "versions.json"), JSON.stringify(versions));
}
