import { execFileSync, spawn } from "node:child_process";
import { readFileSync } from "node:fs";
import { vi } from "vitest";
import { startLocalServer } from "../../scripts/local-server";

/** Makes CPython take its iOS code path, as it does in the app. */
const USER_AGENT = "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15";
const CLOCK_TICK_MS = 10;

export interface WebKitSession {
  /** Sends a WebDriver command of this session, and resolves with its value. */
  send: (method: string, path: string, body?: object) => Promise<unknown>;
  /** The CPU time that the browser's live processes have used. */
  readCpuTimeMs: () => number;
  close: () => Promise<void>;
}

async function sendCommand(method: string, url: string, body?: object) {
  const response = await fetch(url, { method, body: body && JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok) {
    throw new Error(`${method} ${url} failed: ${JSON.stringify(value)}`);
  }
  return value;
}

function readGroupCpuTimeMs(groupId: number) {
  const processIds = execFileSync("pgrep", ["-g", String(groupId)], { encoding: "utf8" });
  return processIds
    .trim()
    .split("\n")
    .reduce((totalMs, processId) => {
      // After the command name come the state and ten other fields, then utime and stime.
      const fields = readFileSync(`/proc/${processId}/stat`, "utf8").split(") ")[1]?.split(" ");
      return totalMs + (Number(fields?.[11]) + Number(fields?.[12])) * CLOCK_TICK_MS;
    }, 0);
}

/** Starts WebKitGTK's MiniBrowser under Xvfb, in a process group of its own. */
export async function startWebKitSession(): Promise<WebKitSession> {
  const portReservation = await startLocalServer(() => {});
  portReservation.close();
  const driverUrl = portReservation.url;
  const driverArguments = ["-a", "WebKitWebDriver", `--port=${new URL(driverUrl).port}`];
  const { pid: groupId } = spawn("xvfb-run", driverArguments, { detached: true, stdio: "ignore" });
  if (groupId === undefined) {
    throw new Error("xvfb-run did not start; install the xvfb and webkit2gtk-driver packages");
  }

  try {
    await vi.waitFor(() => sendCommand("GET", `${driverUrl}/status`), { timeout: 30_000 });
    const browserOptions = { args: ["--automation", `--user-agent=${USER_AGENT}`] };
    const { sessionId } = await sendCommand("POST", `${driverUrl}/session`, {
      capabilities: { alwaysMatch: { "webkitgtk:browserOptions": browserOptions } },
    });
    const sessionUrl = `${driverUrl}/session/${sessionId}`;
    return {
      send: (method, path, body) => sendCommand(method, sessionUrl + path, body),
      readCpuTimeMs: () => readGroupCpuTimeMs(groupId),
      async close() {
        await sendCommand("DELETE", sessionUrl).finally(() => process.kill(-groupId));
      },
    };
  } catch (error) {
    process.kill(-groupId);
    throw error;
  }
}
