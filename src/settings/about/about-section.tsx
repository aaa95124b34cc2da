import { router } from "expo-router";
import type { ReactNode } from "react";
import versions from "@generated/versions.json";
import { LinkRow, ValueRow } from "@/settings/settings-rows";
import { SettingsSection } from "@/settings/settings-section";

export function AboutSection(): ReactNode {
  return (
    <SettingsSection title="About">
      <ValueRow title="Version" value={versions.app} />
      <ValueRow title="Python" value={versions.python} />
      <LinkRow title="Open-source licences" onPress={() => router.navigate("/licences")} />
    </SettingsSection>
  );
}
