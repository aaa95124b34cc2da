import { type ReactNode, useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type ChipOption, ChipRow } from "@/components/ui/chip-row";
import { TabHeader } from "@/components/ui/header";
import { NoMatches } from "@/components/ui/no-matches";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { useSearchQuery } from "@/components/ui/use-search-query";
import { getContent } from "@/content/bundled-content";
import { type Template, TEMPLATE_KINDS } from "@/content/content-types";
import { sizes } from "@/styles/tokens";
import { filterTemplates, type KindFilter } from "./filter-templates";
import { TemplateCard } from "./template-card";
import { KIND_APPEARANCES } from "./template-kinds";

const MIN_COLUMN_WIDTH = 150;

const KIND_OPTIONS: ChipOption<KindFilter>[] = [
  { value: "all", label: "All" },
  ...TEMPLATE_KINDS.map((kind) => ({ value: kind, label: KIND_APPEARANCES[kind].label })),
];

export function TemplatesScreen(): ReactNode {
  const { text, query, setText } = useSearchQuery();
  const [kind, setKind] = useState<KindFilter>("all");
  const templates = filterTemplates(getContent().templates, kind, query);

  function clearFilter(): void {
    setText("");
    setKind("all");
  }

  return (
    <Screen>
      <TabHeader title="Templates" />
      <SearchField label="Search templates" value={text} onChangeText={setText} />
      <ChipRow label="Kind" options={KIND_OPTIONS} selectedValue={kind} onSelect={setKind} />
      {templates.length === 0 ? (
        <NoMatches onClear={clearFilter} />
      ) : (
        // A new filter starts at the top of its results.
        <TemplateGrid key={`${kind} ${query}`} templates={templates} />
      )}
    </Screen>
  );
}

function TemplateGrid({ templates }: { templates: Template[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, sizes.maxContentWidth);
  const columnCount = Math.max(1, Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale)));
  return (
    <FlatList
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      initialNumToRender={5}
      data={templates}
      keyExtractor={(template) => template.id}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <TemplateCard template={item} />
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.grid}
    />
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  grid: { paddingHorizontal: spacing[16] - spacing[6], paddingBottom: spacing[12] },
  cell: { padding: spacing[6] },
}));
