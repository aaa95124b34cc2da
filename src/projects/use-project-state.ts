import { useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "@/services/services-context";
import { getProjectStore, type OpenProjectState } from "./project-store";

/** Opens the project and returns its state. Call `open` on the store to retry an unreadable one. */
export function useProjectState(projectId: string): OpenProjectState {
  const projects = getProjectStore(useServices());
  useEffect(() => {
    void projects.open(projectId);
  }, [projects, projectId]);
  return useStore(projects.getOpenState(projectId));
}
