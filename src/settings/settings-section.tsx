import type { ReactNode } from "react";
import { DividedCard } from "@/components/ui/card";
import { SectionLabel } from "@/components/ui/section-label";

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <DividedCard>{children}</DividedCard>
    </>
  );
}
