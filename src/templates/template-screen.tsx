import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeView } from "@/code-view/code-view";
import { Button } from "@/components/ui/button";
import { ChipRow } from "@/components/ui/chip-row";
import { Footer } from "@/components/ui/footer";
import { Header } from "@/components/ui/header";
import { IconTile } from "@/components/ui/icon-tile";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { getContent, getContentIcon } from "@/content/bundled-content";
import { ENTRY_FILE_NAME, type Template } from "@/content/content-types";
import { promptNewProject } from "@/projects/prompt-new-project";
import { useServices } from "@/services/services-context";
import { fontSizes } from "@/styles/tokens";
import { formatCount } from "@/text/format-number";
import { KIND_APPEARANCES } from "./template-kinds";

export function TemplateScreen({ templateId }: { templateId: string }): ReactNode {
  const template = getContent().templates.find(({ id }) => id === templateId);
  if (template === undefined) {
    return <NotFoundScreen subject="Template" />;
  }
  return <TemplatePreview key={template.id} template={template} />;
}

function TemplatePreview({ template }: { template: Template }): ReactNode {
  const services = useServices();
  const [selectedFileName, setSelectedFileName] = useState(ENTRY_FILE_NAME);
  const { id, title, files } = template;
  const { label, tint } = KIND_APPEARANCES[template.kind];
  const selectedFile = files.find((file) => file.fileName === selectedFileName);

  function createProject(): void {
    void promptNewProject(services, { name: title, origin: "template", originRef: id, files });
  }

  return (
    <Screen>
      <Header title={title} subtitle={`${label} · ${formatCount(files.length, "file")}`} />
      <ScrollView stickyHeaderIndices={[1]} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={styles.summaryRow}>
            <IconTile icon={getContentIcon(template.icon)} tint={tint} />
            <Text variant="header" style={styles.summary}>
              {template.summary}
            </Text>
          </View>
          <Text tone="muted">{template.description}</Text>
        </View>
        <View style={styles.fileBar}>
          <ChipRow
            label="Files"
            options={files.map(({ fileName }) => ({ value: fileName, label: fileName }))}
            selectedValue={selectedFileName}
            onSelect={setSelectedFileName}
          />
        </View>
        <View key={selectedFileName} style={styles.code}>
          <CodeView code={selectedFile?.content ?? ""} hasLineNumbers fontSize={fontSizes.meta} />
        </View>
      </ScrollView>
      <Footer>
        <Button label="Use template" variant="primary" onPress={createProject} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create(({ colors, spacing }) => ({
  content: { flexGrow: 1 },
  introduction: { gap: spacing[12], paddingTop: spacing[8], paddingHorizontal: spacing[16] },
  summaryRow: { flexDirection: "row", alignItems: "center", gap: spacing[12] },
  summary: { flex: 1 },
  fileBar: { backgroundColor: colors.page },
  code: { flexGrow: 1, backgroundColor: colors.sunken },
}));
