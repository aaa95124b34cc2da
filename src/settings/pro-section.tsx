import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast-store";
import { useIsPro } from "@/pro/entitlement-store";
import { PURCHASE_MESSAGES } from "@/pro/purchase-messages";
import { getPurchases } from "@/pro/purchases";
import { useServices } from "@/services/services-context";
import { ActionRow, LinkRow } from "./settings-rows";
import { SettingsSection } from "./settings-section";

export function ProSection(): ReactNode {
  const purchases = getPurchases(useServices());
  const pendingAction = useStore(purchases.pendingAction);
  const isPro = useIsPro();
  const status = isPro ? "Active" : "Not active";

  async function restorePurchases(): Promise<void> {
    const outcome = await purchases.performAction("restore");
    if (outcome !== null) {
      const { message, tone } = PURCHASE_MESSAGES.restore[outcome];
      showToast(message, tone);
    }
  }

  return (
    <SettingsSection title="Pro">
      <LinkRow
        title="Pynook Pro"
        accessibilityLabel={`Pynook Pro, ${status}`}
        onPress={() => router.navigate("/paywall")}
      >
        {isPro ? (
          <Badge label={status} tint="green" />
        ) : (
          <Text variant="meta" tone="muted">
            {status}
          </Text>
        )}
      </LinkRow>
      <ActionRow
        title="Restore purchases"
        buttonLabel="Restore"
        isBusy={pendingAction === "restore"}
        isDisabled={pendingAction === "buy"}
        onPress={() => void restorePurchases()}
      />
    </SettingsSection>
  );
}
