import { useStore } from "zustand";
import { useServices } from "@/services/services-context";
import type { RunSession, RunStatus } from "./run-session";
import { getRunStore } from "./run-store";

export function useRunSession(sessionId: string): RunSession {
  return useStore(getRunStore(useServices()).getSession(sessionId));
}

/** Unlike `useRunSession`, this does not render again for each batch of output. */
export function useRunStatus(sessionId: string): RunStatus {
  return useStore(getRunStore(useServices()).getSession(sessionId), (session) => session.status);
}
