export type BillingError = "offline" | "cancelled" | "refused";

export type BillingResult<Value> = { ok: true; value: Value } | { ok: false; error: BillingError };

export interface Purchase {
  pro: boolean;
  productId: string | null;
  purchasedAt: string | null;
}

export interface Billing {
  /** Resolves with the localised price. */
  getProduct(): Promise<BillingResult<string>>;
  buy(): Promise<BillingResult<Purchase>>;
  restore(): Promise<BillingResult<Purchase>>;
  verify(): Promise<BillingResult<Purchase>>;
}
