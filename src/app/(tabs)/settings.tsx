import type { ReactNode } from "react";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export default function SettingsRoute(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  );
}
