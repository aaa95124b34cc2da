import type { Billing, BillingResult } from "./billing";

async function refuseRequest(): Promise<BillingResult<never>> {
  return { ok: false, error: "refused" };
}

/** The billing of a build that has no store adapter. It never grants Pro. */
export const unavailableBilling: Billing = {
  getProduct: refuseRequest,
  buy: refuseRequest,
  restore: refuseRequest,
  verify: refuseRequest,
};
