import { useNavigation } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { navigateBack } from "@/components/ui/navigate-back";
import { Text } from "@/components/ui/text";
import { showToast, type Toast } from "@/components/ui/toast-store";
import { useIsLandscape } from "@/components/ui/use-is-landscape";
import { useServices } from "@/services/services-context";
import type { BillingResult } from "./billing";
import { OFFLINE_MESSAGE, PURCHASE_MESSAGES } from "./purchase-messages";
import { getPurchases, type PurchaseAction } from "./purchases";
import { usePrice } from "./use-price";

function getPriceNotice(price: BillingResult<string> | null): Toast | null {
  if (price === null || price.ok) {
    return null;
  }
  if (price.error === "offline") {
    return { message: OFFLINE_MESSAGE, tone: "error" };
  }
  return {
    message: "Purchases are unavailable right now. Everything else in Pynook is free to use.",
    tone: "info",
  };
}

function getBuyLabel(price: BillingResult<string> | null): string {
  if (price === null) {
    return "Loading price…";
  }
  return price.ok ? `Buy for ${price.value}` : "Try again";
}

/** The Paywall's Buy and Restore buttons, below the result of the last attempt. */
export function PurchaseActions(): ReactNode {
  const purchases = getPurchases(useServices());
  const navigation = useNavigation();
  const pendingAction = useStore(purchases.pendingAction);
  const price = usePrice();
  const isLandscape = useIsLandscape();
  const [actionNotice, setActionNotice] = useState<Toast | null>(null);
  const notice = actionNotice ?? getPriceNotice(price.result);

  async function performAction(action: PurchaseAction): Promise<void> {
    setActionNotice(null);
    const outcome = await purchases.performAction(action);
    if (outcome === null) {
      return;
    }
    const result = PURCHASE_MESSAGES[action][outcome];
    // The user may have closed the Paywall while the store was answering.
    const isPaywallOpen = navigation.isFocused();
    if (isPaywallOpen && outcome !== "owned" && outcome !== "refused") {
      setActionNotice(result);
      return;
    }
    showToast(result.message, result.tone);
    if (isPaywallOpen && outcome === "owned") {
      navigateBack();
    }
  }

  function reloadPrice(): void {
    setActionNotice(null);
    price.reload();
  }

  return (
    <>
      {notice !== null && <Notice {...notice} />}
      <View style={isLandscape ? styles.row : styles.column}>
        <Button
          label={pendingAction === "buy" ? "Buying…" : getBuyLabel(price.result)}
          variant={price.result?.ok ? "primary" : "secondary"}
          isBusy={price.result === null || pendingAction === "buy"}
          isDisabled={pendingAction === "restore"}
          style={isLandscape && styles.rowButton}
          onPress={price.result?.ok ? () => void performAction("buy") : reloadPrice}
        />
        <Button
          label={pendingAction === "restore" ? "Restoring…" : "Restore purchases"}
          variant="ghost"
          isBusy={pendingAction === "restore"}
          isDisabled={pendingAction === "buy"}
          style={isLandscape && styles.rowButton}
          onPress={() => void performAction("restore")}
        />
      </View>
    </>
  );
}

function Notice({ message, tone }: Toast): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" tone={tone === "error" ? "error" : "default"} style={styles.notice}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  column: { gap: spacing[8] },
  row: { flexDirection: "row-reverse", gap: spacing[8] },
  rowButton: { flex: 1 },
  notice: { textAlign: "center", marginBottom: spacing[4] },
}));
