import type { LaunchOptions } from "@playwright/test";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const candidates = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => path !== null);
  if (executablePath === undefined) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH, and CHROMIUM_PATH is unset`,
    );
  }
  return executablePath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
  // The memory tests call `gc` before they measure.
  const args = ["--disable-gpu", "--disable-quic", "--js-flags=--expose-gc"];
  return { executablePath: findChromium(), args };
}

export const PHONE_CONTEXT_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true };
