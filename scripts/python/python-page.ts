import path from "node:path";
import { GENERATED_DIRECTORY } from "../project-paths";

export const PYTHON_PAGE_PATH = path.join(GENERATED_DIRECTORY, "python.html");
