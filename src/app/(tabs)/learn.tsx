import type { ReactNode } from "react";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export default function LearnRoute(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Learn" />
    </Screen>
  );
}
