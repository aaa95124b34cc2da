import { z } from "zod";
import type { Billing, BillingResult, Purchase } from "@/pro/billing";
import type { KeyValueStore } from "@/storage/key-value-store";

export const FAKE_BILLING_KEY = "pynook-dev:billing";

const resultSchema = z.enum(["success", "offline", "cancelled", "refused"]).default("success");

const configSchema = z.object({
  /** Whether the store account owns Pro. A successful `buy` sets it. */
  isOwned: z.boolean().default(false),
  delayMs: z.number().default(400),
  getProduct: resultSchema,
  buy: resultSchema,
  restore: resultSchema,
  verify: resultSchema,
});

export type FakeBillingConfig = z.infer<typeof configSchema>;

export interface FakeBilling extends Billing {
  readConfig(): Promise<FakeBillingConfig>;
  updateConfig(changes: Partial<FakeBillingConfig>): Promise<void>;
}

function describePurchase(isOwned: boolean): Purchase {
  return isOwned
    ? { pro: true, productId: "pynook_pro", purchasedAt: new Date().toISOString() }
    : { pro: false, productId: null, purchasedAt: null };
}

/** Reads its configuration from `keyValueStore` on every call, so a browser test can set it there. */
export function createFakeBilling(keyValueStore: KeyValueStore): FakeBilling {
  async function readConfig(): Promise<FakeBillingConfig> {
    return configSchema.parse(JSON.parse((await keyValueStore.getItem(FAKE_BILLING_KEY)) ?? "{}"));
  }

  async function updateConfig(changes: Partial<FakeBillingConfig>): Promise<void> {
    const config = { ...(await readConfig()), ...changes };
    await keyValueStore.setItem(FAKE_BILLING_KEY, JSON.stringify(config));
  }

  async function answerRequest<Value>(
    method: keyof Billing,
    getValue: (config: FakeBillingConfig) => Value,
  ): Promise<BillingResult<Value>> {
    const config = await readConfig();
    await new Promise((resolve) => setTimeout(resolve, config.delayMs));
    // `onLine` is undefined on a phone.
    const result = navigator.onLine === false ? "offline" : config[method];
    return result === "success"
      ? { ok: true, value: getValue(config) }
      : { ok: false, error: result };
  }

  return {
    readConfig,
    updateConfig,
    getProduct: () => answerRequest("getProduct", () => "$4.99"),
    restore: () => answerRequest("restore", ({ isOwned }) => describePurchase(isOwned)),
    verify: () => answerRequest("verify", ({ isOwned }) => describePurchase(isOwned)),
    async buy() {
      const result = await answerRequest("buy", () => describePurchase(true));
      if (result.ok) {
        await updateConfig({ isOwned: true });
      }
      return result;
    },
  };
}
