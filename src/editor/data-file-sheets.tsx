import { byteLength, toByteArray } from "base64-js";
import FileText from "lucide-react-native/icons/file-text";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { CodeText } from "@/components/ui/code-text";
import { confirmAction } from "@/components/ui/confirm-action";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { openSheet } from "@/components/ui/sheet-store";
import { Text } from "@/components/ui/text";
import { getBaseName } from "@/projects/file-path";
import type { DataFile } from "@/projects/project";
import { getProjectStore } from "@/projects/project-store";
import { shareFile } from "@/projects/share-project";
import { useProjectState } from "@/projects/use-project-state";
import { useServices } from "@/services/services-context";
import type { Services } from "@/services/services";
import { createDataFilePreview, formatFileSize, type DataFilePreview } from "./data-file-preview";

export function openDataFiles(projectId: string): void {
  openSheet({ title: "Data files", content: <DataFileList projectId={projectId} /> });
}

async function confirmDeleteDataFile(
  services: Services,
  projectId: string,
  fileName: string,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete ${fileName}?`,
    message: "Your program won't be able to read it any more. You can't undo this.",
    confirmLabel: "Delete",
    isDestructive: true,
  });
  if (isConfirmed) {
    getProjectStore(services).deleteDataFile(projectId, fileName);
  }
  openDataFiles(projectId);
}

function openDataFile(services: Services, projectId: string, file: DataFile): void {
  const bytes = toByteArray(file.base64);
  const preview = createDataFilePreview(bytes);
  const outgoingFile = {
    fileName: getBaseName(file.fileName),
    mimeType: preview.kind === "binary" ? "application/octet-stream" : "text/plain",
    bytes,
  };
  openSheet({
    title: file.fileName,
    content: (
      <View style={styles.stack}>
        <PreviewContent preview={preview} />
        <ButtonRow>
          <Button label="All data files" onPress={() => openDataFiles(projectId)} />
          <Button label="Share" onPress={() => void shareFile(services, outgoingFile)} />
        </ButtonRow>
      </View>
    ),
  });
}

function PreviewContent({ preview }: { preview: DataFilePreview }): ReactNode {
  if (preview.kind !== "text") {
    return (
      <Text tone="muted">
        {preview.kind === "empty"
          ? "This file is empty."
          : "This file isn't text, so it can't be shown here. Share it to open it in another app."}
      </Text>
    );
  }
  return (
    <>
      {preview.isTruncated && (
        <Text variant="meta" tone="muted">
          This is the start of the file. Share it to see the rest.
        </Text>
      )}
      <View style={styles.codeBlock}>
        <CodeText selectable>{preview.text}</CodeText>
      </View>
    </>
  );
}

function DataFileList({ projectId }: { projectId: string }): ReactNode {
  const services = useServices();
  const state = useProjectState(projectId);
  const dataFiles = state.status === "ready" ? state.project.dataFiles : [];
  if (dataFiles.length === 0) {
    return (
      <View style={styles.stack}>
        <Text tone="muted">
          Files that your program saves appear here, and are kept for its next run. Try this:
        </Text>
        <View style={styles.codeBlock}>
          <CodeText selectable>
            {'with open("notes.txt", "w") as f:\n    f.write("Hello")'}
          </CodeText>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.list}>
      {dataFiles.map((file) => (
        <ListRow
          key={file.id}
          title={file.fileName}
          subtitle={formatFileSize(byteLength(file.base64))}
          leading={<IconTile icon={FileText} tint="cyan" />}
          onPress={() => openDataFile(services, projectId, file)}
          action={
            <IconButton
              icon={Trash}
              label={`Delete ${file.fileName}`}
              onPress={() => void confirmDeleteDataFile(services, projectId, file.fileName)}
            />
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, radii, spacing }) => ({
  list: { marginHorizontal: -spacing[16] },
  stack: { gap: spacing[16] },
  codeBlock: { padding: spacing[12], borderRadius: radii.card, backgroundColor: colors.sunken },
}));
