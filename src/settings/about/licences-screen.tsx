import type { ReactElement, ReactNode } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Header } from "@/components/ui/header";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { openSheet } from "@/components/ui/sheet-store";
import { Text } from "@/components/ui/text";
import { getLicences, type LicensedComponent } from "./licences";
import { reflowText } from "./reflow-text";

function openLicence({ name, sourceUrl, textIndex }: LicensedComponent): void {
  const paragraphs = reflowText(getLicences().texts[textIndex] ?? "");
  openSheet({
    title: name,
    content: (
      <View style={styles.licence}>
        <Text selectable variant="meta" tone="muted">
          Source: {sourceUrl}
        </Text>
        {paragraphs.map((paragraph, index) => (
          <Text key={index} variant="meta">
            {paragraph}
          </Text>
        ))}
      </View>
    ),
  });
}

function renderComponent({ item }: { item: LicensedComponent }): ReactElement {
  const { name, version, licenceId } = item;
  return (
    <ListRow
      title={name}
      subtitle={version === null ? licenceId : `${version} · ${licenceId}`}
      hasChevron
      onPress={() => openLicence(item)}
    />
  );
}

export function LicencesScreen(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <Header title="Open-source licences" />
      <FlatList
        data={getLicences().components}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderItem={renderComponent}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={{ paddingBottom: bottom }}
        ListHeaderComponent={
          <Text tone="muted" style={styles.introduction}>
            Pynook is built on these open-source projects. Thank you to everyone who makes them.
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  introduction: { paddingHorizontal: spacing[16], paddingVertical: spacing[8] },
  licence: { gap: spacing[12] },
}));
