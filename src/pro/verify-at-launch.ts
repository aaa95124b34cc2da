import { showToast } from "@/components/ui/toast-store";
import type { Services } from "@/services/services";
import { getEntitlement } from "./entitlement-store";
import { getPurchases } from "./purchases";

/** A refusal is reported only to a Pro user, since a free user has nothing at stake. */
export async function verifyAtLaunch(services: Services): Promise<void> {
  const outcome = await getPurchases(services).verifyEntitlement();
  if (outcome === "refused" && getEntitlement(services).store.getState().pro) {
    showToast("The store couldn't check your purchase. Pro is still active.");
  }
}
