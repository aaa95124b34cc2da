import BadgeCheck from "lucide-react-native/icons/badge-check";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Footer } from "@/components/ui/footer";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { navigateBack } from "@/components/ui/navigate-back";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useIsPro } from "./entitlement-store";
import { ProFeatures } from "./pro-features";
import { PurchaseActions } from "./purchase-actions";

const OFFER = {
  icon: Lightbulb,
  tint: "yellow",
  title: "Understand every error",
  message: "Pynook Pro tells you what went wrong and how to fix it.",
} as const;

const CONFIRMATION = {
  icon: BadgeCheck,
  tint: "green",
  title: "You have Pynook Pro",
  message: "Whenever a program goes wrong, the explanation appears below the error.",
} as const;

export function PaywallScreen(): ReactNode {
  const isPro = useIsPro();
  const { icon, tint, title, message } = isPro ? CONFIRMATION : OFFER;
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon={X} label="Close" onPress={navigateBack} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <IconTile icon={icon} tint={tint} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
        <ProFeatures />
      </ScrollView>
      <Footer>
        {isPro ? (
          <Button label="Done" variant="primary" onPress={navigateBack} />
        ) : (
          <PurchaseActions />
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create(({ sizes, spacing }) => ({
  header: { minHeight: sizes.header, justifyContent: "center", paddingLeft: spacing[4] },
  content: { paddingTop: spacing[8], paddingHorizontal: spacing[16], paddingBottom: spacing[24] },
  title: { marginTop: spacing[16], marginBottom: spacing[8], fontSize: 28, lineHeight: 34 },
}));
