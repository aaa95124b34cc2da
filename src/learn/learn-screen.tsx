import type { ReactNode } from "react";
import { FlatList, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TabHeader } from "@/components/ui/header";
import { NoMatches } from "@/components/ui/no-matches";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SectionLabel } from "@/components/ui/section-label";
import { useSearchQuery } from "@/components/ui/use-search-query";
import { getContent } from "@/content/bundled-content";
import { getCourseItems } from "./bundled-course";
import { CategoryRow } from "./category-row";
import { ContinueCard } from "./continue-card";
import { searchCourse } from "./course";
import { ItemRow } from "./item-row";

export function LearnScreen(): ReactNode {
  const { text, query, setText } = useSearchQuery();
  return (
    <Screen>
      <TabHeader title="Learn" />
      <View style={styles.search}>
        <SearchField label="Search lessons" value={text} onChangeText={setText} />
      </View>
      {query === "" ? <Overview /> : <SearchResults query={query} onClear={() => setText("")} />}
    </Screen>
  );
}

function Overview(): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    >
      <View style={styles.inset}>
        <ContinueCard />
        <SectionLabel style={styles.sectionLabel}>Categories</SectionLabel>
      </View>
      {getContent().categories.map((category) => (
        <CategoryRow key={category.id} category={category} />
      ))}
    </ScrollView>
  );
}

function SearchResults({ query, onClear }: { query: string; onClear: () => void }): ReactNode {
  const items = searchCourse(getCourseItems(), query);
  if (items.length === 0) {
    return <NoMatches onClear={onClear} />;
  }
  return (
    <FlatList
      // A new query starts at the top of its results.
      key={query}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <ItemRow item={item} hasCategory />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  search: { paddingBottom: spacing[8] },
  list: { paddingBottom: spacing[16] },
  inset: { paddingTop: spacing[8], paddingHorizontal: spacing[16] },
  sectionLabel: { marginBottom: spacing[4] },
}));
