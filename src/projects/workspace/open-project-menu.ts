import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Star from "lucide-react-native/icons/star";
import StarOff from "lucide-react-native/icons/star-off";
import Trash from "lucide-react-native/icons/trash";
import { confirmAction } from "@/components/ui/confirm-action";
import { openMenu } from "@/components/ui/open-menu";
import { showToast } from "@/components/ui/toast-store";
import type { ProjectSummary } from "@/projects/project-index";
import { getProjectStore, type ProjectStore } from "@/projects/project-store";
import { promptRenameProject } from "@/projects/prompt-rename-project";
import { shareProject } from "@/projects/share-project";
import { unwrapOutcome } from "@/projects/unwrap-outcome";
import type { Services } from "@/services/services";
import { formatCount } from "@/text/format-number";

async function duplicateProject(projects: ProjectStore, projectId: string): Promise<void> {
  const copy = unwrapOutcome(await projects.duplicate(projectId));
  if (copy !== null) {
    showToast(`Created "${copy.name}"`, "success");
  }
}

async function toggleFavourite(projects: ProjectStore, summary: ProjectSummary): Promise<void> {
  unwrapOutcome(await projects.setFavourite(summary.id, !summary.favourite));
}

async function confirmDelete(projects: ProjectStore, summary: ProjectSummary): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete "${summary.name}"?`,
    message: `This deletes its ${formatCount(summary.fileCount, "file")} and anything its program saved. You can't undo this.`,
    confirmLabel: "Delete",
    isDestructive: true,
  });
  if (isConfirmed) {
    await projects.remove(summary.id);
  }
}

export function openProjectMenu(services: Services, summary: ProjectSummary): void {
  const projects = getProjectStore(services);
  const { id, name, favourite } = summary;
  openMenu({
    title: name,
    items: [
      {
        label: "Rename",
        icon: Pencil,
        onPress: () => void promptRenameProject(services, id, name),
      },
      { label: "Duplicate", icon: Copy, onPress: () => void duplicateProject(projects, id) },
      {
        label: favourite ? "Remove from favourites" : "Favourite",
        icon: favourite ? StarOff : Star,
        onPress: () => void toggleFavourite(projects, summary),
      },
      { label: "Share as .zip", icon: Share, onPress: () => void shareProject(services, id) },
      { label: "Delete", icon: Trash, onPress: () => void confirmDelete(projects, summary) },
    ],
  });
}
