import BookOpen from "lucide-react-native/icons/book-open";
import Check from "lucide-react-native/icons/check";
import Puzzle from "lucide-react-native/icons/puzzle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { colors, sizes } from "@/styles/tokens";
import type { CourseItem } from "./course";
import { DIFFICULTY_LABELS } from "./course-labels";
import { openItem } from "./course-navigation";
import { findEntry, isEntryComplete, type ProgressEntry } from "./progress";
import { useProgress } from "./progress-store";

const TYPE_ICONS = { lesson: BookOpen, challenge: Puzzle };

function getStatusLabel(entry: ProgressEntry | undefined): string | null {
  if (entry === undefined) {
    return null;
  }
  if (isEntryComplete(entry)) {
    return entry.itemType === "lesson" ? "Viewed" : "Solved";
  }
  return entry.state === "attempted" || entry.lastCode !== null ? "In progress" : null;
}

interface ItemRowProps {
  item: CourseItem;
  /** Names the category, for a list that mixes categories. */
  hasCategory?: boolean;
}

export function ItemRow({ item, hasCategory = false }: ItemRowProps): ReactNode {
  const { isComplete, statusLabel } = useProgress((progress) => {
    const entry = findEntry(progress, item.id);
    return {
      isComplete: entry !== undefined && isEntryComplete(entry),
      statusLabel: getStatusLabel(entry),
    };
  });
  const description =
    item.type === "lesson"
      ? `Lesson ${item.number}`
      : `${DIFFICULTY_LABELS[item.difficulty]} challenge`;
  return (
    <ListRow
      title={item.title}
      subtitle={[hasCategory && item.category.title, description, statusLabel]
        .filter(Boolean)
        .join(" · ")}
      onPress={() => openItem(item)}
      hasChevron
      leading={
        <View style={[styles.marker, isComplete && styles.completeMarker]}>
          <Icon
            icon={isComplete ? Check : TYPE_ICONS[item.type]}
            color={isComplete ? colors.accent : colors.muted}
            size={sizes.smallIcon}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create(({ radii, tintSurfaces }) => ({
  marker: {
    width: 36,
    height: 36,
    borderRadius: radii.full,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.input,
  },
  completeMarker: { backgroundColor: tintSurfaces.green },
}));
