import { type ReactNode, useState } from "react";
import { backUpProjects } from "@/backup/back-up-projects";
import { restoreBackup } from "@/backup/restore-backup";
import { useServices } from "@/services/services-context";
import { ActionRow } from "./settings-rows";
import { SettingsSection } from "./settings-section";

const FLOWS = [
  {
    title: "Back up everything",
    detail: "Projects and progress in one file",
    buttonLabel: "Back up",
    runFlow: backUpProjects,
  },
  {
    title: "Restore a backup",
    detail: "Adds to what you have",
    buttonLabel: "Restore",
    runFlow: restoreBackup,
  },
];

type Flow = (typeof FLOWS)[number];

export function BackupSection(): ReactNode {
  const services = useServices();
  const [pendingFlow, setPendingFlow] = useState<Flow | null>(null);

  async function startFlow(flow: Flow): Promise<void> {
    setPendingFlow(flow);
    await flow.runFlow(services).finally(() => setPendingFlow(null));
  }

  return (
    <SettingsSection title="Backup">
      {FLOWS.map((flow) => (
        <ActionRow
          key={flow.title}
          title={flow.title}
          detail={flow.detail}
          buttonLabel={flow.buttonLabel}
          isBusy={pendingFlow === flow}
          isDisabled={pendingFlow !== null && pendingFlow !== flow}
          onPress={() => void startFlow(flow)}
        />
      ))}
    </SettingsSection>
  );
}
