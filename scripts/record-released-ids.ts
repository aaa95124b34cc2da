import { writeFileSync } from "node:fs";
import path from "node:path";
import {
  CONTENT_DIRECTORY,
  listItemIds,
  readContent,
  RELEASED_IDS_FILE_NAME,
} from "./content/read-content";

// readContent throws if a recorded id is missing, so the list can only grow.
const itemIds = listItemIds(readContent(CONTENT_DIRECTORY)).sort();
writeFileSync(path.join(CONTENT_DIRECTORY, RELEASED_IDS_FILE_NAME), `${itemIds.join("\n")}\n`);
