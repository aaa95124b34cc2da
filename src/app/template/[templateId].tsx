import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TemplateScreen } from "@/templates/template-screen";

export default function TemplateRoute(): ReactNode {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return <TemplateScreen templateId={templateId} />;
}
