import { StyleSheet } from "react-native-unistyles";
import { Button } from "./button";
import { ButtonRow } from "./button-row";
import { closeSheet, openSheet } from "./sheet-store";
import { Text } from "./text";

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Resolves with false when the sheet is closed in any way other than by its confirm button. */
export function confirmAction({
  title,
  message,
  confirmLabel,
  isDestructive = false,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    function handleConfirm(): void {
      resolve(true);
      closeSheet();
    }
    openSheet({
      title,
      onClose: () => resolve(false),
      content: (
        <>
          <Text tone="muted" style={styles.message}>
            {message}
          </Text>
          <ButtonRow>
            <Button label="Cancel" onPress={closeSheet} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? "destructive" : "primary"}
              onPress={handleConfirm}
            />
          </ButtonRow>
        </>
      ),
    });
  });
}

const styles = StyleSheet.create(({ spacing }) => ({
  message: { marginBottom: spacing[24] },
}));
