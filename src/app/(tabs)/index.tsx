import type { ReactNode } from "react";
import { WorkspaceScreen } from "@/projects/workspace/workspace-screen";

export default function WorkspaceRoute(): ReactNode {
  return <WorkspaceScreen />;
}
