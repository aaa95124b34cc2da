import type { Services } from "@/services/services";
import { storageKeys } from "@/storage/keys";

export const PRO_ENTITLEMENT = {
  pro: true,
  productId: "pynook_pro",
  purchasedAt: "2026-03-01T10:00:00.000Z",
  lastVerifiedAt: "2026-03-01T10:00:00.000Z",
};

/** Stores the entitlement of an earlier purchase. Call it before `renderApp`. */
export async function grantPro({ keyValueStore }: Pick<Services, "keyValueStore">) {
  await keyValueStore.setItem(storageKeys.entitlement, JSON.stringify(PRO_ENTITLEMENT));
}
