import { z } from "zod";
import { useStore } from "zustand";
import { memoizeByServices } from "@/services/memoize-by-services";
import { useServices } from "@/services/services-context";
import { storageKeys } from "@/storage/keys";
import { getStorage } from "@/storage/storage";
import { createStoredValue } from "@/storage/stored-value";

const entitlementSchema = z.object({
  pro: z.boolean(),
  productId: z.string().nullable(),
  purchasedAt: z.string().nullable(),
  lastVerifiedAt: z.string().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** The store's last successful answer, cached so that Pro works offline. */
export const getEntitlement = memoizeByServices((services) =>
  createStoredValue({
    storage: getStorage(services),
    key: storageKeys.entitlement,
    schema: entitlementSchema,
    defaultValue: { pro: false, productId: null, purchasedAt: null, lastVerifiedAt: null },
  }),
);

export function useIsPro(): boolean {
  return useStore(getEntitlement(useServices()).store, (entitlement) => entitlement.pro);
}
