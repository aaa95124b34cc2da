import { runExpo } from "./expo-cli";
import { DEV_DIRECTORY } from "./project-paths";

void runExpo({
  arguments: ["export", "--platform", "web"],
  projectDirectory: DEV_DIRECTORY,
  isQuiet: true,
});
