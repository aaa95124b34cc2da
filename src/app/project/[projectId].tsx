import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { EditorScreen } from "@/editor/editor-screen";

// A link may hold anything, and an invalid location must still open the project.
const paramsSchema = z.object({
  projectId: z.string().catch(""),
  file: z.string().optional().catch(undefined),
  line: z.coerce.number().int().positive().optional().catch(undefined),
  request: z.coerce.string().optional(),
});

export default function ProjectRoute(): ReactNode {
  const { projectId, file, line, request } = paramsSchema.parse(useLocalSearchParams());
  return (
    <EditorScreen projectId={projectId} location={{ fileName: file, line, requestId: request }} />
  );
}
