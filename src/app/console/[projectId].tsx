import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ConsoleScreen } from "@/console/console-screen";

export default function ConsoleRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ConsoleScreen projectId={projectId} />;
}
