import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeText } from "@/components/ui/code-text";
import { Text } from "@/components/ui/text";
import type { ProseBlock } from "@/content/content-types";
import { SpanText } from "./span-text";
import { Tip } from "./tip";

interface ProseBlockViewProps {
  block: ProseBlock;
  /** The text style of paragraphs and lists. */
  variant: "prose" | "interface";
}

export function ProseBlockView({ block, variant }: ProseBlockViewProps): ReactNode {
  switch (block.kind) {
    case "paragraph":
      return <SpanText spans={block.spans} variant={variant} />;
    case "heading":
      return (
        <SpanText
          role="heading"
          aria-level={2}
          spans={block.spans}
          variant="section"
          style={styles.heading}
        />
      );
    case "tip":
      return <Tip spans={block.spans} />;
    case "list":
      return (
        <View role="list" style={styles.list}>
          {block.items.map((spans, index) => (
            <View key={index} role="listitem" style={styles.listItem}>
              <Text variant={variant} tone="muted" style={styles.marker}>
                {block.isOrdered ? `${index + 1}.` : "•"}
              </Text>
              <SpanText spans={spans} variant={variant} style={styles.listText} />
            </View>
          ))}
        </View>
      );
    case "sample":
      return (
        <ScrollView horizontal style={styles.sample}>
          <CodeText style={styles.sampleText}>{block.text}</CodeText>
        </ScrollView>
      );
  }
}

const styles = StyleSheet.create(({ colors, radii, spacing }) => ({
  heading: { marginTop: spacing[12] },
  list: { gap: spacing[6] },
  listItem: { flexDirection: "row", gap: spacing[4] },
  marker: { minWidth: spacing[16] },
  listText: { flex: 1 },
  sample: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.sunken,
  },
  sampleText: { paddingVertical: spacing[12], paddingHorizontal: spacing[16] },
}));
