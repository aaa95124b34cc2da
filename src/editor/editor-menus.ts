import Copy from "lucide-react-native/icons/copy";
import Database from "lucide-react-native/icons/database";
import FileArchive from "lucide-react-native/icons/file-archive";
import FilePlus from "lucide-react-native/icons/file-plus";
import Footprints from "lucide-react-native/icons/footprints";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Search from "lucide-react-native/icons/search";
import Share from "lucide-react-native/icons/share";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import TextWrap from "lucide-react-native/icons/text-wrap";
import Trash from "lucide-react-native/icons/trash";
import { openMenu, type MenuItem } from "@/components/ui/open-menu";
import { openConsole } from "@/console/run-project";
import { getPreferences } from "@/preferences/preferences-store";
import { getEntryFile, type Project, type SourceFile } from "@/projects/project";
import { getProjectStore } from "@/projects/project-store";
import { shareProject, shareSourceFile } from "@/projects/share-project";
import type { Services } from "@/services/services";
import { openStepThrough } from "@/stepper/open-step-through";
import { openDataFiles } from "./data-file-sheets";
import { confirmDeleteFile, copyFile, makeEntryFile, promptRenameFile } from "./file-actions";

export interface MenuContext {
  services: Services;
  project: Project;
  file: SourceFile;
}

function createFileItems({ services, project, file }: MenuContext): MenuItem[] {
  return [
    {
      label: "Rename file",
      icon: Pencil,
      onPress: () => void promptRenameFile(getProjectStore(services), project, file),
    },
    { label: "Copy all", icon: Copy, onPress: () => void copyFile(file) },
    { label: "Share file", icon: Share, onPress: () => void shareSourceFile(services, file) },
  ];
}

export function openFileMenu(context: MenuContext): void {
  const { services, project, file } = context;
  const projects = getProjectStore(services);
  const entryItem: MenuItem = {
    label: "Make entry file",
    icon: Play,
    detail: "Run will start here",
    onPress: () => makeEntryFile(projects, project, file),
  };
  openMenu({
    title: file.fileName,
    items: [
      ...(file.isEntry ? [] : [entryItem]),
      ...createFileItems(context),
      {
        label: "Delete file",
        icon: Trash,
        onPress: () => void confirmDeleteFile(projects, project, file),
      },
    ],
  });
}

interface EditorMenuActions {
  onFind: () => void;
  onAddFile: () => void;
}

export function openEditorMenu(context: MenuContext, actions: EditorMenuActions): void {
  const { services, project } = context;
  const { name, files, dataFiles } = project;
  const entry = getEntryFile(project).fileName;
  const preferences = getPreferences(services);
  const { wrapsLines } = preferences.store.getState();
  openMenu({
    title: name,
    items: [
      {
        label: "Step through",
        icon: Footprints,
        onPress: () => void openStepThrough(services, { title: name, files, entry, dataFiles }),
      },
      { label: "Console", icon: SquareTerminal, onPress: () => openConsole(project.id) },
      { label: "Find and replace", icon: Search, onPress: actions.onFind },
      {
        label: "Wrap long lines",
        icon: TextWrap,
        detail: wrapsLines ? "On" : "Off",
        onPress: () => preferences.update((values) => ({ ...values, wrapsLines: !wrapsLines })),
      },
      { label: "Add file", icon: FilePlus, onPress: actions.onAddFile },
      ...createFileItems(context),
      {
        label: "Share project as .zip",
        icon: FileArchive,
        onPress: () => void shareProject(services, project.id),
      },
      {
        label: "Data files",
        icon: Database,
        detail: dataFiles.length === 0 ? "None" : String(dataFiles.length),
        onPress: () => openDataFiles(project.id),
      },
    ],
  });
}
