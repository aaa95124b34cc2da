import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";

// Expo's CLI otherwise contacts its servers at start-up, and fails without a network.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

interface ExpoCommand {
  arguments: string[];
  projectDirectory: string;
  environment?: Record<string, string>;
  /** Sends the CLI's output to stderr, which leaves stdout to the caller's result. */
  isQuiet?: boolean;
}

function spawnExpo(command: ExpoCommand): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...command.arguments], {
    cwd: command.projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...command.environment },
    stdio: ["inherit", command.isQuiet ? process.stderr : "inherit", "inherit"],
  });
}

export async function runExpo(command: ExpoCommand): Promise<void> {
  const [exitCode] = await once(spawnExpo(command), "exit");
  if (exitCode !== 0) {
    throw new Error(`expo ${command.arguments.join(" ")} exited with code ${exitCode}`);
  }
}
