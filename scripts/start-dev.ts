import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { runExpo } from "./expo-cli";
import { DEV_DIRECTORY } from "./project-paths";

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return lanEntry?.address ?? "localhost";
}

const { port } = parseArgs({ options: { port: { type: "string", default: "8081" } } }).values;

console.log(`Browser preview:    http://localhost:${port}`);
console.log(`Phone (dev client): http://${getLanAddress()}:${port}\n`);

void runExpo({
  arguments: ["start", "--dev-client", "--port", port],
  projectDirectory: DEV_DIRECTORY,
  environment: {
    // Metro cannot serve a lazily imported module, such as Sentry, from outside dev/.
    EXPO_NO_METRO_LAZY: "1",
    // Without a terminal nobody can open React Native DevTools, which the CLI would download.
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: "1" }),
  },
});
