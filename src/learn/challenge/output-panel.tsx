import { useFocusEffect } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useCallback } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { interceptBackButton } from "@/components/ui/intercept-back-button";
import { Text } from "@/components/ui/text";
import { PromptScrollView } from "@/learn/prompt-scroll-view";
import { spacing } from "@/styles/tokens";

interface OutputPanelProps {
  onClose: () => void;
  children: ReactNode;
}

/** Covers the editor, which stays mounted so that it keeps its cursor and undo history. */
export function OutputPanel({ onClose, children }: OutputPanelProps): ReactNode {
  const { bottom } = useSafeAreaInsets();

  useFocusEffect(useCallback(() => interceptBackButton(onClose), [onClose]));

  return (
    <View style={styles.panel}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label" style={styles.title}>
          Your output
        </Text>
        <Button label="Edit code" icon={Pencil} size="compact" onPress={onClose} />
      </View>
      <PromptScrollView>
        <View style={{ paddingBottom: bottom }}>{children}</View>
      </PromptScrollView>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  panel: { position: "absolute", inset: 0, backgroundColor: colors.sunken },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing[8],
    paddingBottom: spacing[4],
    paddingLeft: spacing[16],
    paddingRight: spacing[12],
  },
  title: { flex: 1 },
}));
