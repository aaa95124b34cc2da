import type { ReactNode } from "react";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export default function TemplatesRoute(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Templates" />
    </Screen>
  );
}
