import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "./button";
import { closeSheet, openSheet } from "./sheet-store";
import { Text } from "./text";

const MAX_SENTENCE_COUNT = 25;

/** For a result that is too long or too important for a toast. Resolves when the sheet closes. */
export function showNotice(title: string, sentences: string[]): Promise<void> {
  const hiddenCount = sentences.length - MAX_SENTENCE_COUNT;
  return new Promise((resolve) => {
    openSheet({
      title,
      onClose: resolve,
      content: (
        <>
          <View style={styles.sentences}>
            {sentences.slice(0, MAX_SENTENCE_COUNT).map((sentence, index) => (
              <Text key={index} tone="muted">
                {sentence}
              </Text>
            ))}
            {hiddenCount > 0 && <Text tone="muted">And {hiddenCount} more.</Text>}
          </View>
          <Button label="OK" variant="primary" onPress={closeSheet} />
        </>
      ),
    });
  });
}

const styles = StyleSheet.create(({ spacing }) => ({
  sentences: { gap: spacing[8], marginBottom: spacing[24] },
}));
