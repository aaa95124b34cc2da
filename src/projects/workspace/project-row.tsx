import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import FileCode from "lucide-react-native/icons/file-code";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Star from "lucide-react-native/icons/star";
import { memo, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeText } from "@/components/ui/code-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { openProjectInEditor } from "@/projects/open-project-in-editor";
import type { ContentMatch, SearchResult } from "@/projects/project-search";
import { useServices } from "@/services/services-context";
import { sizes, tints } from "@/styles/tokens";
import { formatCount } from "@/text/format-number";
import { openProjectMenu } from "./open-project-menu";

const ORIGIN_TILES = {
  blank: { icon: FileCode, tint: "green" },
  template: { icon: LayoutGrid, tint: "blue" },
  lesson: { icon: GraduationCap, tint: "purple" },
} as const;

interface ProjectRowProps extends SearchResult {
  editTime: string;
}

function MatchedLine({ match }: { match: ContentMatch }): ReactNode {
  return (
    <View style={styles.matchedLine}>
      <CodeText tone="muted" numberOfLines={1}>
        {match.before}
        <CodeText tone="accent" style={styles.matchedText}>
          {match.text}
        </CodeText>
        {match.after}
      </CodeText>
    </View>
  );
}

export const ProjectRow = memo(function ProjectRow({
  summary,
  match,
  editTime,
}: ProjectRowProps): ReactNode {
  const services = useServices();
  const subtitleParts = match
    ? [match.fileName, `line ${match.line}`]
    : [formatCount(summary.fileCount, "file"), editTime];
  const labelParts = [
    summary.name,
    ...subtitleParts,
    match && match.before + match.text + match.after,
    summary.favourite && "favourite",
  ];

  function openProject(): void {
    Keyboard.dismiss();
    openProjectInEditor(summary.id, match ?? undefined);
  }

  function openMenuWithHaptics(): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    openProjectMenu(services, summary);
  }

  return (
    <ListRow
      title={summary.name}
      subtitle={subtitleParts.join(" · ")}
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      leading={<IconTile {...ORIGIN_TILES[summary.origin]} />}
      trailing={
        summary.favourite && (
          <Icon icon={Star} color={tints.yellow} size={sizes.smallIcon} isFilled />
        )
      }
      action={
        <IconButton
          icon={EllipsisVertical}
          label={`More options for ${summary.name}`}
          onPress={() => openProjectMenu(services, summary)}
        />
      }
      onPress={openProject}
      onLongPress={openMenuWithHaptics}
    >
      {match && <MatchedLine match={match} />}
    </ListRow>
  );
});

const styles = StyleSheet.create(({ colors, radii, spacing, tintSurfaces }) => ({
  matchedLine: {
    marginTop: spacing[4],
    paddingVertical: spacing[2],
    paddingHorizontal: spacing[6],
    borderRadius: radii.key,
    backgroundColor: colors.sunken,
  },
  matchedText: { backgroundColor: tintSurfaces.green },
}));
