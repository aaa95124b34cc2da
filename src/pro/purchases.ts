import { createStore, type StoreApi } from "zustand/vanilla";
import { memoizeByServices } from "@/services/memoize-by-services";
import { getStorage } from "@/storage/storage";
import type { StoredValue } from "@/storage/stored-value";
import type { Billing, BillingError, BillingResult, Purchase } from "./billing";
import { type Entitlement, getEntitlement } from "./entitlement-store";

export type PurchaseAction = "buy" | "restore";

/** "owned" and "notOwned" are the store's successful answers. */
export type PurchaseOutcome = "owned" | "notOwned" | BillingError;

export interface Purchases {
  /** The action that awaits the store's answer, shared by every screen. */
  pendingAction: StoreApi<PurchaseAction | null>;
  getPrice(): Promise<BillingResult<string>>;
  /** Resolves with null, without calling the store, while another action is pending. */
  performAction(action: PurchaseAction): Promise<PurchaseOutcome | null>;
  /** Call after the entitlement has loaded. */
  verifyEntitlement(): Promise<PurchaseOutcome>;
}

interface PurchasesOptions {
  billing: Billing;
  entitlement: StoredValue<Entitlement>;
  flushStorage: () => Promise<unknown>;
}

/** Treats a store adapter's exception as a refusal, which keeps the cached entitlement. */
async function callBilling<Value>(
  request: () => Promise<BillingResult<Value>>,
): Promise<BillingResult<Value>> {
  try {
    return await request();
  } catch {
    return { ok: false, error: "refused" };
  }
}

function getOutcome(result: BillingResult<Purchase>): PurchaseOutcome {
  if (!result.ok) {
    return result.error;
  }
  return result.value.pro ? "owned" : "notOwned";
}

function createPurchases({ billing, entitlement, flushStorage }: PurchasesOptions): Purchases {
  const pendingAction = createStore<PurchaseAction | null>(() => null);
  let cachedAnswerCount = 0;

  function cacheAnswer({ pro, productId, purchasedAt }: Purchase): void {
    cachedAnswerCount += 1;
    const lastVerifiedAt = new Date().toISOString();
    entitlement.update(() => ({ pro, productId, purchasedAt, lastVerifiedAt }));
    void flushStorage();
  }

  async function performAction(action: PurchaseAction): Promise<PurchaseOutcome | null> {
    if (pendingAction.getState() !== null) {
      return null;
    }
    pendingAction.setState(action);
    const result = await callBilling(() => billing[action]());
    if (result.ok) {
      cacheAnswer(result.value);
    }
    pendingAction.setState(null);
    return getOutcome(result);
  }

  async function verifyEntitlement(): Promise<PurchaseOutcome> {
    const initialAnswerCount = cachedAnswerCount;
    const result = await callBilling(() => billing.verify());
    // A slow verification must not undo a purchase that completed after it began.
    if (cachedAnswerCount !== initialAnswerCount) {
      return entitlement.store.getState().pro ? "owned" : "notOwned";
    }
    if (result.ok) {
      cacheAnswer(result.value);
    }
    return getOutcome(result);
  }

  return {
    pendingAction,
    getPrice: () => callBilling(() => billing.getProduct()),
    performAction,
    verifyEntitlement,
  };
}

export const getPurchases = memoizeByServices((services) =>
  createPurchases({
    billing: services.billing,
    entitlement: getEntitlement(services),
    flushStorage: getStorage(services).flush,
  }),
);
